import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { durationsMs } from '../theme/metrics';
import { usePrefersReducedMotion } from './usePrefersReducedMotion';

interface PresenceAnimation {
  /** Stays true until the exit animation has finished. */
  isMounted: boolean;
  opacity: Animated.Value;
  translateY: Animated.AnimatedInterpolation<number>;
}

/** Fades an element in and out while it moves by `offsetY`. With Reduce Motion it only fades. */
export function usePresenceAnimation(isVisible: boolean, offsetY: number): PresenceAnimation {
  const prefersReducedMotion = usePrefersReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isVisible);

  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isMounted) {
      return;
    }
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: isVisible ? durationsMs.enter : durationsMs.exit,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isVisible) {
        setIsMounted(false);
      }
    });
    return () => animation.stop();
  }, [isMounted, isVisible, progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [prefersReducedMotion ? 0 : offsetY, 0],
  });

  return { isMounted, opacity: progress, translateY };
}
