import { expect, it } from 'vitest';
import { createClient } from '../../support/apiClient.js';
import { startTestServer } from '../../support/testApi.js';
import { setUpTestDatabase } from '../../support/testDatabase.js';

const database = await setUpTestDatabase();

async function requestFile(fileName, settings) {
  const server = await startTestServer(database.url, settings);
  return createClient(server.url).get(`/.well-known/${fileName}`);
}

it('lists APPLE_APP_IDS for web credentials', async () => {
  const { body } = await requestFile('apple-app-site-association', {
    APPLE_APP_IDS: 'ABCDE12345.com.tagbeam.app, ABCDE12345.com.tagbeam.beta',
  });

  expect(body).toEqual({
    webcredentials: { apps: ['ABCDE12345.com.tagbeam.app', 'ABCDE12345.com.tagbeam.beta'] },
  });
});

it('lists ANDROID_CERT_FINGERPRINTS for login credentials', async () => {
  const fingerprint = Array(32).fill('AB').join(':');

  const { body } = await requestFile('assetlinks.json', { ANDROID_CERT_FINGERPRINTS: fingerprint });

  expect(body).toEqual([
    {
      relation: ['delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: 'com.tagbeam.app',
        sha256_cert_fingerprints: [fingerprint],
      },
    },
  ]);
});

it.each(['apple-app-site-association', 'assetlinks.json'])(
  'has no %s until it is configured',
  async fileName => {
    const response = await requestFile(fileName, {});

    expect(response.status).toBe(404);
  },
);
