import { FakeApi } from '../../fakes/FakeApi';
import {
  OTHER_ORGANISATION_PROFILE,
  PASSWORD,
  SERVER_URL,
  STAFF_PROFILE,
} from '../../fakes/records';
import { ASSETS } from './assets';
import type { Backend } from './Backend';

export async function createFakeBackend(): Promise<Backend> {
  const api = new FakeApi({ assets: ASSETS });

  return {
    api,
    serverUrl: SERVER_URL,
    credentials: { email: STAFF_PROFILE.email, password: PASSWORD },
    otherCredentials: { email: OTHER_ORGANISATION_PROFILE.email, password: PASSWORD },
    disableAccount: async () => api.accounts.disableAllUsers(),
    expireTokens: async () => api.accounts.expireTokens(),
  };
}
