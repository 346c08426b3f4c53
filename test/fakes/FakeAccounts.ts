import { ApiError } from '../../src/services/api/ApiError';
import type { Profile, SignInRequest, SignInResponse, TokenResponse } from '../../src/types/api';
import { PASSWORD } from './records';

const TOKEN_LIFETIME_MS = 3_600_000;

interface Token {
  profile: Profile;
  expiresAtMs: number;
  sessionId: number;
  /** The number of refreshes since the sign-in. */
  generation: number;
}

/** The fake API's users and tokens. Every user has the password `PASSWORD`. */
export class FakeAccounts {
  private readonly tokens = new Map<string, Token>();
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

    const token = this.issueToken({ profile, sessionId: this.issuedTokenCount, generation: 0 });
    return { ...token, profile: { ...profile } };
  }

  refreshToken(accessToken = ''): TokenResponse {
    const { profile, sessionId, generation } = this.findToken(accessToken);
    this.deleteTokens(token => token.sessionId === sessionId && token.generation < generation);
    return this.issueToken({ profile, sessionId, generation: generation + 1 });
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

  signOut(accessToken = '') {
    const sessionId = this.tokens.get(accessToken)?.sessionId;
    this.deleteTokens(token => token.sessionId === sessionId);
  }

  revokeAllTokens() {
    this.tokens.clear();
  }

  disableAllUsers() {
    this.profiles.forEach(profile => (profile.active = false));
  }

  private deleteTokens(predicate: (token: Token) => boolean) {
    for (const [accessToken, token] of this.tokens) {
      if (predicate(token)) {
        this.tokens.delete(accessToken);
      }
    }
  }

  private issueToken(token: Omit<Token, 'expiresAtMs'>): TokenResponse {
    this.issuedTokenCount += 1;
    const accessToken = `token-${this.issuedTokenCount}`;
    const expiresAtMs = Date.now() + TOKEN_LIFETIME_MS;

    this.tokens.set(accessToken, { ...token, expiresAtMs });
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
