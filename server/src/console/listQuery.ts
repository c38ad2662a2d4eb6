import { z } from 'zod';

import { CONTRIBUTION_STATUSES } from '../contributions/contribution';
import { parseInput } from './pages';

const cursorSchema = z.coerce.number().pipe(z.int32().nonnegative());

const listQuerySchema = z
  .object({
    status: z.enum(CONTRIBUTION_STATUSES),
    /** A species name, an install id or a contribution id. */
    search: z.string().trim(),
    consent: z.stringbool(),
    speech: z.stringbool(),
    before: cursorSchema,
    after: cursorSchema,
  })
  .partial();

/** The query string of the list page. */
export type ListQuery = z.infer<typeof listQuerySchema>;

export function parseListQuery(query: unknown): ListQuery {
  // The filter form submits an unset filter as an empty value.
  const entries = Object.entries(query as object).filter(([, value]) => value !== '');
  return parseInput(listQuerySchema, Object.fromEntries(entries));
}

/** Returns the query string with its question mark, or an empty string. */
export function formatListQuery(query: ListQuery): string {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  const parameters = new URLSearchParams(entries.map(([name, value]) => [name, String(value)]));
  return entries.length > 0 ? `?${parameters.toString()}` : '';
}
