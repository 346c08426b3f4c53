import type { components, operations } from './api.generated';

type Schemas = components['schemas'];
type QueryOf<Operation extends keyof operations> = NonNullable<
  operations[Operation]['parameters']['query']
>;

export type Asset = Schemas['Asset'];
export type AssetListResponse = Schemas['AssetListResponse'];
export type AssetStatus = Schemas['AssetStatus'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type HealthResponse = Schemas['HealthResponse'];
export type LookupResponse = Schemas['LookupResponse'];
export type MatchedField = Schemas['MatchedField'];
export type Profile = Schemas['Profile'];
export type RecentAssetsResponse = Schemas['RecentAssetsResponse'];
export type SearchField = Schemas['SearchField'];
export type SearchItem = Schemas['SearchItem'];
export type SearchResponse = Schemas['SearchResponse'];
export type SignInRequest = Schemas['SignInRequest'];
export type SignInResponse = Schemas['SignInResponse'];
export type Stats = Schemas['Stats'];
export type TokenResponse = Schemas['TokenResponse'];

export type AssetListQuery = QueryOf<'listAssets'>;
export type SearchQuery = Required<Omit<QueryOf<'findAssets'>, 'recent'>>;
