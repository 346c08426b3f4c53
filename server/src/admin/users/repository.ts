import type pg from 'pg';
import type { UserRole } from '../../domain/fields.js';
import { CommandError } from '../cli/CommandError.js';

export interface NewUser {
  email: string;
  name: string;
  role: UserRole;
  department?: string;
}

/** An undefined property keeps its value, and an empty `department` removes the department. */
export interface UserUpdate {
  name?: string;
  role?: UserRole;
  department?: string;
  active?: boolean;
  passwordHash?: string;
}

interface UserSummary {
  email: string;
  name: string;
  role: UserRole;
  department: string | null;
  active: boolean;
  lastSignInAt: Date | null;
}

export async function getUser(
  client: pg.Client,
  email: string,
): Promise<{ id: string; active: boolean }> {
  const { rows } = await client.query<{ id: string; active: boolean }>(
    'SELECT id, active FROM users WHERE email = $1',
    [email],
  );

  const [user] = rows;
  if (!user) {
    throw new CommandError(`No account has the email "${email}". "user list" shows all emails.`);
  }
  return user;
}

export async function createUser(
  client: pg.Client,
  orgId: string,
  { email, name, role, department }: NewUser,
  passwordHash: string,
): Promise<void> {
  const { rowCount } = await client.query(
    `INSERT INTO users (org_id, email, display_name, role, department, password_hash)
     VALUES ($1, $2, $3, $4, nullif($5, ''), $6)
     ON CONFLICT (email) DO NOTHING`,
    [orgId, email, name, role, department, passwordHash],
  );

  if (rowCount === 0) {
    throw new CommandError(`An account with the email "${email}" already exists.`);
  }
}

export async function updateUser(
  client: pg.Client,
  userId: string,
  { name, role, department, active, passwordHash }: UserUpdate,
): Promise<void> {
  await client.query(
    `UPDATE users
     SET display_name = coalesce($2, display_name),
       role = coalesce($3, role),
       department = nullif(coalesce($4, department), ''),
       active = coalesce($5, active),
       password_hash = coalesce($6, password_hash)
     WHERE id = $1`,
    [userId, name, role, department, active, passwordHash],
  );
}

/** Returns the number of deleted sessions. */
export async function deleteSessions(client: pg.Client, userId: string): Promise<number> {
  const { rowCount } = await client.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
  return rowCount ?? 0;
}

export async function listUsers(client: pg.Client, orgId: string): Promise<UserSummary[]> {
  const { rows } = await client.query<UserSummary>(
    `SELECT email, display_name AS name, role, department, active,
       last_sign_in_at AS "lastSignInAt"
     FROM users
     WHERE org_id = $1
     ORDER BY email`,
    [orgId],
  );
  return rows;
}
