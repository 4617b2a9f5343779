import { proxy } from 'valtio/vanilla';
import type { BatteryStatus, ThermalState } from '../models/deviceStatus';
import type { Platform } from '../platform/Platform';
import { DisposableGroup } from '../runtime/DisposableGroup';
import { logRejection } from '../runtime/logRejection';

// Android sends few battery events, and none in the background.
const POLL_INTERVAL_MS = 5_000;

/** This device's battery and heat. */
export class PowerService {
  readonly state = proxy<BatteryStatus & { thermalState: ThermalState }>({
    batteryLevel: null,
    isCharging: false,
    thermalState: 'nominal',
  });
  private readonly disposables = new DisposableGroup();

  constructor(private readonly platform: Pick<Platform, 'power' | 'logger'>) {
    const requestRefresh = (): void =>
      logRejection(platform.logger, 'refreshPowerStatus', this.refreshStatus());
    this.disposables.add(platform.power.onThermalStateChange(requestRefresh));
    this.disposables.addInterval(requestRefresh, POLL_INTERVAL_MS);
  }

  async refreshStatus(): Promise<void> {
    const { power } = this.platform;
    const [batteryStatus, thermalState] = await Promise.all([
      power.getBatteryStatus(),
      power.getThermalState(),
    ]);
    Object.assign(this.state, batteryStatus, { thermalState });
  }

  dispose(): void {
    this.disposables.dispose();
  }
}
