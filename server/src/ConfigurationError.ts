/** A problem that the operator can fix. Its one-line message says how, so it needs no stack. */
export class ConfigurationError extends Error {
  override name = 'ConfigurationError';
}
