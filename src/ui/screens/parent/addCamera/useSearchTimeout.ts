import { useEffect, useState } from 'react';
import { useParentServices } from '../../../contexts';

const SEARCH_TIMEOUT_MS = 6_000;

/** Returns true once discovery has had time to find a Baby Device. From then on it requests rescans. */
export function useSearchTimeout(): boolean {
  const { discovery } = useParentServices();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const interval = setInterval(() => {
      setHasTimedOut(true);
      discovery.requestRescan();
    }, SEARCH_TIMEOUT_MS);
    return () => clearInterval(interval);
  }, [discovery]);
  return hasTimedOut;
}
