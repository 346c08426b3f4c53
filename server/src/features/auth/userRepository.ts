import type { Database } from '../../database/database.js';
import { hashToken } from './tokens.js';

export interface UserCredentials {
  userId: string;
  passwordHash: string;
  isActive: boolean;
}

export interface TokenOwner {
  userId: string;
  orgId: string;
  isActive: boolean;
  isTokenExpired: boolean;
}

const FIND_BY_EMAIL_SQL = `
  SELECT id AS "userId", password_hash AS "passwordHash", active AS "isActive"
  FROM users
  WHERE email = $1`;

const FIND_BY_TOKEN_SQL = `
  SELECT
    users.id AS "userId",
    users.org_id AS "orgId",
    users.active AS "isActive",
    access_tokens.expires_at <= now() AS "isTokenExpired"
  FROM access_tokens
  JOIN sessions ON sessions.id = access_tokens.session_id
  JOIN users ON users.id = sessions.user_id
  WHERE access_tokens.token_hash = $1`;

interface UserRepository {
  findByEmail(email: string): Promise<UserCredentials | undefined>;
  findByToken(token: string): Promise<TokenOwner | undefined>;
}

export function createUserRepository(database: Database): UserRepository {
  return {
    async findByEmail(email) {
      const { rows } = await database.query<UserCredentials>({
        name: 'find-user-by-email',
        text: FIND_BY_EMAIL_SQL,
        values: [email],
      });
      return rows[0];
    },

    async findByToken(token) {
      const { rows } = await database.query<TokenOwner>({
        name: 'find-user-by-token',
        text: FIND_BY_TOKEN_SQL,
        values: [hashToken(token)],
      });
      return rows[0];
    },
  };
}
