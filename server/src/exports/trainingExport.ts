import type { Pool } from 'pg';

import {
  ANONYMOUS_RECORDIST,
  type CsvValue,
  formatCsvLine,
  roundCoordinate,
  type ZipEntry,
} from './exportFormat';
import { type ExportedRecording, readRecordings } from './readRecordings';

/** Contributions are phone recordings made outdoors. */
const CONDITION = 'field';

/** The manifest format that `npm run evaluate` reads. */
const MANIFEST_COLUMNS = [
  'file',
  'condition',
  'species_id',
  'label',
  'kind',
  'month',
  'latitude',
  'longitude',
  'snr_db',
  'background_species',
  'recordist',
  'license',
  'source_url',
  'noise_file',
] as const;

type ManifestRow = Partial<Record<(typeof MANIFEST_COLUMNS)[number], CsvValue>>;

function buildManifestRow(recording: ExportedRecording, file: string): ManifestRow {
  return {
    file,
    condition: CONDITION,
    species_id: recording.approvedSpeciesId,
    label: recording.species?.commonName,
    kind: 'unknown',
    month: recording.recordedAt.getUTCMonth() + 1,
    latitude: roundCoordinate(recording.lat),
    longitude: roundCoordinate(recording.lon),
    recordist: recording.contributorName ?? ANONYMOUS_RECORDIST,
    license: 'Yardsong training only',
  };
}

/** Yields every approved recording as it was uploaded, then `manifest.csv`. */
export async function* generateTrainingEntries(pool: Pool): AsyncGenerator<ZipEntry> {
  const lines = [formatCsvLine(MANIFEST_COLUMNS)];
  for await (const recording of readRecordings(pool, 'approved')) {
    const name = `${CONDITION}/${recording.id}.${recording.audioFormat}`;
    const row = buildManifestRow(recording, name);
    lines.push(formatCsvLine(MANIFEST_COLUMNS.map((column) => row[column] ?? null)));
    yield { name, input: recording.content };
  }
  yield { name: 'manifest.csv', input: lines.join('') };
}
