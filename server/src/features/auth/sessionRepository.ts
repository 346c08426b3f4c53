import type { Database } from '../../database/database.js';
import type { TokenResponse } from './schemas.js';
import { generateToken, hashToken } from './tokens.js';
import type { UserCredentials } from './userRepository.js';

const NEW_EXPIRY_SQL = `now() + interval '1 hour'`;

const IS_REFRESHABLE_SQL = `(
  access_tokens.expires_at > now() - interval '14 days'
  AND sessions.signed_in_at > now() - interval '90 days'
)`;

// Comparing the hash again stops a sign-in that a password reset has overtaken.
const CREATE_SESSION_SQL = `
  WITH signed_in_user AS (
    UPDATE users SET last_sign_in_at = now()
    WHERE id = $2 AND password_hash = $3
    RETURNING id
  ), new_session AS (
    INSERT INTO sessions (user_id) SELECT id FROM signed_in_user RETURNING id
  )
  INSERT INTO access_tokens (token_hash, session_id, expires_at)
  SELECT $1, id, ${NEW_EXPIRY_SQL} FROM new_session
  RETURNING expires_at`;

// Only tokens older than the presented one are deleted. A client that lost the response can
// therefore repeat the request, and concurrent refreshes all get a valid token.
// The lock makes a concurrent sign-out either delete the new token or leave no row to refresh.
const REFRESH_SESSION_SQL = `
  WITH presented AS (
    SELECT session_id, generation
    FROM access_tokens
    JOIN sessions ON sessions.id = session_id
    WHERE token_hash = $2 AND ${IS_REFRESHABLE_SQL}
    FOR UPDATE OF sessions
  ), superseded AS (
    DELETE FROM access_tokens AS token USING presented
    WHERE token.session_id = presented.session_id AND token.generation < presented.generation
  )
  INSERT INTO access_tokens (token_hash, session_id, generation, expires_at)
  SELECT $1, session_id, generation + 1, ${NEW_EXPIRY_SQL} FROM presented
  RETURNING expires_at`;

const DELETE_SESSION_SQL = `
  DELETE FROM sessions
  WHERE id = (SELECT session_id FROM access_tokens WHERE token_hash = $1)`;

const DELETE_EXPIRED_SESSIONS_SQL = `
  DELETE FROM sessions
  WHERE NOT EXISTS (
    SELECT FROM access_tokens
    WHERE session_id = sessions.id AND (expires_at > now() OR ${IS_REFRESHABLE_SQL})
  )`;

interface SessionRepository {
  /** Returns null if the user's password hash has changed. */
  createSession(user: UserCredentials): Promise<TokenResponse | null>;
  /** Returns null if `token` is unknown, superseded or past its refresh window. */
  refreshSession(token: string): Promise<TokenResponse | null>;
  deleteSession(token: string): Promise<void>;
  deleteExpiredSessions(): Promise<void>;
}

export function createSessionRepository(database: Database): SessionRepository {
  /** Runs `sql` with the hash of a new token as $1, followed by `values`. */
  async function issueToken(sql: string, values: unknown[]): Promise<TokenResponse | null> {
    const accessToken = generateToken();
    const { rows } = await database.query<{ expires_at: Date }>({
      text: sql,
      values: [hashToken(accessToken), ...values],
    });

    return rows[0] ? { accessToken, expiresAt: rows[0].expires_at.toISOString() } : null;
  }

  return {
    createSession: user => issueToken(CREATE_SESSION_SQL, [user.userId, user.passwordHash]),

    refreshSession: token => issueToken(REFRESH_SESSION_SQL, [hashToken(token)]),

    async deleteSession(token) {
      await database.query({ text: DELETE_SESSION_SQL, values: [hashToken(token)] });
    },

    async deleteExpiredSessions() {
      await database.query({ text: DELETE_EXPIRED_SESSIONS_SQL });
    },
  };
}
