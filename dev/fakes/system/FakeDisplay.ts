import type { Display } from '../../../src/core/platform/Display';
import type { FakeProcess } from '../FakeProcess';

export class FakeDisplay implements Display {
  isKeptAwake = false;
  brightness: number | null = null;
  isSplashScreenVisible = true;

  constructor(private readonly process: FakeProcess) {}

  setKeepAwake(isEnabled: boolean): Promise<void> {
    return this.process.runEffect(() => (this.isKeptAwake = isEnabled));
  }

  setBrightness(brightness: number | null): Promise<void> {
    return this.process.runEffect(() => (this.brightness = brightness));
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }
}
