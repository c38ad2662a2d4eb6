import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { ROOT_DIRECTORY, SPECIES_LIST_PATH } from '../../model/paths';
import { HABITAT_GROUPS, type Species } from '../../mobile/src/types/species';
import { readCsv } from '../lib/readCsv';

export const CATALOG_PATH = path.join(ROOT_DIRECTORY, 'mobile/src/species/catalog.generated.json');

const GRID_PATH = path.join(ROOT_DIRECTORY, 'mobile/src/species/presenceGrid.generated.json');
const NOTES_PATH = path.join(ROOT_DIRECTORY, 'data/species_notes.csv');
const MONTHS_PATH = path.join(ROOT_DIRECTORY, 'data/national_months.csv');
const VERSION_LENGTH = 8;

const listSchema = z.string().transform((text) => text.split(';').filter(Boolean));

const speciesRowSchema = z.object({
  species_id: z.string(),
  common_name: z.string(),
  scientific_name: z.string(),
  birdnet_labels: listSchema,
});
const notesRowSchema = z.object({
  species_id: z.string(),
  habitat_group: z.enum(HABITAT_GROUPS),
  former_names: listSchema,
  listen_for: z.string().min(1),
});
const monthsRowSchema = z.object({ species_id: z.string(), months: listSchema });

/** Reads `filePath` and returns a function that gets a species' row, or throws when it has none. */
function createRowLookup<Row extends { species_id: string }>(
  filePath: string,
  rowSchema: z.ZodType<Row>,
): (speciesId: string) => Row {
  const rows = readCsv(filePath, rowSchema);
  return (speciesId) => {
    const row = rows.find((candidate) => candidate.species_id === speciesId);
    if (!row) {
      throw new Error(`${filePath} has no row with species_id ${speciesId}`);
    }
    return row;
  };
}

/** Joins the tables under data/ into the catalog that the app bundles. */
export function compileCatalog(): { version: string; species: Species[] } {
  const getNotesRow = createRowLookup(NOTES_PATH, notesRowSchema);
  const getMonthsRow = createRowLookup(MONTHS_PATH, monthsRowSchema);

  const species = readCsv(SPECIES_LIST_PATH, speciesRowSchema).map((row): Species => {
    const notes = getNotesRow(row.species_id);
    // A BirdNET label is "<scientific name>_<common name>".
    const labelNames = row.birdnet_labels.flatMap((label) => label.split('_'));
    return {
      id: row.species_id,
      commonName: row.common_name,
      scientificName: row.scientific_name,
      formerNames: [...labelNames, ...notes.former_names].filter(
        (name) => name !== row.common_name && name !== row.scientific_name,
      ),
      habitatGroup: notes.habitat_group,
      monthsPresent: getMonthsRow(row.species_id).months.map(Number),
      iconPath: `species/${row.species_id}.webp`,
      taxonKey: labelNames[0],
      listenFor: notes.listen_for,
    };
  });

  // Not imported, because the caller may have just rebuilt the grid.
  const presenceGrid: unknown = JSON.parse(readFileSync(GRID_PATH, 'utf8'));
  const digest = createHash('sha256').update(JSON.stringify([species, presenceGrid]));
  return { version: digest.digest('hex').slice(0, VERSION_LENGTH), species };
}
