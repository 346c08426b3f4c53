import { describe, expect, it } from 'vitest';
import { disableUser, expireTokens } from '../../support/accounts.js';
import { createClient } from '../../support/apiClient.js';
import { setUpTestApi } from '../../support/testApi.js';

const api = await setUpTestApi();
const { pool } = api.database;

const ASSET_ID = '5f0c1a52-7d3e-4b8a-9c41-2e6f8a0b1c3d';
const ASSET_PATHS = [
  '/assets?recent=10',
  '/assets?q=it-',
  '/assets?q=0042&match=contains',
  '/assets/lookup?value=IT-0042',
  '/assets/lookup?value=BAR-1',
  '/assets/lookup?value=SN-1',
  '/assets/lookup?value=it-0042',
  '/assets/lookup?value=bar-1',
  '/assets/lookup?value=sn-1',
  '/assets/list',
  `/assets/${ASSET_ID}`,
];

describe.each(['/me', '/stats', ...ASSET_PATHS])('GET %s', path => {
  it('refuses a request without a token', async () => {
    const response = await createClient(api.url).get(path);

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_token' } });
  });

  it('refuses an expired token', async () => {
    const { client, user } = await api.createTenant();
    await expireTokens(pool, user.id);

    expect(await client.get(path)).toMatchObject({ status: 401, body: { code: 'invalid_token' } });
  });

  it('refuses an account that was disabled after it signed in', async () => {
    const { client, user } = await api.createTenant();
    await disableUser(pool, user.id);

    expect(await client.get(path)).toMatchObject({
      status: 403,
      body: { code: 'account_disabled' },
    });
  });
});

it.each(['Bearer unknown', 'Bearer', 'Basic YTpi'])(
  'answers the header "Authorization: %s" with a Bearer challenge',
  async authorization => {
    const response = await createClient(api.url).get('/me').set({ authorization });

    expect(response).toMatchObject({ status: 401, headers: { 'www-authenticate': 'Bearer' } });
  },
);

describe('tenancy', async () => {
  const owner = await api.createTenant();
  const otherTenant = await api.createTenant();
  await owner.insertAssets({
    id: ASSET_ID,
    code: 'IT-0042',
    serial_number: 'SN-1',
    barcode_values: ['BAR-1'],
    warranty_end: '2027-01-10',
  });

  it.each(ASSET_PATHS)('GET %s shows an asset only to its organisation', async path => {
    expect((await owner.client.get(path)).text).toContain(ASSET_ID);
    expect((await otherTenant.client.get(path)).text).not.toContain(ASSET_ID);
  });

  it("GET /stats does not count another organisation's assets", async () => {
    const { body } = await otherTenant.client.get('/stats?today=2027-01-09');

    expect(body).toMatchObject({ total: 0, expiringWarrantyCount: 0 });
  });

  it("GET /me names the token's organisation, whatever the query says", async () => {
    const { body } = await otherTenant.client.get('/me').query({ orgId: owner.orgId });

    expect(body.orgId).toBe(otherTenant.orgId);
  });
});
