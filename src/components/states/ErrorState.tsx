import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { describeRequestError } from './describeRequestError';
import { StateMessage } from './StateMessage';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: Props): ReactElement {
  return (
    <StateMessage {...describeRequestError(error)}>
      <Button icon="refresh" label="Retry" onPress={onRetry} />
    </StateMessage>
  );
}
