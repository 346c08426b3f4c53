import { expect, test as base } from '@playwright/test';

import type { ApiClient, RequestContext } from '../../../src/services/api/ApiClient';
import type { SignInRequest } from '../../../src/types/api';
import type { Backend, BackendFactory } from './Backend';
import { createFakeBackend } from './fakeBackend';
import { seedServerBackend } from './serverBackend';

export interface ContractOptions {
  implementation: 'fake' | 'server';
}

interface Fixtures {
  backend: Backend;
  api: ApiClient;
  /** A request context with no token. */
  anonymous: RequestContext;
  /** A request context of the organisation that holds `ASSETS`. */
  session: RequestContext;
  /** A request context of another organisation. */
  otherSession: RequestContext;
}

function createContext({ serverUrl }: Backend): RequestContext {
  return { serverUrl, signal: new AbortController().signal };
}

async function createSession(backend: Backend, credentials: SignInRequest) {
  const context = createContext(backend);
  const { accessToken } = await backend.api.signIn(context, credentials);
  return { ...context, accessToken };
}

export const test = base.extend<Fixtures, ContractOptions & { createBackend: BackendFactory }>({
  implementation: ['fake', { option: true, scope: 'worker' }],

  createBackend: [
    async ({ implementation }, provideFixture) => {
      await provideFixture(
        implementation === 'fake' ? createFakeBackend : await seedServerBackend(),
      );
    },
    { scope: 'worker' },
  ],

  backend: async ({ createBackend }, provideFixture) => provideFixture(await createBackend()),
  api: ({ backend }, provideFixture) => provideFixture(backend.api),
  anonymous: ({ backend }, provideFixture) => provideFixture(createContext(backend)),
  session: async ({ backend }, provideFixture) =>
    provideFixture(await createSession(backend, backend.credentials)),
  otherSession: async ({ backend }, provideFixture) =>
    provideFixture(await createSession(backend, backend.otherCredentials)),
});

export { expect };
