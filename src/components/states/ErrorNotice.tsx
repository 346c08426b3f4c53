import type { ReactElement } from 'react';

import { Notice } from '../ui/Notice';
import { describeRequestError } from './describeRequestError';

interface Props {
  error: unknown;
  /** Says what the failure means for the content on screen. */
  detail: string;
  onRetry: () => void;
}

/** Reports a failed request beside the content that an earlier one loaded. */
export function ErrorNotice({ error, detail, onRetry }: Props): ReactElement {
  const { title } = describeRequestError(error);

  return (
    <Notice
      kind="error"
      message={title}
      detail={detail}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
