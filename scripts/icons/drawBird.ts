import { BILL_MARKS, BILLS } from './bills';
import { layOutBody, type BodyLayout, type WingPlacement } from './body';
import { BODY_MARKS, BODY_REGIONS } from './bodyMarks';
import {
  createLayer,
  drawFill,
  drawPart,
  drawStroke,
  OUTLINE_COLOR,
  WASH_FILTER,
  type Layer,
} from './drawPart';
import {
  createAffineFrame,
  createEllipse,
  getDistance,
  projectPath,
  type Frame,
  type Point,
} from './geometry';
import { HEAD_MARKS } from './headMarks';
import { createLine, type Mark } from './marks';
import type { FieldMark, Plumage } from './plumage';
import { TAIL_FEATHER_LINES, TAIL_MARKS, TAILS } from './tails';
import { WING_MARKS, WING_SIZE, WINGS } from './wings';

/** Leaves room around the nominal 100 x 100 canvas for the longest bills, crests and tails. */
const VIEW_BOX = '-40 -25 165 165';
const RENDER_SIZE_PX = 825;
const OUTLINE_WIDTH = 1;
const THIN_OUTLINE_WIDTH = 0.6;
const PUPIL_COLOR = '#15110d';
const PERCH_COLOR = '#b39268';
const WATER_COLOR = '#9cc5d3';
const WATER_PATH =
  'M8 70 q6 -3 12 0 t12 0 t12 0 t12 0 t12 0 t12 0 t12 0 C97 73 95 79 82 79 H18 C5 79 3 73 8 70Z';
const PROFILE_EYES: Point[] = [[3.6, -2]];
const FRONTAL_EYES: Point[] = [
  [-2.6, -0.6],
  [4.6, -0.6],
];

function findMarkColor({ marks }: Plumage, name: string): string | undefined {
  return marks.find((mark) => mark.name === name)?.color;
}

/** Returns a layer for each of `marks` that `definitions` contains. */
function selectLayers(
  marks: FieldMark[],
  definitions: Record<string, Mark>,
  frame: Frame,
): Layer[] {
  return marks
    .filter(({ name }) => name in definitions)
    .map(({ name, color }) => createLayer(definitions[name], frame, color));
}

/** Returns a thin translucent line that is visible on `backgroundColor`. */
function createDetailLayer(path: string, frame: Frame, backgroundColor: string): Layer {
  const [red, green, blue] = Buffer.from(backgroundColor.slice(1), 'hex');
  const isDark = (red + green + blue) / 3 < 75;
  return createLayer(createLine(path, 0.6), frame, isDark ? '#ffffff38' : '#00000040');
}

function drawTail({ shape, colors, marks }: Plumage, { tailBase }: BodyLayout): string {
  const [kind, length, width] = shape.tail;
  const frame = createAffineFrame(tailBase, shape.body.tailDegrees, [length / 10, -width / 10]);
  return drawPart({
    id: 'tail',
    outline: projectPath(TAILS[kind], frame),
    color: colors.tail,
    layers: [
      createDetailLayer(TAIL_FEATHER_LINES, frame, colors.tail),
      ...selectLayers(marks, TAIL_MARKS, frame),
    ],
    outlineWidth: OUTLINE_WIDTH,
  });
}

function drawBody(
  { colors, marks }: Plumage,
  { outline, headFrame, bodyFrame }: BodyLayout,
): string {
  return drawPart({
    id: 'body',
    outline,
    color: colors.head,
    layers: [
      createLayer(BODY_REGIONS.breast, bodyFrame, colors.breast),
      createLayer(BODY_REGIONS.belly, bodyFrame, colors.belly),
      createLayer(BODY_REGIONS.vent, bodyFrame, colors.belly),
      createLayer(BODY_REGIONS.back, bodyFrame, colors.back),
      // Head and body marks overlap on the neck, so they share one painting order.
      ...marks.flatMap((mark) => [
        ...selectLayers([mark], BODY_MARKS, bodyFrame),
        ...selectLayers([mark], HEAD_MARKS, headFrame),
      ]),
    ],
    outlineWidth: OUTLINE_WIDTH,
  });
}

