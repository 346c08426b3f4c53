import { useEffect, useMemo, useState } from 'react';
import { Animated } from 'react-native';

import { usePrefersReducedMotion } from './usePrefersReducedMotion';

interface Options {
  from: number;
  to: number;
  periodMs: number;
}

/** Moves between `from` and `to` without end. With Reduce Motion it rests halfway. */
export function useOscillation({
  from,
  to,
  periodMs,
}: Options): Animated.AnimatedInterpolation<number> {
  const prefersReducedMotion = usePrefersReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (prefersReducedMotion) {
      phase.setValue(0.25);
      return;
    }
    // One timing per period, not a sequence, so that the loop runs without JavaScript.
    const loop = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: periodMs,
        easing: time => time,
        useNativeDriver: true,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [periodMs, phase, prefersReducedMotion]);

  return useMemo(
    () => phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [from, to, from] }),
    [from, phase, to],
  );
}
