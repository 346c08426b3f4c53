import { expect, it } from 'vitest';
import { createClient } from '../support/apiClient.js';
import { TEST_PASSWORD } from '../support/records.js';
import { setUpTestApi } from '../support/testApi.js';

const api = await setUpTestApi();

it('logs the method, URL, client address and status of a request', async () => {
  await createClient(api.url).get('/health');

  expect(JSON.parse(api.logLines.at(-1))).toMatchObject({
    req: { method: 'GET', url: '/health', ip: '127.0.0.1' },
    res: { statusCode: 200 },
  });
});

it('logs neither the password nor the token', async () => {
  const { client, accessToken } = await api.createTenant();

  await client.get('/me');

  expect(api.logLines.join()).not.toContain(TEST_PASSWORD);
  expect(api.logLines.join()).not.toContain(accessToken);
});

it('does not log a password from a body that cannot be parsed', async () => {
  await createClient(api.url).post('/auth/sign-in').type('json').send('{"password":hunter2}');

  expect(api.logLines.join()).not.toContain('hunter2');
});
