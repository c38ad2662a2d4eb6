import { describe, expect, it } from 'vitest';

import { createConsoleClient } from '../../test/consoleClient';
import { REVIEWER, setUpServer } from '../../test/setUpServer';
import {
  createAccount,
  deleteAccount,
  findPasswordHash,
  setPassword,
} from '../auth/accountRepository';

const server = setUpServer();
const WRONG_CREDENTIALS = { ...REVIEWER, password: 'wrong-password' };

async function isSignedIn(client) {
  return (await client.sendRequest('/console')).status === 200;
}

async function signInToNewAccount(username) {
  const credentials = { username, password: 'initial-password' };
  await createAccount(server.pool, credentials);
  const client = createConsoleClient(server.url);
  await client.signIn(credentials);
  expect(await isSignedIn(client)).toBe(true);
  return client;
}

async function repeatSignIn(client, credentials, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await client.signIn(credentials);
  }
}

describe('without a session', () => {
  it.each([
    '/console',
    '/console/audio/ID',
    '/console/exports',
    '/console/exports/training.zip',
    '/console/exports/archive.zip',
    '/console/deletion',
  ])('GET %s redirects to sign-in', async (path) => {
    const id = await server.addContribution();

    const response = await createConsoleClient(server.url).sendRequest(path.replace('ID', id));

    expect(response.headers.get('location')).toBe('/console/sign-in');
    expect(await response.text()).toBe('');
  });

  it.each(['reviews', 'archive-numbers', 'deletion'])(
    'POST %s redirects to sign-in',
    async (path) => {
      const response = await createConsoleClient(server.url).submitForm(`/console/${path}`);

      expect(response.headers.get('location')).toBe('/console/sign-in');
    },
  );
});

describe('CSRF protection', () => {
  it.each(['sign-in', 'sign-out', 'reviews', 'archive-numbers', 'deletion'])(
    'refuses POST %s with a wrong token',
    async (path) => {
      const response = await server.reviewer.submitForm(`/console/${path}`, { _csrf: 'wrong' });

      expect(response.status).toBe(403);
    },
  );
});

describe('sign-in', () => {
  it.each([
    ['a wrong password', WRONG_CREDENTIALS],
    ['an unknown username', { ...REVIEWER, username: 'unknown' }],
    ['a malformed username', { ...REVIEWER, username: 'a\0'.repeat(200) }],
  ])('refuses %s', async (_name, credentials) => {
    const client = createConsoleClient(server.url);

    expect((await client.signIn(credentials)).status).toBe(401);
    expect(await isSignedIn(client)).toBe(false);
  });

  it('stores the password as a scrypt hash', async () => {
    expect(await findPasswordHash(server.pool, REVIEWER.username)).toMatch(
      /^scrypt(\$[\da-f]+){5}$/,
    );
  });

  it('sets a Secure, HttpOnly cookie behind an HTTPS proxy', async () => {
    const url = await server.startReplica({ trustedProxies: '127.0.0.1' });
    const client = createConsoleClient(url, { 'x-forwarded-proto': 'https' });

    const response = await client.signIn(REVIEWER);

    expect(response.headers.get('set-cookie')).toMatch(/^session=.*HttpOnly; Secure; SameSite=Lax/);
  });
});

describe('a session', () => {
  it('is valid on another replica', async () => {
    const cookie = server.reviewer.getCookieHeader();

    expect(await isSignedIn(createConsoleClient(await server.startReplica(), { cookie }))).toBe(
      true,
    );
  });

  it('ends on the server at sign-out', async () => {
    const client = await signInToNewAccount('signed-out');
    const cookie = client.getCookieHeader();

    await client.submitForm('/console/sign-out');

    expect(await isSignedIn(createConsoleClient(server.url, { cookie }))).toBe(false);
  });

  it('ends when it expires', async () => {
    const client = await signInToNewAccount('expired');

    await server.pool.query("UPDATE sessions SET expires_at = now() WHERE username = 'expired'");

    expect(await isSignedIn(client)).toBe(false);
  });

  it('ends when the password is reset', async () => {
    const client = await signInToNewAccount('reset');

    await setPassword(server.pool, { username: 'reset', password: 'replacement-password' });

    expect(await isSignedIn(client)).toBe(false);
  });

  it('ends when the account is deleted', async () => {
    const client = await signInToNewAccount('deleted');

    await deleteAccount(server.pool, 'deleted');

    expect(await isSignedIn(client)).toBe(false);
  });
});

describe('sign-in throttling', () => {
  it('refuses the right password on any replica after five failures', async () => {
    await repeatSignIn(createConsoleClient(server.url), WRONG_CREDENTIALS, 5);

    const response = await createConsoleClient(await server.startReplica()).signIn(REVIEWER);

    expect(response.status).toBe(429);
  });

  it('does not let one address lock the account for another', async () => {
    const url = await server.startReplica({ trustedProxies: '127.0.0.1' });
    const failingClient = createConsoleClient(url, { 'x-forwarded-for': '192.0.2.1' });
    const ownerClient = createConsoleClient(url, { 'x-forwarded-for': '192.0.2.2' });

    await repeatSignIn(failingClient, WRONG_CREDENTIALS, 60);

    expect((await ownerClient.signIn(REVIEWER)).status).toBe(303);
  });

  it('does not count successful sign-ins', async () => {
    const client = createConsoleClient(server.url);

    await repeatSignIn(client, REVIEWER, 5);

    expect((await client.signIn(REVIEWER)).status).toBe(303);
  });
});
