import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { useOscillation } from '../../src/hooks/useOscillation';
import { flushUpdates } from '../support/clock';

jest.useFakeTimers();

it.each([
  ['keeps looping without', false, 0],
  ['stops with', true, 1],
])('%s Reduce Motion', async (_behaviour, isReduceMotionEnabled, expectedStopCount) => {
  const loop = { start: jest.fn(), stop: jest.fn(), reset: jest.fn() };
  jest.spyOn(Animated, 'loop').mockReturnValue(loop);
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduceMotionEnabled);

  renderHook(() => useOscillation({ from: 0, to: 1, periodMs: 1000 }));
  await flushUpdates();

  expect(loop.start).toHaveBeenCalledTimes(1);
  expect(loop.stop).toHaveBeenCalledTimes(expectedStopCount);
});
