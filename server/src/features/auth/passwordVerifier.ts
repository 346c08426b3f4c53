import pLimit from 'p-limit';
import { ApiError } from '../../http/ApiError.js';
import { hashPassword, verifyPassword } from './passwords.js';

// Hashing takes one core at most, so a flood of sign-ins leaves the others to reads.
const HASH_CONCURRENCY = 1;
const MAX_QUEUE_LENGTH = 100;

/** `passwordHash` is undefined for an unknown email. */
type PasswordVerifier = (passwordHash: string | undefined, password: string) => Promise<boolean>;

export function createPasswordVerifier(): PasswordVerifier {
  const runInQueue = pLimit(HASH_CONCURRENCY);

  return async (passwordHash, password) => {
    if (runInQueue.pendingCount >= MAX_QUEUE_LENGTH) {
      throw new ApiError('service_unavailable', 'Too many sign-ins are in progress.');
    }

    if (passwordHash === undefined) {
      // Costs the same as a verification, so the response time reveals no account.
      await runInQueue(() => hashPassword(password));
      return false;
    }
    return runInQueue(() => verifyPassword(passwordHash, password));
  };
}
