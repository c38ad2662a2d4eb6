import { z } from 'zod';

import { readCsv } from '../lib/readCsv';
import { BILL_MARKS } from './bills';
import { BODY_MARKS } from './bodyMarks';
import { COLORS } from './colors';
import { HEAD_MARKS } from './headMarks';
import { SHAPES } from './shapes';
import { TAIL_MARKS } from './tails';
import { WING_MARKS } from './wings';

const MARK_NAMES = [
  'eye',
  'feet',
  ...Object.keys({ ...HEAD_MARKS, ...BODY_MARKS, ...WING_MARKS, ...TAIL_MARKS, ...BILL_MARKS }),
];

function createNameSchema(category: string, names: string[]): z.ZodType<string, string> {
  return z.enum(names, { error: ({ input }) => `Unknown ${category} "${String(input)}"` });
}

const colorSchema = createNameSchema('colour', Object.keys(COLORS)).transform(
  (name) => COLORS[name],
);

const fieldMarkSchema = z.object({
  name: createNameSchema('mark', MARK_NAMES),
  color: colorSchema,
});

/** Splits a list such as "cap:black flank:buff". */
function splitMarks(text: string): z.input<typeof fieldMarkSchema>[] {
  return text
    .split(' ')
    .filter(Boolean)
    .map((token) => {
      const [name, color = ''] = token.split(':');
      return { name, color };
    });
}

const plumageSchema = z
  .object({
    species_id: z.string().regex(/^[a-z][a-z0-9]*$/),
    shape: createNameSchema('shape', Object.keys(SHAPES)).transform((name) => SHAPES[name]),
    head: colorSchema,
    back: colorSchema,
    breast: colorSchema,
    belly: colorSchema,
    wing: colorSchema,
    tail: colorSchema,
    bill: colorSchema,
    legs: colorSchema,
    marks: z.string().transform(splitMarks).pipe(z.array(fieldMarkSchema)),
  })
  .transform(({ species_id: speciesId, shape, marks, ...colors }) => ({
    speciesId,
    shape,
    marks,
    colors,
  }));

export type FieldMark = z.output<typeof fieldMarkSchema>;

/** Colours are hex strings. `marks` is in painting order. */
export type Plumage = z.output<typeof plumageSchema>;

/** Throws, naming the row and column, on an unknown shape, mark or colour name. */
export function readPlumages(filePath: string): Plumage[] {
  return readCsv(filePath, plumageSchema);
}
