import { describe, expect, it } from 'vitest';
import { createClient } from '../support/apiClient.js';
import { setUpTestApi, startTestServer } from '../support/testApi.js';

const api = await setUpTestApi();
const { client, accessToken } = await api.createTenant();

describe.each(['post', 'put', 'patch', 'delete'])('%s', method => {
  it.each([
    '/assets',
    '/assets/5f0c1a52-7d3e-4b8a-9c41-2e6f8a0b1c3d',
    '/stats',
    '/me',
    '/health',
    '/auth/register',
  ])('is refused on %s', async path => {
    const response = await client[method](path).send({ name: 'Changed' });

    expect(response).toMatchObject({ status: 405, headers: { allow: 'GET, HEAD' } });
  });
});

it('allows only POST on /auth/sign-in', async () => {
  await client.get('/auth/sign-in').expect(405).expect('Allow', 'POST');
});

it('answers an unknown path with not_found', async () => {
  expect(await client.get('/users')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it.each([
  ['Cache-Control', 'no-store'],
  ['X-Content-Type-Options', 'nosniff'],
  ['Strict-Transport-Security', /^max-age=/],
])('sends the header %s', async (name, expectedValue) => {
  await client.get('/me').expect(name, expectedValue);
});

describe('behind a declared proxy', () => {
  it.each([
    { proxy: '127.0.0.1', protocol: 'https', expectedStatus: 200 },
    { proxy: '127.0.0.1', protocol: 'http', expectedStatus: 400 },
    { proxy: '192.0.2.0/24', protocol: 'https', expectedStatus: 400 },
  ])(
    'answers $expectedStatus when $proxy is trusted and 127.0.0.1 forwards $protocol',
    async ({ proxy, protocol, expectedStatus }) => {
      const server = await startTestServer(api.database.url, { TRUSTED_PROXIES: proxy });

      const response = await createClient(server.url, accessToken)
        .get('/me')
        .set('X-Forwarded-Proto', protocol);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('answers a direct health check', async () => {
    const server = await startTestServer(api.database.url, { TRUSTED_PROXIES: '192.0.2.1' });

    await createClient(server.url).get('/health').expect(200);
  });
});
