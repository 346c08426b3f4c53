import type { ApiClient } from '../../../src/services/api/ApiClient';
import type { SignInRequest } from '../../../src/types/api';

/** An implementation of the API that holds `ASSETS`, with the controls that the tests need. */
export interface Backend {
  api: ApiClient;
  serverUrl: string;
  credentials: SignInRequest;
  /** A member of another organisation, which has no assets. */
  otherCredentials: SignInRequest;
  disableAccount: () => Promise<void>;
  expireTokens: () => Promise<void>;
}

/** Returns a backend whose account is active. */
export type BackendFactory = () => Promise<Backend>;
