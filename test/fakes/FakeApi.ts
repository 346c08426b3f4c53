import type { ApiClient, RequestContext } from '../../src/services/api/ApiClient';
import { ApiError, type ApiErrorKind } from '../../src/services/api/ApiError';
import type { Asset, AssetListQuery, SearchQuery, SignInRequest } from '../../src/types/api';
import * as queries from './assetQueries';
import { FakeAccounts } from './FakeAccounts';
import { DEFAULT_ASSETS, OTHER_ORGANISATION_PROFILE, STAFF_PROFILE } from './records';

type Endpoint = keyof ApiClient;

export interface Fault {
  /** `Infinity` never answers. */
  delayMs?: number;
  /** For example `unauthorized` (401), `account_disabled` (403) or `server_error` (500). */
  error?: ApiErrorKind;
  retryAfterSeconds?: number;
}

/** An in-memory server. The suite in test/contract holds it to the real one's behaviour. */
export class FakeApi implements ApiClient {
  readonly requests: (RequestContext & { endpoint: Endpoint })[] = [];
  readonly accounts: FakeAccounts;
  assets: Asset[];
  private readonly faults = new Map<Endpoint, Fault>();

  constructor({
    assets = DEFAULT_ASSETS,
    profiles = [STAFF_PROFILE, OTHER_ORGANISATION_PROFILE],
  } = {}) {
    this.assets = assets;
    this.accounts = new FakeAccounts(profiles);
  }

  setFault(endpoint: Endpoint, fault: Fault) {
    this.faults.set(endpoint, fault);
  }

  clearFaults() {
    this.faults.clear();
  }

  getRequests(endpoint: Endpoint) {
    return this.requests.filter(request => request.endpoint === endpoint);
  }

  async getHealth(context: RequestContext) {
    await this.receiveRequest('getHealth', context);
    return { service: 'tagbeam', status: 'ok' } as const;
  }

  async signIn(context: RequestContext, credentials: SignInRequest) {
    await this.receiveRequest('signIn', context);
    return this.accounts.signIn(credentials);
  }

  async refreshToken(context: RequestContext) {
    await this.receiveRequest('refreshToken', context);
    return this.accounts.refreshToken(context.accessToken);
  }

  async signOut(context: RequestContext) {
    await this.receiveRequest('signOut', context);
    this.accounts.signOut(context.accessToken);
  }

  async getProfile(context: RequestContext) {
    await this.receiveRequest('getProfile', context);
    return this.accounts.authenticateToken(context.accessToken);
  }

  async getStats(context: RequestContext, today: string) {
    return queries.computeStats(await this.readAssets('getStats', context), today);
  }

  async getRecentAssets(context: RequestContext, count: number) {
    const assets = await this.readAssets('getRecentAssets', context);
    return { items: queries.findRecentAssets(assets, count) };
  }

  async searchAssets(context: RequestContext, query: SearchQuery) {
    return queries.searchAssets(await this.readAssets('searchAssets', context), query);
  }

  async lookUpAssets(context: RequestContext, value: string) {
    return queries.lookUpAssets(await this.readAssets('lookUpAssets', context), value);
  }

  async listAssets(context: RequestContext, query: AssetListQuery) {
    return queries.listAssets(await this.readAssets('listAssets', context), query);
  }

  async getAsset(context: RequestContext, assetId: string) {
    const assets = await this.readAssets('getAsset', context);
    const asset = assets.find(candidate => candidate.assetId === assetId);
    if (!asset) {
      throw new ApiError('not_found', `No asset has assetId ${assetId}`);
    }
    return asset;
  }

  /** The assets of the token's organisation. */
  private async readAssets(endpoint: Endpoint, context: RequestContext) {
    await this.receiveRequest(endpoint, context);
    const { orgId } = this.accounts.authenticateToken(context.accessToken);
    return this.assets.filter(asset => asset.orgId === orgId);
  }

  private async receiveRequest(endpoint: Endpoint, context: RequestContext) {
    this.requests.push({ endpoint, ...context });
    if (context.signal.aborted) {
      throw new ApiError('cancelled', 'signal is aborted');
    }

    const { delayMs, error, retryAfterSeconds } = this.faults.get(endpoint) ?? {};
    if (delayMs !== undefined) {
      await waitForDelay(delayMs, context.signal);
    }
    if (error !== undefined) {
      throw new ApiError(error, `${endpoint} failed with ${error}`, retryAfterSeconds);
    }
  }
}

function waitForDelay(delayMs: number, signal: AbortSignal) {
  return new Promise<void>((resolve, reject) => {
    if (delayMs !== Infinity) {
      setTimeout(resolve, delayMs);
    }
    signal.addEventListener('abort', () => reject(new ApiError('cancelled', 'signal is aborted')));
  });
}
