import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

/** Matches HttpError and the errors of Fastify and its plugins. */
const clientErrorSchema = z.object({ statusCode: z.int().min(400).max(499), message: z.string() });

type ErrorResponse = z.infer<typeof clientErrorSchema>;

/** Returns what the client is told about `error`. A server fault is logged, and not disclosed. */
export function getErrorResponse(error: unknown, log: FastifyBaseLogger): ErrorResponse {
  const clientError = clientErrorSchema.safeParse(error);
  if (clientError.success) {
    return clientError.data;
  }
  log.error({ err: error }, 'Request failed');
  return { statusCode: 500, message: 'The server could not complete the request. Try again.' };
}
