import { expect, it } from 'vitest';
import { hashPassword } from '../../../src/features/auth/passwords.js';

it('hashes with Argon2id, 19 MiB and 2 passes', async () => {
  expect(await hashPassword('password')).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});
