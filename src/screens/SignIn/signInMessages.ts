import { describeRequestError } from '../../components/states/describeRequestError';
import { ApiError, isApiError } from '../../services/api/ApiError';
import type { SessionEndReason } from '../../services/auth/Session';
import { formatCount } from '../../utils/formatNumber';

const ACCOUNT_DISABLED_MESSAGE = 'Account disabled.';

export interface FormMessage {
  kind: 'info' | 'error';
  text: string;
}

export function describeSessionEnd(reason: SessionEndReason | undefined): FormMessage | null {
  switch (reason) {
    case 'disabled':
      return { kind: 'error', text: ACCOUNT_DISABLED_MESSAGE };
    case 'expired':
      return { kind: 'info', text: 'You have been signed out. Sign in again to carry on.' };
    default:
      return null;
  }
}

export function describeSignInError(error: unknown): string {
  // The server answers 400 to an email or password that is too long to be anyone's.
  if (isApiError(error, 'unauthorized') || isApiError(error, 'invalid_request')) {
    return 'Email or password incorrect';
  }
  if (isApiError(error, 'account_disabled')) {
    return ACCOUNT_DISABLED_MESSAGE;
  }
  if (error instanceof ApiError && error.kind === 'rate_limited') {
    return `Too many attempts. Try again ${formatRetryTime(error.retryAfterSeconds)}.`;
  }
  return describeRequestError(error).title;
}

function formatRetryTime(seconds: number | undefined): string {
  if (seconds === undefined) {
    return 'later';
  }
  return seconds < 60
    ? `in ${formatCount(seconds, 'second')}`
    : `in ${formatCount(Math.ceil(seconds / 60), 'minute')}`;
}
