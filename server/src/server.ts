import Fastify, { type FastifyInstance } from 'fastify';

import { findPasswordHash, type PasswordHashLookup } from './auth/accountRepository';
import { type Config, DEFAULT_UPLOAD_LIMIT_PER_HOUR } from './config';
import { registerConsole } from './console/console';
import { createPool, migrateDatabase } from './database';
import { getErrorResponse } from './errorResponse';
import { HttpError } from './httpError';
import { LOG_SERIALIZERS } from './logSerializers';
import { registerUploadRoute } from './upload/uploadRoute';

/** The time in which a client must send a whole request: twice the app's own timeout. */
const REQUEST_TIMEOUT_MS = 60_000;

type ServerOptions = {
  databaseUrl: string;
  logLevel: Config['LOG_LEVEL'];
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-* headers are trusted. */
  trustedProxies?: string;
  uploadLimitPerHour?: number;
  /** The source of console accounts. The default is the accounts table. */
  lookUpPasswordHash?: PasswordHashLookup;
};

/** Migrates the database and returns a server that is not yet listening. */
export async function createServer({
  databaseUrl,
  logLevel,
  trustedProxies,
  uploadLimitPerHour = DEFAULT_UPLOAD_LIMIT_PER_HOUR,
  lookUpPasswordHash = findPasswordHash,
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { level: logLevel, serializers: LOG_SERIALIZERS },
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
  });
  const migrationNames = await migrateDatabase(databaseUrl);
  server.log.info({ migrationNames }, 'Database schema is up to date');

  const pool = createPool(databaseUrl);
  // The pool replaces a lost idle connection. Without a listener, the event ends the process.
  pool.on('error', (err) => server.log.warn({ err }, 'Idle database connection was lost'));
  server.addHook('onClose', () => pool.end());

  // Without this header, a keep-alive connection that was busy at shutdown would delay it.
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (!server.server.listening) {
      reply.header('connection', 'close');
    }
    done();
  });

  server.setErrorHandler((error, request, reply) => {
    const { statusCode, message } = getErrorResponse(error, request.log);
    return reply.code(statusCode).send({ message });
  });
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'No route has this method and path');
  });

  server.get('/', (_request, reply) => reply.redirect('/console'));
  server.get('/health', async (request, reply) => {
    try {
      await pool.query('SELECT 1');
      return { status: 'ok' };
    } catch (err) {
      request.log.error({ err }, 'Health check query failed');
      return reply.code(503).send({ status: 'unavailable' });
    }
  });
  await server.register(registerUploadRoute, { pool, uploadLimitPerHour });
  await server.register(registerConsole, { prefix: '/console', pool, lookUpPasswordHash });
  return server;
}
