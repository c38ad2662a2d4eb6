import type { Coordinates } from '../types/recording';
import { getSpecies } from './catalog';
import grid from './presenceGrid.generated.json';

/** Maps a species id to a 12-bit mask of months, in which bit 0 is January. */
type MonthMasks = Map<string, number>;

const ALL_MONTHS_MASK = 0xfff;
const BASE64_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
/** A cell has one token a species: "-" for no month, "*" for all, or a mask in two digits. */
const TOKEN_PATTERN = /[-*]|../g;

const ENCODED_CELLS: Record<string, string> = grid.cells;
const decodedCells = new Map<string, MonthMasks>();

/** Returns the south-west corner of the cell that contains the position, as "lat,lon". */
function getCellKey({ lat, lon }: Coordinates): string {
  const size = grid.cellSizeDegrees;
  return `${Math.floor(lat / size) * size},${Math.floor(lon / size) * size}`;
}

function decodeMonthMask(token: string): number {
  if (token.length === 1) {
    return token === '*' ? ALL_MONTHS_MASK : 0;
  }
  return BASE64_DIGITS.indexOf(token[0]) * 64 + BASE64_DIGITS.indexOf(token[1]);
}

function getMonthMasks(cellKey: string): MonthMasks | undefined {
  if (cellKey in ENCODED_CELLS && !decodedCells.has(cellKey)) {
    const tokens = ENCODED_CELLS[cellKey].match(TOKEN_PATTERN) ?? [];
    decodedCells.set(
      cellKey,
      new Map(tokens.map((token, index) => [grid.speciesIds[index], decodeMonthMask(token)])),
    );
  }
  return decodedCells.get(cellKey);
}

/** The grid covers the United States, with Alaska and Hawaii, and southern Canada. */
export function isInsidePresenceGrid(position: Coordinates): boolean {
  return getCellKey(position) in ENCODED_CELLS;
}

/** Returns the national months, 1 to 12, less those of local absence when `position` is in the grid. */
export function getMonthsPresent(speciesId: string, position?: Coordinates): number[] {
  const monthMasks = position && getMonthMasks(getCellKey(position));
  const monthMask = monthMasks?.get(speciesId) ?? ALL_MONTHS_MASK;
  return getSpecies(speciesId).monthsPresent.filter((month) => monthMask & (1 << (month - 1)));
}

/** `month` is 1 to 12. */
export function isSpeciesAbsent(speciesId: string, month: number, position?: Coordinates): boolean {
  return !getMonthsPresent(speciesId, position).includes(month);
}
