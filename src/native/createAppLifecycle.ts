import { AppState } from 'react-native';
import type { AppLifecycle } from '../core/platform/AppLifecycle';

// iOS reports `inactive` under a system prompt. Android reports `background` there too.
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isForeground,
    onChange(listener) {
      let wasForeground = isForeground();
      const subscription = AppState.addEventListener('change', () => {
        if (isForeground() === wasForeground) return;
        wasForeground = isForeground();
        listener();
      });
      return () => subscription.remove();
    },
  };
}
