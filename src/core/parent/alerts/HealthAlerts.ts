import {
  getBatteryWarning,
  isOverheating,
  type BatteryStatus,
  type BatteryWarning,
  type ThermalState,
} from '../../models/deviceStatus';
import type { Alerter } from './Alerter';

/** A temperature near a thermal threshold crosses it repeatedly. */
const MIN_HEAT_ALERT_INTERVAL_MS = 30 * 60_000;
/** A battery on a weak charger crosses a warning level repeatedly. */
const BATTERY_HYSTERESIS = 0.05;

/** Chimes once when one phone's battery falls to a warning level, and when the phone becomes hot. */
export class HealthAlerts {
  private alertedWarning: BatteryWarning | null = null;
  private alertedBatteryLevel = 0;
  private wasCharging = false;
  private wasOverheating = false;
  private lastHeatAlertAtMs = -Infinity;

  constructor(private readonly alerter: Alerter) {}

  /** `cameraName` is null for this device. */
  checkBattery(status: BatteryStatus, cameraName: string | null): void {
    const { batteryLevel, isCharging } = status;
    if (batteryLevel === null) return;
    const warning = getBatteryWarning(status);
    const wasUnplugged = this.wasCharging && !isCharging;
    const wasRecharged = !warning && batteryLevel >= this.alertedBatteryLevel + BATTERY_HYSTERESIS;
    this.wasCharging = isCharging;
    if (wasUnplugged || wasRecharged) this.alertedWarning = null;
    if (!warning || warning === this.alertedWarning || this.alertedWarning === 'critical') return;
    this.alertedWarning = warning;
    this.alertedBatteryLevel = batteryLevel;
    this.alerter.emitAlert({ type: 'lowBattery', cameraName, batteryLevel });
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
