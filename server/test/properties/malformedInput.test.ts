import { once } from 'node:events';
import http from 'node:http';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeCursor } from '../../src/features/assets/list/cursor.js';
import { setUpTestApi } from '../support/testApi.js';

fc.configureGlobal({ seed: 1, numRuns: 60 });

const api = await setUpTestApi();
const tenant = await api.createTenant();
await tenant.insertAssets({ code: 'A-1', warranty_end: '2027-01-19' });

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom('\0', '\ud800', '\x1d', '%', '\\', "'", '{', '0', 'a', ' ') }),
  fc.constantFrom('0000-01-01', '9999-12-31', '2027-02-29', '1e400', '-1', 'https://a/%00/%ff'),
  fc.integer({ min: 200, max: 9000 }).map(length => '9'.repeat(length)),
);

function encodeBytes(bytes) {
  return Buffer.from(bytes).toString('hex').replace(/../g, '%$&');
}

const urlPartArbitrary = fc.oneof(
  { weight: 4, arbitrary: textArbitrary.map(text => encodeURIComponent(text.toWellFormed())) },
  { weight: 1, arbitrary: fc.uint8Array().map(encodeBytes) },
  { weight: 1, arbitrary: fc.constantFrom('%', '%zz', '%ED%A0%80', '..', 'x'.repeat(17_000)) },
);

/** Uses node:http, because supertest would repair a malformed URL. */
async function expectNoServerError({ body = undefined, headers = {}, ...options }) {
  const request = http.request(api.url, {
    ...options,
    agent: false,
    headers: {
      authorization: `Bearer ${tenant.accessToken}`,
      'content-type': 'application/json',
      ...headers,
    },
  });

  const [response] = await once(request.end(body), 'response');
  await once(response.resume(), 'close');

  expect(response.statusCode).toBeLessThan(500);
}

function checkRequests(arbitrary, buildRequest) {
  return fc.assert(fc.asyncProperty(arbitrary, value => expectNoServerError(buildRequest(value))));
}

it.each([
  ['q', '/assets?match=prefix'],
  ['q', '/assets?match=contains'],
  ['field', '/assets?q=abc'],
  ['limit', '/assets?q=abc'],
  ['recent', '/assets?'],
  ['value', '/assets/lookup?'],
  ['status', '/assets/list?'],
  ['location', '/assets/list?'],
  ['warrantyEndFrom', '/assets/list?'],
  ['cursor', '/assets/list?'],
  ['today', '/stats?'],
])('returns no 5xx for any single or repeated %s on %s', async (name, basePath) => {
  await checkRequests(fc.array(urlPartArbitrary, { minLength: 1, maxLength: 2 }), values => ({
    path: basePath + values.map(value => `&${name}=${value}`).join(''),
  }));
});

it.each(['/', '/assets/', '/auth/', '/.well-known/'])(
  'returns no 5xx for any path under %s',
  async prefix => {
    await checkRequests(urlPartArbitrary, segment => ({ path: prefix + segment }));
  },
);

it.each(['status=in_use', 'warrantyEndFrom=2027-01-09'])(
  'returns no 5xx for any cursor content with %s',
  async filter => {
    const cursorArbitrary = fc.record({
      code: textArbitrary,
      name: textArbitrary,
      warrantyEnd: fc.constantFrom(null, '2027-01-19', '0000-01-01', 'infinity'),
    });

    await checkRequests(cursorArbitrary, cursor => ({
      path: `/assets/list?${filter}&cursor=${encodeCursor(cursor)}`,
    }));
  },
);

it.each([
  ['authorization', '/auth/refresh'],
  ['content-type', '/auth/sign-in'],
  ['content-encoding', '/auth/sign-in'],
  ['x-forwarded-for', '/auth/sign-in'],
  ['host', '/auth/sign-in'],
])('returns no 5xx for any %s header on %s', async (name, path) => {
  const headerArbitrary = fc.oneof(
    fc.stringMatching(/^(Bearer |application\/json;)?[ -~\x80-\xff]*$/),
    fc.constantFrom(
      'gzip',
      'br',
      'application/json; charset=utf-16',
      'application/json; charset=x',
    ),
  );

  await checkRequests(headerArbitrary, value => ({
    method: 'POST',
    path,
    headers: { [name]: value },
    body: '{}',
  }));
});

it('returns no 5xx for any sign-in body', async () => {
  const bodyArbitrary = fc.oneof(
    fc.record({ email: textArbitrary, password: textArbitrary }).map(body => JSON.stringify(body)),
    fc.json(),
    fc.uint8Array(),
  );

  await checkRequests(bodyArbitrary, body => ({ method: 'POST', path: '/auth/sign-in', body }));
});
