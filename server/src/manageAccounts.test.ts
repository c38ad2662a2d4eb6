import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

import { createConsoleClient } from '../test/consoleClient';
import { REVIEWER, setUpServer } from '../test/setUpServer';
import { createAccount, listUsernames } from './auth/accountRepository';

const server = setUpServer();

async function runAccountCommand(commandArguments, input = '') {
  const result = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'manageAccounts.ts'), ...commandArguments],
    { env: { ...process.env, DATABASE_URL: server.database.url } },
  );
  result.child.stdin.end(input);
  return (await result).stdout;
}

async function getSignInStatus(username, password) {
  return (await createConsoleClient(server.url).signIn({ username, password })).status;
}

describe('the account command', () => {
  it('creates an account and prints its generated password', async () => {
    const output = await runAccountCommand(['create', 'created']);

    expect(await getSignInStatus('created', /Password: (\S+)/.exec(output)[1])).toBe(303);
  });

  it('resets a password to the one on standard input', async () => {
    await createAccount(server.pool, { username: 'existing', password: 'previous-password' });

    await runAccountCommand(['reset', 'existing', '--password-stdin'], 'replacement-password\n');

    expect(await getSignInStatus('existing', 'replacement-password')).toBe(303);
  });

  it('deletes an account', async () => {
    await createAccount(server.pool, { username: 'deleted', password: 'previous-password' });

    await runAccountCommand(['delete', 'deleted']);

    expect(await listUsernames(server.pool)).not.toContain('deleted');
  });

  it('refuses to overwrite an account', async () => {
    await expect(runAccountCommand(['create', REVIEWER.username])).rejects.toMatchObject({
      code: 1,
      stderr: 'Account reviewer already exists\n',
    });
  });

  it('refuses a short password', async () => {
    await expect(
      runAccountCommand(['create', 'short', '--password-stdin'], 'short'),
    ).rejects.toThrow('password must have at least 12 characters');
  });
});
