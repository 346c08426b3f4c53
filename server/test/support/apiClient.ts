import supertest from 'supertest';
import { assertMatchesContract } from './contract.js';
import { TEST_PASSWORD } from './records.js';

/** A supertest agent that checks every response against the OpenAPI description. */
export function createClient(serverUrl, accessToken?) {
  const client = supertest.agent(serverUrl).use(request => request.expect(assertMatchesContract));
  return accessToken ? client.auth(accessToken, { type: 'bearer' }) : client;
}

export function requestSignIn(serverUrl, email, password = TEST_PASSWORD) {
  return createClient(serverUrl).post('/auth/sign-in').send({ email, password });
}

export function getCodes(assets) {
  return assets.map(asset => asset.code);
}
