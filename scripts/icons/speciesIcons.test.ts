import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { SPECIES_LIST_PATH } from '../../model/paths';
import { readCsv } from '../lib/readCsv';
import { PLUMAGE_PATH, SPECIES_ICON_DIRECTORY } from './paths';
import { readPlumages } from './plumage';
import { renderSpeciesIcon } from './speciesIcons';

const MAX_TOTAL_BYTES = 4_000_000;

const speciesRows = readCsv(SPECIES_LIST_PATH, z.object({ species_id: z.string() }));
const speciesIds = speciesRows.map((row) => row.species_id).sort();
const plumages = readPlumages(PLUMAGE_PATH);
const iconFileNames = readdirSync(SPECIES_ICON_DIRECTORY).filter((name) => name.endsWith('.webp'));

describe('committed species icons', () => {
  it('have one plumage row per catalog species', () => {
    expect(plumages.map((plumage) => plumage.speciesId).sort()).toEqual(speciesIds);
  });

  it('have one image per catalog species', () => {
    expect(iconFileNames.map((name) => path.parse(name).name).sort()).toEqual(speciesIds);
  });

  it('are all listed in the index module', () => {
    const source = readFileSync(path.join(SPECIES_ICON_DIRECTORY, 'speciesIcons.ts'), 'utf8');

    const missingIds = speciesIds.filter(
      (id) => !source.includes(`${id}: require('./${id}.webp')`),
    );

    expect(missingIds).toEqual([]);
  });

  it('total at most 4 MB', () => {
    const totalBytes = iconFileNames
      .map((name) => statSync(path.join(SPECIES_ICON_DIRECTORY, name)).size)
      .reduce((sum, size) => sum + size);

    expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
  });
});

describe('renderSpeciesIcon', () => {
  const cardinal = plumages.find((plumage) => plumage.speciesId === 'norcar')!;

  it('returns a 320-pixel square with an alpha channel', async () => {
    const metadata = await sharp(await renderSpeciesIcon(cardinal)).metadata();

    expect(metadata).toMatchObject({ width: 320, height: 320, hasAlpha: true });
  });

  it('paints the Northern Cardinal red', async () => {
    const centreRegion = { left: 160, top: 160, width: 1, height: 1 };

    const [red, green, blue] = await sharp(await renderSpeciesIcon(cardinal))
      .extract(centreRegion)
      .raw()
      .toBuffer();

    expect(red).toBeGreaterThan(green + blue);
  });
});
