import { useEffect, useState } from 'react';

const HIDE_DELAY_MS = 5_000;

interface ControlsVisibility {
  isVisible: boolean;
  toggleControls: () => void;
  /** Shows the controls with no timeout, for a screen reader. */
  pinControls: () => void;
  /** A responder capture handler that restarts the timeout and leaves the touch to its target. */
  observeTouch: () => false;
}

/** Hides the controls 5 s after the last touch, unless `mustStayVisible`. */
export function useControlsVisibility(mustStayVisible: boolean): ControlsVisibility {
  const [mode, setMode] = useState<'timed' | 'hidden' | 'pinned'>('timed');
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    if (mode !== 'timed' || mustStayVisible) return;
    const timeout = setTimeout(() => setMode('hidden'), HIDE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [mode, touchCount, mustStayVisible]);

  return {
    isVisible: mustStayVisible || mode !== 'hidden',
    toggleControls: () => setMode(mode === 'hidden' ? 'timed' : 'hidden'),
    pinControls: () => setMode('pinned'),
    observeTouch: () => {
      setTouchCount(touchCount + 1);
      return false;
    },
  };
}
