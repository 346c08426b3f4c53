import { OFFLINE_MESSAGE } from '../../constants/messages';
import { ApiError, type ApiErrorKind } from '../../services/api/ApiError';
import type { IconName } from '../../types/icon';

interface ErrorDescription {
  icon: IconName;
  title: string;
  description: string;
}

const GENERIC_DESCRIPTION: ErrorDescription = {
  icon: 'alert-circle-outline',
  title: 'Something went wrong',
  description: 'Try again. If it keeps happening, tell your administrator.',
};

const DESCRIPTIONS: Partial<Record<ApiErrorKind, ErrorDescription>> = {
  offline: {
    icon: 'wifi-off',
    title: OFFLINE_MESSAGE,
    description: 'Connect to Wi-Fi or mobile data, then try again.',
  },
  timeout: {
    icon: 'timer-sand',
    title: 'Service is slow, try again',
    description: 'The server took too long to answer.',
  },
  unreachable: {
    icon: 'server-network-off',
    title: 'Cannot reach the server',
    description: 'Check your connection, and your VPN if your organisation uses one.',
  },
};

export function describeRequestError(error: unknown): ErrorDescription {
  const description = error instanceof ApiError ? DESCRIPTIONS[error.kind] : undefined;
  return description ?? GENERIC_DESCRIPTION;
}
