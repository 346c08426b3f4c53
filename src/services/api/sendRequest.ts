import type { Network } from '../device/Network';
import { ApiError, isApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

/** Applies the rules that hold for every request: none is sent offline, and none outlasts 10 s. */
export async function sendRequest<Result>(
  network: Network,
  request: (signal: AbortSignal) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  if (!(await network.isConnected())) {
    throw new ApiError('offline', 'The request was not sent: no network interface is connected');
  }
  if (callerSignal?.aborted) {
    throw new ApiError('cancelled', 'The request was not sent: callerSignal is aborted');
  }

  const controller = new AbortController();
  callerSignal?.addEventListener('abort', () => controller.abort());

  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
    controller.abort();
  }, REQUEST_TIMEOUT_MS);

  try {
    return await request(controller.signal);
  } catch (error) {
    if (hasTimedOut) {
      throw new ApiError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`);
    }
    if (isApiError(error, 'server_error') || isApiError(error, 'invalid_response')) {
      console.error(error);
    }
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
