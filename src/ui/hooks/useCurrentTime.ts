import { useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';
import { useAppServices } from '../contexts';

/** Returns the wall-clock time, refreshed every `intervalMs` while the app is in the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const { isForeground } = useSnapshot(useAppServices().lifecycle.state);
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    if (!isForeground) return;
    setNowMs(Date.now());
    const interval = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs, isForeground]);
  return nowMs;
}
