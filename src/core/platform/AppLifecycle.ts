import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** True while the app is visible, also under a system prompt. */
  isForeground(): boolean;
  onChange(listener: () => void): Unsubscribe;
}
