import type { TokenResponse } from '../../types/api';
import type { ApiClient, RequestContext } from '../api/ApiClient';
import { ApiError, isApiError } from '../api/ApiError';
import { sendRequest } from '../api/sendRequest';
import type { AppDependencies } from '../AppDependencies';
import { saveToken } from './tokenRepository';

export type SessionEndReason = 'signedOut' | 'expired' | 'disabled';

type EndListener = (reason: SessionEndReason) => void;
type ApiCall<Result> = (api: ApiClient, context: RequestContext) => Promise<Result>;

/** The token lifecycle of one sign-in. A session that has ended never becomes active again. */
export class Session {
  private readonly endListeners = new Set<EndListener>();
  private pendingRefresh: Promise<void> | null = null;
  private hasEnded = false;

  constructor(
    private readonly dependencies: AppDependencies,
    private readonly serverUrl: string,
    private token: TokenResponse,
  ) {}

  /** Sends an authenticated request. After a 401 it refreshes the token and retries once. */
  async callApi<Result>(call: ApiCall<Result>, signal?: AbortSignal): Promise<Result> {
    if (Date.parse(this.token.expiresAt) <= Date.now()) {
      await this.refreshToken();
    }

    const sentToken = this.token;
    try {
      return await this.sendWithToken(call, signal);
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) {
        throw error;
      }
    }

    // A concurrent request may already have replaced the rejected token.
    if (this.token === sentToken) {
      await this.refreshToken();
    }
    return this.sendWithToken(call, signal);
  }

  /** Ends the session on the device at once, then revokes the token if the server answers. */
  async signOut(): Promise<void> {
    const { apiClient, network } = this.dependencies;
    this.endSession('signedOut');

    try {
      await sendRequest(network, signal => apiClient.signOut(this.createContext(signal)));
    } catch (error) {
      if (!isApiError(error, 'offline')) {
        console.error('Failed to revoke the token on the server', error);
      }
    }
  }

  /** Returns a function that removes the listener. */
  addEndListener(listener: EndListener): () => void {
    this.endListeners.add(listener);
    return () => this.endListeners.delete(listener);
  }

  /** Concurrent callers share one refresh request. */
  private refreshToken(): Promise<void> {
    this.pendingRefresh ??= this.requestNewToken().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async requestNewToken(): Promise<void> {
    try {
      this.token = await this.sendWithToken((api, context) => api.refreshToken(context));
    } catch (error) {
      if (isApiError(error, 'unauthorized')) {
        this.endSession('expired');
      }
      throw error;
    }
    await saveToken(this.dependencies, this.serverUrl, this.token);
  }

  private async sendWithToken<Result>(
    call: ApiCall<Result>,
    callerSignal?: AbortSignal,
  ): Promise<Result> {
    const { apiClient, network } = this.dependencies;
    const request = (signal: AbortSignal): Promise<Result> =>
      call(apiClient, this.createContext(signal));

    this.assertActive();
    try {
      const result = await sendRequest(network, request, callerSignal);
      // Discards a response that arrives after sign-out.
      this.assertActive();
      return result;
    } catch (error) {
      if (isApiError(error, 'account_disabled')) {
        this.endSession('disabled');
      }
      throw error;
    }
  }

  private createContext(signal: AbortSignal): RequestContext {
    return { serverUrl: this.serverUrl, accessToken: this.token.accessToken, signal };
  }

  private assertActive(): void {
    if (this.hasEnded) {
      throw new ApiError('cancelled', 'The session has ended');
    }
  }

  private endSession(reason: SessionEndReason): void {
    if (this.hasEnded) {
      return;
    }
    this.hasEnded = true;
    this.endListeners.forEach(listener => listener(reason));

    const { secureStorage, temporaryFiles } = this.dependencies;
    Promise.all([secureStorage.removeValue(), temporaryFiles.removeAllFiles()]).catch(
      (error: unknown) => console.error('Failed to remove the token or the label files', error),
    );
  }
}
