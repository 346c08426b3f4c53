import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';

/** True when the OS text size calls for one column in place of two. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
