import {
  getBatteryWarning,
  isOverheating,
  type BatteryStatus,
  type BatteryWarning,
  type ThermalState,
} from '../../models/deviceStatus';
import type { Alerter } from './Alerter';

/** A phone at the edge of a thermal level crosses it again and again. */
const MIN_HEAT_ALERT_INTERVAL_MS = 30 * 60_000;

/** Chimes once when one phone's battery falls to a warning level, and when the phone becomes hot. */
export class HealthAlerts {
  private batteryWarning: BatteryWarning | null = null;
  private wasOverheating = false;
  private lastHeatAlertAtMs = -Infinity;

  constructor(private readonly alerter: Alerter) {}

  /** `cameraName` is null for this device. */
  checkBattery(status: BatteryStatus, cameraName: string | null): void {
    const previousWarning = this.batteryWarning;
    this.batteryWarning = getBatteryWarning(status);
    const hasWorsened =
      this.batteryWarning !== null &&
      this.batteryWarning !== previousWarning &&
      previousWarning !== 'critical';
    if (!hasWorsened || status.batteryLevel === null) return;
    this.alerter.emitAlert({ type: 'lowBattery', cameraName, batteryLevel: status.batteryLevel });
    this.alerter.playChime();
  }

  checkHeat(thermalState: ThermalState, cameraName: string): void {
    const hasBecomeHot = isOverheating(thermalState) && !this.wasOverheating;
    this.wasOverheating = isOverheating(thermalState);
    if (!hasBecomeHot || performance.now() - this.lastHeatAlertAtMs < MIN_HEAT_ALERT_INTERVAL_MS) return;
    this.lastHeatAlertAtMs = performance.now();
    this.alerter.emitAlert({ type: 'overheating', cameraName });
    this.alerter.playChime();
  }
}
