import type { ReactElement } from 'react';

import { Notice } from '../ui/Notice';
import { describeRequestError } from './describeRequestError';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** Reports a failed request beside the content that an earlier one loaded. */
export function ErrorNotice({ error, onRetry }: Props): ReactElement {
  const { title } = describeRequestError(error);

  return <Notice kind="error" message={title} action={{ label: 'Retry', onPress: onRetry }} />;
}
