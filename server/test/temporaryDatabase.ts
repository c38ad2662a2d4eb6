import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import type { QueryResultRow } from 'pg';

import { runWithClient } from '../src/database';

export type TemporaryDatabase = {
  url: string;
  /** Runs one statement on a connection of its own and returns the rows. */
  queryRows: (statement: string, values?: unknown[]) => Promise<QueryResultRow[]>;
  drop: () => Promise<void>;
};

/**
 * Returns DATABASE_URL, or else the local server as the operating system's user. Linux packages
 * admit that user without a password on the Unix socket; Homebrew and Postgres.app do on TCP.
 */
function getDatabaseUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  const socketParameter = process.platform === 'linux' ? '?host=/var/run/postgresql' : '';
  return (
    process.env.DATABASE_URL || `postgresql://${username}@localhost/postgres${socketParameter}`
  );
}

/** Creates an empty database on the server at `serverUrl`, whose role needs CREATEDB. */
export async function createTemporaryDatabase(
  serverUrl = getDatabaseUrl(),
): Promise<TemporaryDatabase> {
  const name = `yardsong_test_${randomBytes(8).toString('hex')}`;
  await runWithClient(serverUrl, (client) =>
    client.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`),
  );
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    queryRows: async (statement, values) =>
      (await runWithClient(url.href, (client) => client.query(statement, values))).rows,
    drop: async () => {
      await runWithClient(serverUrl, (client) => client.query(`DROP DATABASE ${name}`));
    },
  };
}
