import { type Info, parse as parseCsv } from 'csv-parse/sync';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { formatError } from '../lib/runCommand';
import { parseRecordingContext, type RecordingContext } from './recordingContext';

export type EvaluationClip = {
  filePath: string;
  condition: string;
  /** Undefined for a clip without a bird. */
  speciesId?: string;
  context?: RecordingContext;
};

type ManifestRow = Partial<Record<string, string>>;

const REQUIRED_COLUMNS = ['file', 'condition', 'species_id'];
/** Spreadsheets choose among these by locale. */
const DELIMITER_PATTERN = /[,;\t]/;

function parseHeader(cells: string[]): string[] {
  const columns = cells.map((cell) => cell.trim().toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `the first row must name the columns, and lacks ${missingColumns.join(', ')}: ` +
        `received "${cells.join(',')}"`,
    );
  }
  return columns;
}

function parseRows(bytes: Buffer): { record: ManifestRow; info: Info }[] {
  return parseCsv<{ record: ManifestRow; info: Info }>(bytes, {
    bom: true,
    columns: parseHeader,
    delimiter: DELIMITER_PATTERN.exec(bytes.toString())?.[0],
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count_less: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
}

function parseClip(
  row: ManifestRow,
  directory: string,
  speciesIds: readonly string[],
): EvaluationClip {
  const {
    file,
    condition,
    species_id: speciesId,
    month,
    latitude,
    longitude,
  } = Object.fromEntries(
    Object.entries(row).map(([column, cell]) => [column, cell?.trim() || undefined]),
  );
  if (!file || !condition) {
    throw new Error('file and condition must not be empty');
  }
  const filePath = path.resolve(directory, file.replaceAll('\\', '/'));
  if (!existsSync(filePath)) {
    throw new Error(`file "${file}" does not exist`);
  }
  if (speciesId && !speciesIds.includes(speciesId)) {
    throw new Error(`species_id "${speciesId}" is not an eBird code in data/species.csv`);
  }
  const context = parseRecordingContext({ month, latitude, longitude });
  return { filePath, condition, speciesId, context };
}

/** Reads and validates `directory`/manifest.csv. `speciesIds` lists the valid labels. */
export function readManifest(directory: string, speciesIds: readonly string[]): EvaluationClip[] {
  const manifestPath = path.join(directory, 'manifest.csv');
  let location = manifestPath;
  try {
    const rows = parseRows(readFileSync(manifestPath));
    if (rows.length === 0) {
      throw new Error('it lists no clips');
    }
    return rows.map(({ record, info }) => {
      location = `${manifestPath}, line ${info.lines}`;
      return parseClip(record, directory, speciesIds);
    });
  } catch (error) {
    throw new Error(`Cannot read ${location}: ${formatError(error)}`, { cause: error });
  }
}
