import type { Pool } from 'pg';

import { createRateLimiter } from '../rateLimit';

type SignInAttempt = { clientKey: string; username: string };

type SignInLimit = { name: string; maxCount: number; getKey: (attempt: SignInAttempt) => string };

const WINDOW_SEC = 15 * 60;

// Narrowest first. An attempt that one limit refuses does not count towards the next, so a single
// address cannot lock another person out of their account.
const SIGN_IN_LIMITS: SignInLimit[] = [
  {
    name: 'signInPair',
    maxCount: 5,
    getKey: ({ clientKey, username }) => `${clientKey} ${username}`,
  },
  { name: 'signInClient', maxCount: 20, getKey: ({ clientKey }) => clientKey },
  { name: 'signInAccount', maxCount: 50, getKey: ({ username }) => username },
];

type SignInThrottle = {
  /** Returns null when the attempt may proceed, or else the seconds until the next one may. */
  countAttempt: (attempt: SignInAttempt) => Promise<number | null>;
  /** Attempts are counted before verification, so parallel ones count. A success is refunded. */
  refundAttempt: (attempt: SignInAttempt) => Promise<void>;
};

export function createSignInThrottle(pool: Pool): SignInThrottle {
  const limits = SIGN_IN_LIMITS.map(({ name, maxCount, getKey }) => ({
    limiter: createRateLimiter(pool, { name, maxCount, windowSec: WINDOW_SEC }),
    getKey,
  }));

  async function countAttempt(attempt: SignInAttempt): Promise<number | null> {
    for (const { limiter, getKey } of limits) {
      const retryAfterSec = await limiter.countEvent(getKey(attempt));
      if (retryAfterSec !== null) {
        return retryAfterSec;
      }
    }
    return null;
  }

  async function refundAttempt(attempt: SignInAttempt): Promise<void> {
    await Promise.all(limits.map(({ limiter, getKey }) => limiter.refundEvent(getKey(attempt))));
  }

  return { countAttempt, refundAttempt };
}
