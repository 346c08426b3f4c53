export function disableUser(pool, userId) {
  return pool.query('UPDATE users SET active = false WHERE id = $1', [userId]);
}

/** Moves the expiry of the user's tokens to `age` ago, as in '15 days'. */
export function expireTokens(pool, userId, age = '1 second') {
  return pool.query(
    `UPDATE access_tokens SET expires_at = now() - $2::interval
     FROM sessions WHERE sessions.id = session_id AND user_id = $1`,
    [userId, age],
  );
}

export function backdateSignIn(pool, userId, age) {
  return pool.query('UPDATE sessions SET signed_in_at = now() - $2::interval WHERE user_id = $1', [
    userId,
    age,
  ]);
}
