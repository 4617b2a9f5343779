import { useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';
import { useAppServices } from '../contexts';

/** Returns the wall-clock time, refreshed every `intervalMs` while the app is in the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const { isForeground } = useSnapshot(useAppServices().lifecycle.state);
  const [currentTime, setCurrentTime] = useState(() => Date.now());
  useEffect(() => {
    if (!isForeground) return;
    setCurrentTime(Date.now());
    const interval = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs, isForeground]);
  return currentTime;
}
