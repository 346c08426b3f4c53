import { trigger } from 'react-native-haptic-feedback';

import { nativeHaptics } from '../../../src/services/native/nativeHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)('plays %s feedback as %s', (feedback, expectedType) => {
  nativeHaptics.playFeedback(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
