import type {
  Asset,
  AssetListQuery,
  AssetListResponse,
  HealthResponse,
  LookupResponse,
  Profile,
  RecentAssetsResponse,
  SearchQuery,
  SearchResponse,
  SignInRequest,
  SignInResponse,
  Stats,
  TokenResponse,
} from '../../types/api';

export interface RequestContext {
  serverUrl: string;
  accessToken?: string;
  signal: AbortSignal;
}

/**
 * One method per endpoint. Implementations hold no state and reject with `ApiError`; timeouts,
 * the offline rule and token refresh are applied by their callers.
 */
export interface ApiClient {
  getHealth: (context: RequestContext) => Promise<HealthResponse>;
  signIn: (context: RequestContext, credentials: SignInRequest) => Promise<SignInResponse>;
  refreshToken: (context: RequestContext) => Promise<TokenResponse>;
  signOut: (context: RequestContext) => Promise<void>;
  getProfile: (context: RequestContext) => Promise<Profile>;
  getStats: (context: RequestContext, today: string) => Promise<Stats>;
  getRecentAssets: (context: RequestContext, count: number) => Promise<RecentAssetsResponse>;
  searchAssets: (context: RequestContext, query: SearchQuery) => Promise<SearchResponse>;
  lookUpAssets: (context: RequestContext, value: string) => Promise<LookupResponse>;
  listAssets: (context: RequestContext, query: AssetListQuery) => Promise<AssetListResponse>;
  getAsset: (context: RequestContext, assetId: string) => Promise<Asset>;
}
