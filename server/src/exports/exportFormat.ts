import { stringify } from 'csv-stringify/sync';

export const ANONYMOUS_RECORDIST = 'Anonymous Yardsong contributor';

export type ZipEntry = { name: string; input: Uint8Array | string };

export type CsvValue = string | number | null;

/**
 * Prefixes an apostrophe to text that a spreadsheet would run as a formula. Numbers are left
 * alone, so a negative longitude must be passed as a number.
 */
export function formatCsvLine(values: readonly CsvValue[]): string {
  return stringify([values], { escape_formulas: true, quoted_match: /[\r\t;]/ });
}

/** Rounds to 0.1 degrees, about 11 km, so that an export does not locate a home. */
export function roundCoordinate(degrees: number | null): number | null {
  return degrees === null ? null : Math.round(degrees * 10) / 10;
}
