import { it } from 'vitest';
import { createClient } from '../../support/apiClient.js';
import { setUpTestApi } from '../../support/testApi.js';

const api = await setUpTestApi();

it('identifies the service without a token', async () => {
  await createClient(api.url).get('/health').expect(200, { service: 'tagbeam', status: 'ok' });
});
