import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { describeOutcome, OutcomeContent } from './OutcomeContent';
import type { ScanLookup } from './useScanLookup';

interface Props {
  lookup: ScanLookup;
}

export function OutcomeSheet({ lookup }: Props): ReactElement | null {
  const isFocused = useIsFocused();

  // The last outcome stays rendered while the sheet closes.
  const [lastOutcome, setLastOutcome] = useState(lookup.outcome);
  if (lookup.outcome !== null && lookup.outcome !== lastOutcome) {
    setLastOutcome(lookup.outcome);
  }

  if (lastOutcome === null) {
    return null;
  }

  return (
    <Sheet
      title={describeOutcome(lastOutcome).title}
      isVisible={isFocused && lookup.outcome !== null}
      onRequestClose={lookup.dismissOutcome}
    >
      <OutcomeContent outcome={lastOutcome} lookup={lookup} />
      <Button
        variant="secondary"
        icon="line-scan"
        label="Scan again"
        onPress={lookup.dismissOutcome}
      />
    </Sheet>
  );
}
