import { useEffect, useState } from 'react';
import { useParentServices } from '../../../contexts';
import { useProxySelector } from '../../../hooks/useProxySelector';

/** Ends early in the screen's transition. */
const MAX_DEFERRAL_MS = 100;

/**
 * Returns true from the first render until the camera has answered the offer, for at most `MAX_DEFERRAL_MS`.
 * Single View's first render would otherwise block the thread that runs the handshake.
 */
export function useIsRenderDeferred(cameraId: string): boolean {
  const { monitoring } = useParentServices();
  const isNegotiating = useProxySelector(monitoring.state, () => {
    const monitor = monitoring.findMonitor(cameraId)?.state;
    return monitor?.link.status === 'connecting' && monitor.video.track === null;
  });
  const [isDeferred, setIsDeferred] = useState(isNegotiating);
  if (isDeferred && !isNegotiating) setIsDeferred(false);
  useEffect(() => {
    if (!isDeferred) return;
    const timeout = setTimeout(() => setIsDeferred(false), MAX_DEFERRAL_MS);
    return () => clearTimeout(timeout);
  }, [isDeferred]);
  return isDeferred;
}
