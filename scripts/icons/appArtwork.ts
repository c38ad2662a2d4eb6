import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { PALETTE } from '../../mobile/src/components/illustrations/palette';
import { getWrenLayers } from '../../mobile/src/components/illustrations/wrenLayers';

const CANVAS_SIZE_PX = 1024;
const FAVICON_SIZE_PX = 96;
const BACKGROUND_COLOR = '#d4b88a';
/** Keeps the logo inside Android's safe zone, a centred circle 66/108 of the canvas wide. */
const ADAPTIVE_SCALE = 2.7;

/** Moves the character's centre to the origin. */
const LOGO_TRANSFORM = 'translate(-102 -100)';
const LOGO_LAYERS = getWrenLayers({ eye: 'open', bill: 'open', wing: 'folded' });

function drawLogo(mapColor: (color: string) => string = (color) => color): string {
  const paths = LOGO_LAYERS.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
      `<path d="${d}" fill="${mapColor(fill)}" stroke="${mapColor(stroke)}" stroke-width="${strokeWidth}"/>`,
  );
  return `<g transform="${LOGO_TRANSFORM}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`;
}

function drawDisc(radius: number, color: string): string {
  return `<circle r="${radius}" fill="${color}"/>`;
}

/** Android tints a themed icon by its alpha channel alone, so the outlines become gaps. */
function drawMonochromeLogo(): string {
  const [legs] = LOGO_LAYERS;
  const maskShapes = drawLogo((color) => {
    if (color === 'none') {
      return color;
    }
    return color === PALETTE.outline || color === PALETTE.bark ? 'black' : 'white';
  });
  const legsPath = `<path transform="${LOGO_TRANSFORM}" d="${legs.d}" stroke="white" stroke-width="6" stroke-linecap="round"/>`;
  return `<mask id="logo">${maskShapes}${legsPath}</mask><circle r="150" mask="url(#logo)"/>`;
}

/** Renders `content`, whose origin is the centre of the canvas. */
function renderCanvas(content: string, scale: number): Sharp {
  const centre = CANVAS_SIZE_PX / 2;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE_PX}" height="${CANVAS_SIZE_PX}"><g transform="translate(${centre} ${centre}) scale(${scale})">${content}</g></svg>`,
    ),
  );
}

/** Writes the launcher icons, the splash image and the favicon. */
export async function writeAppArtwork(outputDirectory: string): Promise<void> {
  // The disc keeps the dark outline visible on a dark splash screen or browser tab.
  const badge = drawDisc(124, PALETTE.sun) + drawLogo();
  const launcherLogo = drawDisc(100, PALETTE.cream) + drawLogo();
  const images: Record<string, Sharp> = {
    'icon.png': renderCanvas(launcherLogo, 4.2).flatten({ background: BACKGROUND_COLOR }),
    'adaptive-icon.png': renderCanvas(launcherLogo, ADAPTIVE_SCALE),
    'adaptive-icon-monochrome.png': renderCanvas(drawMonochromeLogo(), ADAPTIVE_SCALE),
    'splash-icon.png': renderCanvas(badge, 4),
    'favicon.png': renderCanvas(badge, 4.1).resize(FAVICON_SIZE_PX),
  };
  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(outputDirectory, fileName));
  }
}
