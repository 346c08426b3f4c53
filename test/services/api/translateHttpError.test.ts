import { AxiosError, CanceledError } from 'axios';

import { translateHttpError } from '../../../src/services/api/translateHttpError';

function buildResponseError(status: number, data: unknown, headers = {}) {
  return Object.assign(new AxiosError(), { response: { status, data, headers } });
}

it.each([
  [400, { code: 'invalid_request' }, 'invalid_request'],
  [401, { code: 'invalid_token' }, 'unauthorized'],
  [403, { code: 'account_disabled' }, 'account_disabled'],
  [403, '<html>Blocked by the proxy</html>', 'server_error'],
  [404, { code: 'not_found' }, 'not_found'],
  [500, { code: 'internal_error' }, 'server_error'],
  [502, null, 'server_error'],
])('translates %i with the body %j to %s', (status, body, kind) => {
  expect(translateHttpError(buildResponseError(status, body))).toMatchObject({ kind });
});

it('reads Retry-After from a 429', () => {
  const error = buildResponseError(429, { code: 'rate_limited' }, { 'retry-after': '90' });

  expect(translateHttpError(error)).toMatchObject({ kind: 'rate_limited', retryAfterSeconds: 90 });
});

it('translates a request without a response to unreachable', () => {
  expect(translateHttpError(new AxiosError('Network Error'))).toMatchObject({
    kind: 'unreachable',
  });
});

it('translates an aborted request to cancelled', () => {
  expect(translateHttpError(new CanceledError())).toMatchObject({ kind: 'cancelled' });
});
