import type { ReactElement } from 'react';

import type { AssetSelection } from '../../hooks/useAssetSelection';
import { HeaderButton } from '../header/HeaderButton';

interface Props {
  selection: AssetSelection;
  hasRows: boolean;
}

/** The header button that starts and stops selecting rows. */
export function SelectionButton({ selection, hasRows }: Props): ReactElement | null {
  if (selection.isSelecting) {
    return <HeaderButton icon="close" label="Stop selecting" onPress={selection.stopSelecting} />;
  }
  if (!hasRows) {
    return null;
  }

  return (
    <HeaderButton
      icon="checkbox-multiple-marked-outline"
      label="Select assets"
      onPress={selection.selectNone}
    />
  );
}
