import { fastifyCookie } from '@fastify/cookie';
import { fastifyCsrfProtection } from '@fastify/csrf-protection';
import { fastifyFormbody } from '@fastify/formbody';
import { fastifyHelmet } from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import type { PasswordHashLookup } from '../auth/accountRepository';
import { createSessions } from '../auth/sessions';
import { getErrorResponse } from '../errorResponse';
import { HttpError } from '../httpError';
import { addAssetRoutes } from './assetRoutes';
import { addAudioRoute } from './audioRoute';
import { addDeletionRoutes } from './deletionRoutes';
import { addExportRoutes } from './exportRoutes';
import { addListRoute } from './listRoute';
import { COOKIE_OPTIONS, renderPage } from './pages';
import { addReviewRoutes } from './reviewRoutes';
import { addSignInRoutes, requireSession } from './signInRoutes';

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    objectSrc: ["'none'"],
  },
};

/** Only the CSRF check answers 403. */
const CSRF_MESSAGE = 'This form has expired. Go back, reload the page and try again.';

type ConsoleOptions = { pool: Pool; lookUpPasswordHash: PasswordHashLookup };

export async function registerConsole(
  server: FastifyInstance,
  { pool, lookUpPasswordHash }: ConsoleOptions,
): Promise<void> {
  const sessions = createSessions(pool, lookUpPasswordHash);
  await server.register(fastifyHelmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  await server.register(fastifyCookie);
  await server.register(fastifyFormbody);
  await server.register(fastifyCsrfProtection, { cookieOpts: COOKIE_OPTIONS });
  server.decorateRequest('username', '');

  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  server.addHook('preHandler', (request, reply, done) => {
    if (request.method === 'POST') {
      server.csrfProtection(request, reply, done);
    } else {
      done();
    }
  });
  server.setErrorHandler((error, request, reply) => {
    const { statusCode, message } = getErrorResponse(error, request.log);
    return renderPage(reply.code(statusCode), 'error', {
      message: statusCode === 403 ? CSRF_MESSAGE : message,
    });
  });
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'There is no page at this address.');
  });

  await addAssetRoutes(server);
  addSignInRoutes(server, pool, sessions);

  await server.register((signedInScope, _options, done) => {
    requireSession(signedInScope, sessions);
    addListRoute(signedInScope, pool);
    addAudioRoute(signedInScope, pool);
    addReviewRoutes(signedInScope, pool);
    addExportRoutes(signedInScope, pool);
    addDeletionRoutes(signedInScope, pool);
    done();
  });
}
