import type { BatteryStatus, ThermalState } from '../models/deviceStatus';
import type { Unsubscribe } from './Unsubscribe';

export interface Power {
  getBatteryStatus(): Promise<BatteryStatus>;
  getThermalState(): Promise<ThermalState>;
  onThermalStateChange(listener: () => void): Unsubscribe;
}
