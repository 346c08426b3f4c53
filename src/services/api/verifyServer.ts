import type { AppDependencies } from '../AppDependencies';
import { ApiError } from './ApiError';
import { sendRequest } from './sendRequest';

/** Rejects unless `serverUrl` is a Tagbeam server, so that no password goes to a mistyped host. */
export async function verifyServer(
  { apiClient, network }: AppDependencies,
  serverUrl: string,
  callerSignal: AbortSignal,
): Promise<void> {
  const health = await sendRequest(
    network,
    signal => apiClient.getHealth({ serverUrl, signal }),
    callerSignal,
  );

  if (health.service !== 'tagbeam') {
    throw new ApiError(
      'invalid_response',
      `${serverUrl}/health returned ${JSON.stringify(health)}`,
    );
  }
}
