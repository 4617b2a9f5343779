import type { BatteryStatus, ThermalState } from '../../../src/core/models/deviceStatus';
import type { Power } from '../../../src/core/platform/Power';
import type { Unsubscribe } from '../../../src/core/platform/Unsubscribe';
import type { FakeProcess } from '../FakeProcess';
import { PlatformEvent } from '../PlatformEvent';

export class FakePower implements Power {
  battery: BatteryStatus;
  private thermalState: ThermalState;
  private readonly thermalStateEvent: PlatformEvent;

  constructor(process: FakeProcess, previous?: FakePower) {
    this.battery = previous?.battery ?? { batteryLevel: 0.8, isCharging: true };
    this.thermalState = previous?.thermalState ?? 'nominal';
    this.thermalStateEvent = new PlatformEvent(process);
  }

  getBatteryStatus(): Promise<BatteryStatus> {
    return Promise.resolve({ ...this.battery });
  }

  getThermalState(): Promise<ThermalState> {
    return Promise.resolve(this.thermalState);
  }

  onThermalStateChange(listener: () => void): Unsubscribe {
    return this.thermalStateEvent.subscribe(listener);
  }

  setThermalState(thermalState: ThermalState): void {
    this.thermalState = thermalState;
    this.thermalStateEvent.emit();
  }
}
