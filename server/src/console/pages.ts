import path from 'node:path';

import type { CookieSerializeOptions } from '@fastify/cookie';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';

import { HttpError } from '../httpError';

export const COOKIE_OPTIONS: CookieSerializeOptions = {
  path: '/console',
  httpOnly: true,
  sameSite: 'lax',
  secure: 'auto',
};

const NOTICE_COOKIE = 'notice';

const templates = new Eta({ views: path.join(__dirname, 'views'), autoEscape: true, cache: true });

export function formatRecordingCount(count: number): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? 'recording' : 'recordings'}`;
}

export function renderPage(reply: FastifyReply, viewName: string, data: object): FastifyReply {
  const { cookies, username } = reply.request;
  const notice = cookies[NOTICE_COOKIE];
  if (notice) {
    reply.clearCookie(NOTICE_COOKIE, COOKIE_OPTIONS);
  }
  const csrfToken = reply.generateCsrf();
  const html = templates.render(viewName, { ...data, viewName, username, notice, csrfToken });
  return reply.type('text/html; charset=utf-8').send(html);
}

/** Redirects after a form submission. The next page shows `notice` once. */
export function redirectWithNotice(reply: FastifyReply, url: string, notice: string): FastifyReply {
  return reply.setCookie(NOTICE_COOKIE, notice, COOKIE_OPTIONS).redirect(url, 303);
}

/** Parses a query, form or path. Invalid input is answered with the error page. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new HttpError(
      400,
      `The value of "${result.error.issues[0].path.join('.')}" isn't valid.`,
    );
  }
  return result.data;
}
