import type { Pool } from 'pg';

import { hashPassword } from './password';

export const USERNAME_PATTERN = /^[a-z0-9][a-z0-9._@+-]{0,63}$/;
const MIN_PASSWORD_LENGTH = 12;

export type Credentials = { username: string; password: string };

export type PasswordHashLookup = (pool: Pool, username: string) => Promise<string | undefined>;

function hashNewPassword(password: string): Promise<string> {
  if (password.length < MIN_PASSWORD_LENGTH) {
    throw new RangeError(`password must have at least ${MIN_PASSWORD_LENGTH} characters`);
  }
  return hashPassword(password);
}

export async function findPasswordHash(pool: Pool, username: string): Promise<string | undefined> {
  const { rows } = await pool.query<{ passwordHash: string }>(
    'SELECT password_hash AS "passwordHash" FROM accounts WHERE username = $1',
    [username],
  );
  return rows.at(0)?.passwordHash;
}

export async function listUsernames(pool: Pool): Promise<string[]> {
  const { rows } = await pool.query<{ username: string }>(
    'SELECT username FROM accounts ORDER BY username',
  );
  return rows.map(({ username }) => username);
}

export async function createAccount(
  pool: Pool,
  { username, password }: Credentials,
): Promise<void> {
  if (!USERNAME_PATTERN.test(username)) {
    throw new RangeError(`username must match ${USERNAME_PATTERN.source}, received ${username}`);
  }
  const { rowCount } = await pool.query(
    'INSERT INTO accounts (username, password_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [username, await hashNewPassword(password)],
  );
  if (rowCount === 0) {
    throw new Error(`Account ${username} already exists`);
  }
}

export async function setPassword(pool: Pool, { username, password }: Credentials): Promise<void> {
  const { rowCount } = await pool.query(
    'UPDATE accounts SET password_hash = $2 WHERE username = $1',
    [username, await hashNewPassword(password)],
  );
  if (rowCount === 0) {
    throw new Error(`Account ${username} does not exist`);
  }
}

export async function deleteAccount(pool: Pool, username: string): Promise<void> {
  const { rowCount } = await pool.query('DELETE FROM accounts WHERE username = $1', [username]);
  if (rowCount === 0) {
    throw new Error(`Account ${username} does not exist`);
  }
}
