import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/ApiError.js';

const MAX_FAILED_ATTEMPTS = 10;
const WINDOW_SECONDS = 15 * 60;

interface SignInLimiter {
  /** Throws `rate_limited` when the email has no attempt left from this address. */
  consumeAttempt(email: string, clientAddress: string): Promise<void>;
  resetAttempts(email: string, clientAddress: string): Promise<void>;
  deleteExpiredAttempts(): Promise<void>;
}

// With both parts in the key, failures lock out neither colleagues behind the same address nor
// the account's owner elsewhere. It is hashed because users type passwords into the email field.
function buildKey(email: string, clientAddress: string): string {
  return hash('sha256', `${clientAddress} ${email}`);
}

export function createSignInLimiter(database: Database): SignInLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: 'sign-in',
    points: MAX_FAILED_ATTEMPTS,
    duration: WINDOW_SECONDS,
  });

  return {
    async consumeAttempt(email, clientAddress) {
      try {
        await limiter.consume(buildKey(email, clientAddress));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        throw new ApiError('rate_limited', 'Too many failed sign-ins.', {
          'Retry-After': String(Math.ceil(rejection.msBeforeNext / 1000)),
        });
      }
    },

    async resetAttempts(email, clientAddress) {
      await limiter.delete(buildKey(email, clientAddress));
    },

    async deleteExpiredAttempts() {
      await database.query({
        text: 'DELETE FROM rate_limits WHERE expire < $1',
        values: [Date.now()],
      });
    },
  };
}
