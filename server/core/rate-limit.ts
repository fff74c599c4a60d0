import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Phrase } from '@shared/phrase';
import type { Core } from './core';
import type { Query } from './database/driver';
import { rateLimited } from './errors';
import { keyedHash } from './keyed-hash';

export interface RateLimit {
  /** Counts one use, or throws the 429. */
  spend: (key: string) => Promise<void>;
  refund: (key: string) => Promise<void>;
}

interface Allowance {
  name: string;
  uses: number;
  perMs: number;
  refusal?: Phrase;
}

/** Counted in the database, so across instances, on real time. Keys are stored hashed. */
export function createRateLimit(
  { config, driver }: Core,
  { name, uses, perMs, refusal }: Allowance,
): RateLimit {
  if (!config.rateLimits) return { spend: () => Promise.resolve(), refund: () => Promise.resolve() };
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
    refund: async (key) => void (await limiter.reward(hidden(key))),
  };
}
