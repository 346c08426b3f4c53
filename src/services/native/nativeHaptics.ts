import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../device/Haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const nativeHaptics: Haptics = {
  playFeedback: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
