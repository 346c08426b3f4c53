import { hash, verify } from '@node-rs/argon2';

// Keyboards and terminals encode the same accented letter in different ways.
const UNICODE_FORM = 'NFKC';

/** Uses the library's defaults: Argon2id with 19 MiB of memory, 2 passes and 1 lane. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}
