import { expect, test } from './support/fixtures';

test('identifies itself as Tagbeam without a token', async ({ api, anonymous }) => {
  expect(await api.getHealth(anonymous)).toEqual({ service: 'tagbeam', status: 'ok' });
});

test('returns the profile with its organisation', async ({ api, anonymous, backend }) => {
  const { profile } = await api.signIn(anonymous, backend.credentials);

  expect(profile).toEqual({
    userId: expect.any(String),
    orgId: expect.any(String),
    displayName: 'Sam Example',
    email: backend.credentials.email,
    role: 'staff',
    department: 'Design',
    active: true,
    lastSignInAt: expect.any(String),
    organisation: { name: 'Northgate Studio', labelFooter: 'Property of Northgate' },
  });
});

test('issues a token that is valid for one hour', async ({ api, anonymous, backend }) => {
  const { expiresAt } = await api.signIn(anonymous, backend.credentials);

  const remainingHours = (Date.parse(expiresAt) - Date.now()) / 3_600_000;
  expect(remainingHours).toBeCloseTo(1, 1);
});

test('ignores letter case and surrounding spaces in the email', async ({
  api,
  anonymous,
  backend,
}) => {
  const { email, password } = backend.credentials;

  const { profile } = await api.signIn(anonymous, { email: ` ${email.toUpperCase()} `, password });

  expect(profile.email).toBe(email);
});

for (const field of ['email', 'password']) {
  test(`refuses an incorrect ${field}`, async ({ api, anonymous, backend }) => {
    const request = api.signIn(anonymous, {
      ...backend.credentials,
      [field]: 'incorrect@contract.example',
    });

    await expect(request).rejects.toMatchObject({ kind: 'unauthorized' });
  });
}

test.describe('a disabled account', () => {
  test.beforeEach(({ backend }) => backend.disableAccount());

  test('is reported after a correct password', async ({ api, anonymous, backend }) => {
    const request = api.signIn(anonymous, backend.credentials);

    await expect(request).rejects.toMatchObject({ kind: 'account_disabled' });
  });

  test('is not revealed by an incorrect password', async ({ api, anonymous, backend }) => {
    const request = api.signIn(anonymous, { ...backend.credentials, password: 'incorrect' });

    await expect(request).rejects.toMatchObject({ kind: 'unauthorized' });
  });
});
