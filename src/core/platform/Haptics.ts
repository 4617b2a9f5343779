export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
  /** Vibrates once for about a second, also in the background. */
  vibrate(): void;
}
