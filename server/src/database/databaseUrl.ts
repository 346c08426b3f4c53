import { ConfigurationError } from '../ConfigurationError.js';

export function readDatabaseUrl(env: NodeJS.ProcessEnv): string {
  const databaseUrl = env.DATABASE_URL ?? '';

  // The message omits the value, which may hold a password.
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new ConfigurationError(
      'DATABASE_URL must be set to a URL such as postgresql://user:password@localhost:5432/tagbeam',
    );
  }
  return databaseUrl;
}
