import type { FastifyError, FastifyRequest } from 'fastify';

type LoggedRequest = { method: string; route: string | undefined };
type LoggedError = { type: string; code: string; message: string; stack: string };

/** Omits the client address, which implies a location, and the URL, which holds client input. */
function serializeRequest(request: FastifyRequest): LoggedRequest {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits the `detail` of a PostgreSQL error, which can quote a row with its coordinates. */
function serializeError({ name, code, message, stack = '' }: FastifyError): LoggedError {
  return { type: name, code, message, stack };
}

export const LOG_SERIALIZERS = { req: serializeRequest, err: serializeError };
