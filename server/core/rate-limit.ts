import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Phrase } from '@shared/phrase';
import type { Core } from './core';
import type { Query } from './database/driver';
import { rateLimited } from './errors';
import { keyedHash } from './keyed-hash';

export interface RateLimit {
  /** Counts one use, or throws the 429. */
  spend: (key: string) => Promise<void>;
  /** Counts several uses, and gives how many of them were within the allowance. */
  spendMany: (key: string, count: number) => Promise<number>;
  refund: (key: string, count?: number) => Promise<void>;
}

interface Allowance {
  name: string;
  uses: number;
  perMs: number;
  refusal?: Phrase;
}

const unlimited: RateLimit = {
  spend: () => Promise.resolve(),
  spendMany: (_key, count) => Promise.resolve(count),
  refund: () => Promise.resolve(),
};

/** Counted in the database, so across instances, on real time. Keys are stored hashed. */
export function createRateLimit(
  { config, driver }: Core,
  { name, uses, perMs, refusal }: Allowance,
): RateLimit {
  if (!config.rateLimits) return unlimited;
  const limiter = new RateLimiterPostgres({
    storeClient: { query: async (query: Query) => ({ rows: await driver.query(query) }) },
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: uses,
    duration: perMs / 1000,
  });
  const hidden = (key: string): string => keyedHash(config.secret, name, key);
  return {
    async spend(key) {
      await limiter.consume(hidden(key)).catch((reason: unknown) => {
        throw reason instanceof RateLimiterRes ? rateLimited(reason.msBeforeNext, refusal) : reason;
      });
    },
    async spendMany(key, count) {
      const { consumedPoints } = await limiter.penalty(hidden(key), count);
      return Math.max(0, count - Math.max(0, consumedPoints - uses));
    },
    refund: async (key, count = 1) => void (await limiter.reward(hidden(key), count)),
  };
}
