import type { HapticFeedback, Haptics } from '../../../src/core/platform/Haptics';
import type { FakeProcess } from '../FakeProcess';

export class FakeHaptics implements Haptics {
  readonly playedFeedback: HapticFeedback[] = [];
  vibrationCount = 0;

  constructor(private readonly process: FakeProcess) {}

  playFeedback(feedback: HapticFeedback): void {
    if (this.process.isAlive) this.playedFeedback.push(feedback);
  }

  vibrate(): void {
    if (this.process.isAlive) this.vibrationCount += 1;
  }
}