function drawWing({ colors, marks }: Plumage, placement: WingPlacement, wingIndex: number): string {
  const { kind, shoulder, tip, width } = placement;
  const degrees = (Math.atan2(tip[1] - shoulder[1], tip[0] - shoulder[0]) * 180) / Math.PI;
  const frame = createAffineFrame(shoulder, degrees, [
    getDistance(shoulder, tip) / WING_SIZE[0],
    -width / WING_SIZE[1],
  ]);
  return drawPart({
    id: `wing${wingIndex}`,
    outline: projectPath(WINGS[kind].outline, frame),
    color: colors.wing,
    layers: [
      createDetailLayer(WINGS[kind].featherLines, frame, colors.wing),
      ...selectLayers(marks, WING_MARKS, frame),
    ],
    outlineWidth: THIN_OUTLINE_WIDTH,
  });
}

function drawBill({ shape, colors, marks }: Plumage, { billBase }: BodyLayout): string {
  const [kind, length, depth] = shape.bill;
  const { head } = shape.body;
  const degrees = head.kind === 'frontal' ? 90 : (head.degrees ?? 0);
  const frame = createAffineFrame(billBase, degrees, [
    (length * head.radius) / 100,
    (depth * head.radius) / 100,
  ]);
  return drawPart({
    id: 'bill',
    outline: projectPath(BILLS[kind].outline, frame),
    color: colors.bill,
    layers: [
      ...selectLayers(marks, BILL_MARKS, frame),
      createDetailLayer(BILLS[kind].gape, frame, colors.bill),
    ],
    outlineWidth: THIN_OUTLINE_WIDTH,
  });
}

function drawEye([x, y]: Point, headFrame: Frame, irisColor: string): string {
  const drawDisc = (offset: number, radius: number, color: string): string =>
    drawFill(projectPath(createEllipse(x + offset, y - offset, radius), headFrame), color);
  return [
    // The faint ring separates a dark eye from black plumage.
    drawDisc(0, 2.25, '#ffffff38'),
    drawDisc(0, 1.9, PUPIL_COLOR),
    drawDisc(0, 1.65, irisColor),
    drawDisc(0, 0.95, PUPIL_COLOR),
    drawDisc(0.55, 0.5, '#ffffff'),
  ].join('');
}

function drawLegs(plumage: Plumage): string {
  const { legs } = plumage.shape.body;
  if (!legs) {
    return '';
  }
  return [
    drawStroke(`${legs.path} ${legs.toesPath}`, OUTLINE_COLOR, legs.width + OUTLINE_WIDTH),
    drawStroke(legs.path, plumage.colors.legs, legs.width),
    drawStroke(legs.toesPath, findMarkColor(plumage, 'feet') ?? plumage.colors.legs, legs.width),
  ].join('');
}

function drawPerch(outline: string): string {
  return drawPart({
    id: 'perch',
    outline,
    color: PERCH_COLOR,
    layers: [],
    outlineWidth: THIN_OUTLINE_WIDTH,
  });
}

/** Returns an SVG document of one bird, with a transparent margin for the caller to trim. */
export function drawBird(plumage: Plumage): string {
  const { body } = plumage.shape;
  const layout = layOutBody(body);
  const eyes = body.head.kind === 'frontal' ? FRONTAL_EYES : PROFILE_EYES;
  const irisColor = findMarkColor(plumage, 'eye') ?? PUPIL_COLOR;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${RENDER_SIZE_PX}" height="${RENDER_SIZE_PX}" viewBox="${VIEW_BOX}">`,
    WASH_FILTER,
    `<g transform="rotate(${body.rotationDegrees ?? 0} 50 50)" stroke-linecap="round" stroke-linejoin="round">`,
    body.perchPath ? drawPerch(body.perchPath) : '',
    drawTail(plumage, layout),
    drawLegs(plumage),
    drawBody(plumage, layout),
    ...body.wings.map((placement, wingIndex) => drawWing(plumage, placement, wingIndex)),
    drawBill(plumage, layout),
    ...eyes.map((eye) => drawEye(eye, layout.headFrame, irisColor)),
    body.isSwimming ? drawFill(WATER_PATH, WATER_COLOR) : '',
    '</g></svg>',
  ].join('');
}
