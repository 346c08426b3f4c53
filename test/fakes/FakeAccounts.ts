import { ApiError } from '../../src/services/api/ApiError';
import type { Profile, SignInRequest, SignInResponse, TokenResponse } from '../../src/types/api';
import { PASSWORD } from './records';

const TOKEN_LIFETIME_MS = 3_600_000;

/** The fake API's users and tokens. Every user has the password `PASSWORD`. */
export class FakeAccounts {
  private readonly tokens = new Map<string, { profile: Profile; expiresAtMs: number }>();
  private readonly profiles: Profile[];
  private issuedTokenCount = 0;

  constructor(profiles: Profile[]) {
    this.profiles = profiles.map(profile => ({ ...profile }));
  }

  signIn({ email, password }: SignInRequest): SignInResponse {
    const profile = this.profiles.find(user => user.email === email.trim().toLowerCase());
    if (!profile || password !== PASSWORD) {
      throw new ApiError('unauthorized', `Invalid credentials for ${email}`);
    }
    assertActive(profile);
    return { ...this.issueToken(profile), profile: { ...profile } };
  }

  refreshToken(accessToken = ''): TokenResponse {
    return this.issueToken(this.findToken(accessToken).profile);
  }

  authenticateToken(accessToken = ''): Profile {
    const { profile, expiresAtMs } = this.findToken(accessToken);
    if (expiresAtMs <= Date.now()) {
      throw new ApiError('unauthorized', `${accessToken} has expired`);
    }
    return { ...profile };
  }

  /** The tokens can still be refreshed. */
  expireTokens() {
    this.tokens.forEach(token => (token.expiresAtMs = 0));
  }

  revokeToken(accessToken = '') {
    this.tokens.delete(accessToken);
  }

  revokeAllTokens() {
    this.tokens.clear();
  }

  disableAllUsers() {
    this.profiles.forEach(profile => (profile.active = false));
  }

  private issueToken(profile: Profile): TokenResponse {
    this.issuedTokenCount += 1;
    const accessToken = `token-${this.issuedTokenCount}`;
    const expiresAtMs = Date.now() + TOKEN_LIFETIME_MS;

    this.tokens.set(accessToken, { profile, expiresAtMs });
    return { accessToken, expiresAt: new Date(expiresAtMs).toISOString() };
  }

  private findToken(accessToken: string) {
    const token = this.tokens.get(accessToken);
    if (!token) {
      throw new ApiError('unauthorized', `${accessToken} is not a valid token`);
    }
    assertActive(token.profile);
    return token;
  }
}

function assertActive(profile: Profile) {
  if (!profile.active) {
    throw new ApiError('account_disabled', `${profile.email} is disabled`);
  }
}
