export async function findUser(pool, email) {
  const { rows } = await pool.query('SELECT * FROM users WHERE email = $1', [email]);
  return rows[0];
}

export function findPrintedPassword(stdout) {
  return /^Password \(shown only once\): (.+)$/m.exec(stdout)?.[1];
}
