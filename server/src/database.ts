import path from 'node:path';

import { runner } from 'node-pg-migrate';
import { Client, Pool } from 'pg';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');
const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 20_000;

export function createPool(databaseUrl: string): Pool {
  return new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
}

/** Runs `task` on a connection of its own. */
export async function runWithClient<Result>(
  databaseUrl: string,
  task: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const address = `${client.host}:${client.port}`;
    const reason = cause.message || cause.code;
    throw new Error(`Cannot connect to PostgreSQL at ${address} (DATABASE_URL): ${reason}`, {
      cause,
    });
  });
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}

/** Applies the pending migrations and returns their names. Concurrent calls run in turn. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runWithClient(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      // The runner's plain-text progress would break the JSON log. A failure still rejects.
      log: () => undefined,
    }),
  );
  return migrations.map(({ name }) => name);
}
