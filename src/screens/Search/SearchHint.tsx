import type { ReactElement } from 'react';

import { StateMessage } from '../../components/states/StateMessage';
import { MIN_TERM_LENGTH } from '../../domain/search';

interface Props {
  text: string;
}

export function SearchHint({ text }: Props): ReactElement {
  if (text === '') {
    return (
      <StateMessage
        icon="magnify"
        title="Find an asset"
        description="Type part of its code, name, serial number, brand or model."
      />
    );
  }

  return (
    <StateMessage
      icon="magnify"
      title="Keep typing"
      description={`Enter at least ${MIN_TERM_LENGTH} characters to search.`}
    />
  );
}
