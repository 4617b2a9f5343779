import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';

const HIDE_DELAY_MS = 5_000;

interface ControlsVisibility {
  isVisible: boolean;
  toggleControls: () => void;
  /** Shows the controls with no timeout, for a screen reader. */
  pinControls: () => void;
  /** For an ancestor of the controls, so that they never hide under a finger. */
  touchHandlers: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;
}

/** Hides the controls 5 s after the last touch, unless `mustStayVisible`. */
export function useControlsVisibility(mustStayVisible: boolean): ControlsVisibility {
  const [mode, setMode] = useState<'timed' | 'hidden' | 'pinned'>('timed');
  const [isTouching, setTouching] = useState(false);

  useEffect(() => {
    if (mode !== 'timed' || isTouching || mustStayVisible) return;
    const timeout = setTimeout(() => setMode('hidden'), HIDE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [mode, isTouching, mustStayVisible]);

  return {
    isVisible: mustStayVisible || mode !== 'hidden',
    toggleControls: () => setMode(mode === 'hidden' ? 'timed' : 'hidden'),
    pinControls: () => setMode('pinned'),
    touchHandlers: {
      onTouchStart: () => setTouching(true),
      onTouchEnd: () => setTouching(false),
      onTouchCancel: () => setTouching(false),
    },
  };
}
