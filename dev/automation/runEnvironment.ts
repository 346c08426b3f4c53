/** Returns an address that the global setup has published for this run. */
export function getRunUrl(name: 'E2E_DATABASE_URL' | 'E2E_API_URL' | 'E2E_PREVIEW_URL'): string {
  const url = process.env[name];
  if (!url) {
    throw new Error(`${name} is not set, because the global setup has not run`);
  }
  return url;
}
