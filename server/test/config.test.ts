import { expect, it } from 'vitest';
import { readConfig } from '../src/config.js';

const DATABASE_URL = 'postgresql://localhost/tagbeam';
const TLS_SETTINGS = { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' };

it('defaults to plain HTTP on 127.0.0.1:4000, with no trusted proxy', () => {
  expect(readConfig({ DATABASE_URL })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    tlsFiles: null,
    trustedProxies: [],
  });
});

it('treats an empty variable as unset', () => {
  const config = readConfig({ DATABASE_URL, HOST: '', PORT: '' });

  expect(config).toMatchObject({ host: '127.0.0.1', port: 4000 });
});

it.each(['0.0.0.0', '::', '192.0.2.1', '127.example.com'])('refuses plain HTTP on %s', HOST => {
  expect(() => readConfig({ DATABASE_URL, HOST })).toThrow(`HOST=${HOST} would serve plain HTTP`);
});

it.each([TLS_SETTINGS, { TRUSTED_PROXIES: '192.0.2.0/24, ::1' }])(
  'accepts HOST=0.0.0.0 with %j',
  settings => {
    expect(readConfig({ DATABASE_URL, HOST: '0.0.0.0', ...settings }).host).toBe('0.0.0.0');
  },
);

it.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'localhost:5432'],
  ['DATABASE_POOL_SIZE', '0'],
  ['PORT', 'https'],
  ['TLS_CERT_FILE', 'cert-without-key.pem'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['LOG_LEVEL', 'verbose'],
  ['APPLE_APP_IDS', 'com.tagbeam.app'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('refuses %s=%s and names the variable', (name, value) => {
  expect(() => readConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
