import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/ApiError.js';
import { createProfileRepository } from '../profile/repository.js';
import { createPasswordVerifier } from './passwordVerifier.js';
import type { SignInRequest, SignInResponse, TokenResponse } from './schemas.js';
import { createSessionRepository } from './sessionRepository.js';
import { createSignInLimiter } from './signInLimiter.js';
import { createUserRepository, type TokenOwner } from './userRepository.js';

export interface AuthService {
  signIn(credentials: SignInRequest, clientAddress: string): Promise<SignInResponse>;
  authenticateToken(token: string): Promise<TokenOwner>;
  refreshToken(token: string): Promise<TokenResponse>;
  signOut(token: string): Promise<void>;
}

function assertActive(user: { isActive: boolean }): void {
  if (!user.isActive) {
    throw new ApiError('account_disabled', 'Account disabled.');
  }
}

export function createAuthService(database: Database): AuthService {
  const userRepository = createUserRepository(database);
  const sessionRepository = createSessionRepository(database);
  const profileRepository = createProfileRepository(database);
  const signInLimiter = createSignInLimiter(database);
  const verifyPassword = createPasswordVerifier();

  async function getActiveTokenOwner(token: string): Promise<TokenOwner> {
    const owner = await userRepository.findByToken(token);
    if (!owner) {
      throw new ApiError('invalid_token', 'The token is unknown or revoked.');
    }
    assertActive(owner);
    return owner;
  }

  return {
    async signIn({ email, password }, clientAddress) {
      // Counted before the check, so that parallel guesses cannot exceed the limit.
      await signInLimiter.consumeAttempt(email, clientAddress);

      const user = await userRepository.findByEmail(email);
      const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
      if (!user || !isPasswordCorrect) {
        throw new ApiError('invalid_credentials', 'Email or password incorrect');
      }
      await signInLimiter.resetAttempts(email, clientAddress);
      assertActive(user);

      const token = await sessionRepository.createSession(user);
      if (!token) {
        throw new ApiError('invalid_credentials', 'The password was reset during sign-in.');
      }
      return { ...token, profile: await profileRepository.getProfile(user.userId) };
    },

    async authenticateToken(token) {
      const owner = await getActiveTokenOwner(token);
      if (owner.isTokenExpired) {
        throw new ApiError('invalid_token', 'The token has expired.');
      }
      return owner;
    },

    async refreshToken(token) {
      await getActiveTokenOwner(token);

      const newToken = await sessionRepository.refreshSession(token);
      if (!newToken) {
        throw new ApiError('invalid_token', 'The session has ended.');
      }
      return newToken;
    },

    signOut: token => sessionRepository.deleteSession(token),
  };
}
