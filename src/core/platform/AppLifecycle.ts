import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** True while the app is visible. A system prompt makes it false on Android, which pauses the app, but not on iOS. */
  isForeground(): boolean;
  onChange(listener: () => void): Unsubscribe;
}
