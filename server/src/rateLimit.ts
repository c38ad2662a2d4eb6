import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

type RateLimit = { name: string; maxCount: number; windowSec: number };

type RateLimiter = {
  /** Counts one event. Returns null within the limit, or else the seconds until it resets. */
  countEvent: (key: string) => Promise<number | null>;
  /** Reverts one `countEvent`. */
  refundEvent: (key: string) => Promise<void>;
};

/** The counters are in PostgreSQL, so the limit holds across replicas and restarts. */
export function createRateLimiter(pool: Pool, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSec,
  });

  async function countEvent(key: string): Promise<number | null> {
    try {
      await limiter.consume(key);
      return null;
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        return Math.ceil(rejection.msBeforeNext / 1000);
      }
      throw rejection;
    }
  }

  async function refundEvent(key: string): Promise<void> {
    await limiter.reward(key);
  }

  return { countEvent, refundEvent };
}

/** Returns the client's IPv4 address, or its IPv6 /64 network, all of which one client controls. */
export function getClientKey({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
