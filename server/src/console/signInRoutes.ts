import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { z } from 'zod';

import { USERNAME_PATTERN } from '../auth/accountRepository';
import { SESSION_DURATION_SEC, type Sessions } from '../auth/sessions';
import { createSignInThrottle } from '../auth/signInThrottle';
import { getClientKey } from '../rateLimit';
import { COOKIE_OPTIONS, parseInput, redirectWithNotice, renderPage } from './pages';

declare module 'fastify' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- Only an interface merges.
  interface FastifyRequest {
    /** The signed-in account. Empty on routes that need no session. */
    username: string;
  }
}

const SESSION_COOKIE = 'session';
const SIGN_IN_URL = '/console/sign-in';
const WRONG_CREDENTIALS_MESSAGE = "That username and password don't match an account.";

const signInFormSchema = z.object({
  username: z.string().trim().toLowerCase(),
  password: z.string(),
});

/** Redirects every request in `scope` that has no valid session to the sign-in page. */
export function requireSession(scope: FastifyInstance, sessions: Sessions): void {
  scope.addHook('onRequest', async (request, reply) => {
    const token = request.cookies[SESSION_COOKIE];
    const username = token ? await sessions.findUsername(token) : null;
    if (username === null) {
      return reply.redirect(SIGN_IN_URL, 303);
    }
    request.username = username;
  });
}

export function addSignInRoutes(server: FastifyInstance, pool: Pool, sessions: Sessions): void {
  const throttle = createSignInThrottle(pool);

  server.get('/sign-in', (_request, reply) => renderPage(reply, 'signIn', { enteredUsername: '' }));

  server.post('/sign-in', async (request, reply) => {
    const credentials = parseInput(signInFormSchema, request.body);
    const failure = { enteredUsername: credentials.username, error: WRONG_CREDENTIALS_MESSAGE };
    if (!USERNAME_PATTERN.test(credentials.username)) {
      return renderPage(reply.code(401), 'signIn', failure);
    }

    const attempt = { clientKey: getClientKey(request), username: credentials.username };
    const retryAfterSec = await throttle.countAttempt(attempt);
    if (retryAfterSec !== null) {
      const error = `Too many attempts. Try again in ${Math.ceil(retryAfterSec / 60)} min.`;
      reply.code(429).header('retry-after', retryAfterSec);
      return renderPage(reply, 'signIn', { ...failure, error });
    }

    const token = await sessions.createSession(credentials);
    if (token === null) {
      return renderPage(reply.code(401), 'signIn', failure);
    }
    await throttle.refundAttempt(attempt);
    reply.setCookie(SESSION_COOKIE, token, { ...COOKIE_OPTIONS, maxAge: SESSION_DURATION_SEC });
    return reply.redirect('/console', 303);
  });

  server.post('/sign-out', async (request, reply) => {
    await sessions.deleteSession(request.cookies[SESSION_COOKIE] ?? '');
    reply.clearCookie(SESSION_COOKIE, COOKIE_OPTIONS);
    return redirectWithNotice(reply, SIGN_IN_URL, 'You are signed out.');
  });
}
