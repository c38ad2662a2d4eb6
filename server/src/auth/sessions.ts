import { createHash, randomBytes } from 'node:crypto';

import type { Pool } from 'pg';

import type { Credentials, PasswordHashLookup } from './accountRepository';
import { hashPassword, verifyPassword } from './password';

export const SESSION_DURATION_SEC = 12 * 3600;

export type Sessions = {
  /** Returns a session token, or null when the credentials are wrong. */
  createSession: (credentials: Credentials) => Promise<string | null>;
  /** Returns null when the session has ended, or its account was deleted or has a new password. */
  findUsername: (token: string) => Promise<string | null>;
  deleteSession: (token: string) => Promise<void>;
};

function computeDigest(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function createSessions(pool: Pool, lookUpPasswordHash: PasswordHashLookup): Sessions {
  async function createSession({ username, password }: Credentials): Promise<string | null> {
    const passwordHash = await lookUpPasswordHash(pool, username);
    if (passwordHash === undefined) {
      // The same work as a verification, so the response time does not reveal which names exist.
      await hashPassword(password);
      return null;
    }
    if (!(await verifyPassword(password, passwordHash))) {
      return null;
    }
    const token = randomBytes(32).toString('base64url');
    await pool.query('DELETE FROM sessions WHERE expires_at <= now()');
    await pool.query(
      `INSERT INTO sessions (token_digest, username, password_hash_digest, expires_at)
       VALUES ($1, $2, $3, now() + make_interval(secs => $4))`,
      [computeDigest(token), username, computeDigest(passwordHash), SESSION_DURATION_SEC],
    );
    return token;
  }

  async function findUsername(token: string): Promise<string | null> {
    const { rows } = await pool.query<{ username: string; passwordHashDigest: string }>(
      `SELECT username, password_hash_digest AS "passwordHashDigest"
       FROM sessions WHERE token_digest = $1 AND expires_at > now()`,
      [computeDigest(token)],
    );
    if (rows.length === 0) {
      return null;
    }
    const [{ username, passwordHashDigest }] = rows;
    const passwordHash = await lookUpPasswordHash(pool, username);
    return passwordHash && computeDigest(passwordHash) === passwordHashDigest ? username : null;
  }

  async function deleteSession(token: string): Promise<void> {
    await pool.query('DELETE FROM sessions WHERE token_digest = $1', [computeDigest(token)]);
  }

  return { createSession, findUsername, deleteSession };
}
