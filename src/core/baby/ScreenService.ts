import { proxy, subscribe } from 'valtio/vanilla';
import type { DeviceServices } from '../device/DeviceServices';
import type { NightLightLevel } from '../models/deviceStatus';
import { DisposableGroup } from '../runtime/DisposableGroup';
import { logRejection } from '../runtime/logRejection';
import { Timer } from '../runtime/Timer';

const AUTO_DIM_DELAY_MS = 60_000;
const DIM_BRIGHTNESS = 0.05;
const NIGHT_LIGHT_BRIGHTNESS: Record<NightLightLevel, number | null> = { 0: null, 1: 0.2, 2: 0.55, 3: 1 };

interface ScreenState {
  isDimmed: boolean;
  nightLightLevel: NightLightLevel;
}

/** The Baby Device's dim mode and night light, and the screen brightness that follows from them. */
export class ScreenService {
  readonly state = proxy<ScreenState>({ isDimmed: false, nightLightLevel: 0 });
  private readonly disposables = new DisposableGroup();
  private readonly autoDimTimer = new Timer();
  private isAutoDimEnabled = false;

  constructor(private readonly dependencies: Pick<DeviceServices, 'platform' | 'lifecycle'>) {
    const { lifecycle } = dependencies;
    const updateBrightness = (): void => this.setBrightness(this.getBrightness());
    this.disposables.add(
      subscribe(this.state, updateBrightness),
      subscribe(lifecycle.state, updateBrightness),
    );
  }

  setDimmed(isDimmed: boolean): void {
    this.state.isDimmed = isDimmed;
    this.restartAutoDimTimer();
  }

  setNightLightLevel(level: NightLightLevel): void {
    this.state.nightLightLevel = level;
  }

  setAutoDimEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isAutoDimEnabled) return;
    this.isAutoDimEnabled = isEnabled;
    this.restartAutoDimTimer();
  }

  /** Called for each touch. */
  restartAutoDimTimer(): void {
    this.autoDimTimer.cancel();
    if (!this.isAutoDimEnabled || this.state.isDimmed) return;
    this.autoDimTimer.start(AUTO_DIM_DELAY_MS, () => this.setDimmed(true));
  }

  dispose(): void {
    this.disposables.dispose();
    this.autoDimTimer.cancel();
    this.setBrightness(null);
  }

  private getBrightness(): number | null {
    if (!this.dependencies.lifecycle.state.isForeground) return null;
    return (
      NIGHT_LIGHT_BRIGHTNESS[this.state.nightLightLevel] ?? (this.state.isDimmed ? DIM_BRIGHTNESS : null)
    );
  }

  private setBrightness(brightness: number | null): void {
    const { display, logger } = this.dependencies.platform;
    logRejection(logger, 'setBrightness', display.setBrightness(brightness));
  }
}
