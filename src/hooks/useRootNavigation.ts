import { type NavigationProp, useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '../types/navigation';

type RootNavigation = Pick<NavigationProp<RootStackParamList>, 'navigate'>;

/** Also valid inside a tab, because `navigate` bubbles up to the root stack. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
