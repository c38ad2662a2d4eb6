import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** Reads a CSV file with a header. Throws, naming the row, when one does not match `rowSchema`. */
export function readCsv<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const rows = parse(readFileSync(filePath), { bom: true, columns: true, skip_empty_lines: true });
  return rows.map((row, index) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      throw new Error(`${filePath}, row ${index + 2}: ${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}
