import { beforeAll, describe, expect, it } from 'vitest';
import { createClient } from '../support/apiClient.js';
import { setUpTestApi } from '../support/testApi.js';

const api = await setUpTestApi();
const { client } = await api.createTenant();

it.each([
  ['malformed JSON', '{"email":', 'JSON'],
  ['a body over 8 KB', JSON.stringify({ email: 'x'.repeat(9000) }), 'too large'],
])('refuses %s and names the cause', async (_description, payload, expectedCause) => {
  const response = await createClient(api.url).post('/auth/sign-in').type('json').send(payload);

  expect(response.status).toBe(400);
  expect(response.body.message).toContain(expectedCause);
});

describe('an unexpected error', () => {
  beforeAll(() => api.database.pool.query('ALTER TABLE assets RENAME TO renamed_assets'));

  it('reaches the client without its details', async () => {
    const response = await client.get('/assets/list');

    expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
    expect(response.text).not.toContain('relation');
  });

  it("is logged under the response's requestId", async () => {
    const { body } = await client.get('/assets/list');

    const logEntry = JSON.parse(api.logLines.find(line => line.includes(body.requestId)));
    expect(logEntry.err.message).toBe('relation "assets" does not exist');
  });
});
