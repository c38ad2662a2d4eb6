import { afterAll, beforeAll, beforeEach, expect } from 'vitest';

import { createAccount } from '../src/auth/accountRepository';
import { createPool } from '../src/database';
import { createServer } from '../src/server';
import { createConsoleClient } from './consoleClient';
import { createTemporaryDatabase } from './temporaryDatabase';
import { buildFields, postUpload } from './uploads';

export const REVIEWER = { username: 'reviewer', password: 'reviewer-password' };

/**
 * Gives a test file a server on a temporary database, and `reviewer`, a signed-in console client.
 * Contributions and rate limit counters are cleared before each test.
 */
export function setUpServer() {
  const servers = [];
  const context = {
    database: null,
    pool: null,
    url: '',
    reviewer: null,
    startReplica,
    addContribution,
    addApprovedContribution,
    addSelectedContribution,
    submitReview,
    submitArchiveNumber,
  };

  /** Starts a server on the same database and returns its URL. */
  async function startReplica(options = {}) {
    const databaseUrl = context.database.url;
    const server = await createServer({ databaseUrl, logLevel: 'silent', ...options });
    servers.push(server);
    return server.listen({ host: '127.0.0.1', port: 0 });
  }

  /** Uploads a contribution and returns its id. */
  async function addContribution(overrides = {}, audio = undefined) {
    const fields = buildFields(overrides);
    expect(await postUpload(context.url, fields, { audio })).toBe(201);
    return fields.id;
  }

  /** Uploads a contribution, approves it as a Blue Jay and returns its id. */
  async function addApprovedContribution(overrides = {}, audio = undefined) {
    const id = await addContribution(overrides, audio);
    await submitReview('approve', id, { species: 'Blue Jay' });
    return id;
  }

  /** Adds an approved contribution with consent, selects it for the archive and returns its id. */
  async function addSelectedContribution(overrides = {}, audio = undefined) {
    const id = await addApprovedContribution({ archiveConsent: true, ...overrides }, audio);
    await submitReview('select', id);
    return id;
  }

  function submitArchiveNumber(id, archiveNumber) {
    return context.reviewer.submitForm('/console/archive-numbers', { id, archiveNumber });
  }

  function submitReview(action, ids, values = {}) {
    return context.reviewer.submitForm('/console/reviews', { action, ids, ...values });
  }

  beforeAll(async () => {
    context.database = await createTemporaryDatabase();
    context.url = await startReplica();
    context.pool = createPool(context.database.url);
    await createAccount(context.pool, REVIEWER);
    context.reviewer = createConsoleClient(context.url);
    expect((await context.reviewer.signIn(REVIEWER)).status).toBe(303);
  });

  beforeEach(async () => {
    await context.pool.query('DELETE FROM contributions; DELETE FROM rate_limits');
  });

  afterAll(async () => {
    await Promise.all([context.pool?.end(), ...servers.map((server) => server.close())]);
    await context.database?.drop();
  });

  return context;
}
