import { useEffect, useEffectEvent } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { durationsMs } from '../../../theme/metrics';

const HOLD_DURATION_MS = 2_000;
// The progress is information. Reduce Motion would otherwise show a full ring from the first touch.
const HOLD_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Calls `onComplete` once `isHolding` has been true for 2 s, and returns the progress from 0 to 1. */
export function useHoldProgress(isHolding: boolean, onComplete: () => void): SharedValue<number> {
  const progress = useSharedValue(0);
  const handleComplete = useEffectEvent(onComplete);
  useEffect(() => {
    if (!isHolding) return;
    const timeout = setTimeout(() => handleComplete(), HOLD_DURATION_MS);
    progress.set(withTiming(1, HOLD_TIMING));
    return () => {
      clearTimeout(timeout);
      progress.set(withTiming(0, { duration: durationsMs.fast }));
    };
  }, [isHolding, progress]);
  return progress;
}
