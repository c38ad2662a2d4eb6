import { parse } from 'csv-parse/sync';

import { BILL_MARKS } from './bills';
import { BODY_MARKS } from './bodyMarks';
import { COLORS } from './colors';
import { HEAD_MARKS } from './headMarks';
import { SHAPES, type Shape } from './shapes';
import { TAIL_MARKS } from './tails';
import { WING_MARKS } from './wings';

type ColorColumn = 'head' | 'back' | 'breast' | 'belly' | 'wing' | 'tail' | 'bill' | 'legs';
type PlumageRow = Record<'species_id' | 'shape' | ColorColumn | 'marks', string>;

export type FieldMark = { name: string; color: string };

/** Colours are hex strings. `marks` is in painting order. */
export type Plumage = {
  speciesId: string;
  shape: Shape;
  colors: Record<ColorColumn, string>;
  marks: FieldMark[];
};

const MARK_NAMES = new Set([
  'eye',
  'feet',
  ...Object.keys({ ...HEAD_MARKS, ...BODY_MARKS, ...WING_MARKS, ...TAIL_MARKS, ...BILL_MARKS }),
]);

function parsePlumageRow(row: PlumageRow): Plumage {
  function resolveColor(colorName: string, fieldName: string): string {
    if (!Object.hasOwn(COLORS, colorName)) {
      throw new Error(`Species ${row.species_id}: unknown colour "${colorName}" for ${fieldName}`);
    }
    return COLORS[colorName];
  }

  function parseMark(token: string): FieldMark {
    const [name, colorName = ''] = token.split(':');
    if (!MARK_NAMES.has(name)) {
      throw new Error(`Species ${row.species_id}: unknown mark "${name}"`);
    }
    return { name, color: resolveColor(colorName, name) };
  }

  if (!Object.hasOwn(SHAPES, row.shape)) {
    throw new Error(`Species ${row.species_id}: unknown shape "${row.shape}"`);
  }
  return {
    speciesId: row.species_id,
    shape: SHAPES[row.shape],
    colors: {
      head: resolveColor(row.head, 'head'),
      back: resolveColor(row.back, 'back'),
      breast: resolveColor(row.breast, 'breast'),
      belly: resolveColor(row.belly, 'belly'),
      wing: resolveColor(row.wing, 'wing'),
      tail: resolveColor(row.tail, 'tail'),
      bill: resolveColor(row.bill, 'bill'),
      legs: resolveColor(row.legs, 'legs'),
    },
    marks: row.marks.split(' ').filter(Boolean).map(parseMark),
  };
}

/** Parses the text of data/plumage.csv. Throws on an unknown shape, mark or colour name. */
export function parsePlumages(csvText: string): Plumage[] {
  const rows = parse<PlumageRow>(csvText, {
    columns: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
  });
  return rows.map(parsePlumageRow);
}
