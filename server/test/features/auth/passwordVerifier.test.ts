import { expect, it, vi } from 'vitest';
import * as passwords from '../../../src/features/auth/passwords.js';
import { createPasswordVerifier } from '../../../src/features/auth/passwordVerifier.js';

function startVerifications(verify, verificationCount) {
  vi.spyOn(passwords, 'verifyPassword').mockReturnValue(new Promise(() => {}));
  for (let index = 0; index < verificationCount; index += 1) {
    verify('hash', 'password');
  }
  return new Promise(setImmediate);
}

it('computes a hash for an unknown account too', async () => {
  const hashPassword = vi.spyOn(passwords, 'hashPassword');

  const isCorrect = await createPasswordVerifier()(undefined, 'password');

  expect(isCorrect).toBe(false);
  expect(hashPassword).toHaveBeenCalledExactlyOnceWith('password');
});

it('computes one hash at a time', async () => {
  await startVerifications(createPasswordVerifier(), 3);

  expect(passwords.verifyPassword).toHaveBeenCalledOnce();
});

it('refuses a verification when 100 are already waiting', async () => {
  const verify = createPasswordVerifier();
  await startVerifications(verify, 101);

  await expect(verify('hash', 'password')).rejects.toMatchObject({ code: 'service_unavailable' });
});
