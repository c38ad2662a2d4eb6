import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import type { Pool } from 'pg';

import { runCommand } from '../../scripts/lib/runCommand';
import { createAccount, deleteAccount, listUsernames, setPassword } from './auth/accountRepository';
import { parseConfig } from './config';
import { createPool, migrateDatabase } from './database';

const USAGE =
  'Usage: npm run account -- list | delete USERNAME | (create | reset) USERNAME [--password-stdin]';

/** Returns the text to print. */
type AccountCommand = (pool: Pool) => Promise<string>;

function parseCommand(): AccountCommand {
  const { values, positionals } = parseArgs({
    options: { 'password-stdin': { type: 'boolean' } },
    allowPositionals: true,
  });
  const [action, username] = positionals.map((argument) => argument.toLowerCase());
  if (action === 'list') {
    return async (pool) => (await listUsernames(pool)).join('\n');
  }
  if (positionals.length !== 2 || !['create', 'reset', 'delete'].includes(action)) {
    throw new Error(USAGE);
  }
  if (action === 'delete') {
    return async (pool) => {
      await deleteAccount(pool, username);
      return `Deleted account ${username}.`;
    };
  }
  const saveAccount = action === 'create' ? createAccount : setPassword;
  const isGenerated = !values['password-stdin'];
  return async (pool) => {
    const password = isGenerated
      ? randomBytes(18).toString('base64url')
      : (await text(process.stdin)).replace(/\r?\n$/, '');
    await saveAccount(pool, { username, password });
    return `Saved account ${username}.${isGenerated ? ` Password: ${password}` : ''}`;
  };
}

async function main(): Promise<void> {
  const executeCommand = parseCommand();
  const { DATABASE_URL } = parseConfig(process.env);
  await migrateDatabase(DATABASE_URL);
  const pool = createPool(DATABASE_URL);
  try {
    console.log(await executeCommand(pool));
  } finally {
    await pool.end();
  }
}

runCommand(main);
