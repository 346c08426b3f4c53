import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';

/** Ends scrolling content, so that its last row can rise above the tab bar or the home bar. */
export function BottomSpacer(): ReactElement {
  const height = useBottomInset();

  return <View style={{ height }} />;
}
