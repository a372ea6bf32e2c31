import { formatCount } from '@foldline/contract';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { RateLimitName } from '../config/settings';
import { getDatabase } from '../db/connection';
import { ApiError } from './ApiError';
import { computeKeyedHash } from './keyedHash';

const WINDOW_SECONDS = 60 * 60;

export type RateLimits = Record<RateLimitName, number>;

export interface RateLimiter {
  /** Counts one use by `key`, and throws `rate_limited` above the limit. */
  consume(name: RateLimitName, key: string): Promise<void>;
  refund(name: RateLimitName, key: string): Promise<void>;
}

function createRateLimitError({ msBeforeNext }: RateLimiterRes): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const wait = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
  return new ApiError('rate_limited', `Too many tries. Try again in ${wait}.`, {
    retryAfterSeconds,
  });
}

/** Counts in PostgreSQL, so the limits hold across servers and restarts. */
export function createRateLimiter(
  limits: RateLimits,
  appSecret: string,
): RateLimiter {
  const createLimiter = (name: RateLimitName) =>
    new RateLimiterPostgres({
      storeClient: getDatabase(),
      storeType: 'sequelize',
      tableName: 'rate_limits',
      tableCreated: true,
      // The clean-up job deletes expired rows.
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limits[name],
      duration: WINDOW_SECONDS,
    });
  // Keeps e-mail and IP addresses out of the table.
  const hashKey = (key: string) => computeKeyedHash(appSecret, key);

  return {
    async consume(name, key) {
      try {
        await createLimiter(name).consume(hashKey(key));
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? createRateLimitError(error)
          : error;
      }
    },
    async refund(name, key) {
      await createLimiter(name).reward(hashKey(key));
    },
  };
}
