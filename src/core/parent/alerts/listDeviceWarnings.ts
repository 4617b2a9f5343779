import { getOutputWarning, type OutputWarning } from '../../models/audioOutput';
import { getBatteryWarning, isOverheating, type BatteryStatus } from '../../models/deviceStatus';
import type { AudioOutput } from '../../platform/AudioSession';
import type { LinkState } from '../monitor/LinkMonitor';

/** `cameraId` is null for this device. */
export type DeviceWarning = { cameraId: string | null; isUrgent: boolean } & (
  | { type: 'lowBattery'; batteryLevel: number }
  | { type: 'overheating' }
  | ({ type: OutputWarning } & AudioOutput)
);

interface CameraFacts {
  cameraId: string;
  link: Pick<LinkState, 'status' | 'deviceStatus'>;
}

interface WarningFacts {
  battery: BatteryStatus;
  output: AudioOutput | null;
  monitors: readonly CameraFacts[];
}

/** Lists the urgent warnings first. */
export function listDeviceWarnings({ battery, output, monitors }: WarningFacts): DeviceWarning[] {
  return [
    ...listOutputWarnings(output),
    ...monitors.flatMap(listCameraWarnings),
    ...listBatteryWarnings(battery, null),
  ].sort((first, second) => Number(second.isUrgent) - Number(first.isUrgent));
}

function listOutputWarnings(output: AudioOutput | null): DeviceWarning[] {
  const type = output && getOutputWarning(output);
  return type ? [{ ...output, type, cameraId: null, isUrgent: type === 'volumeLow' }] : [];
}

function listCameraWarnings({ cameraId, link: { status, deviceStatus } }: CameraFacts): DeviceWarning[] {
  // The last report of a camera that is not live may be outdated.
  if (status !== 'live' || !deviceStatus) return [];
  const warnings = listBatteryWarnings(deviceStatus, cameraId);
  if (isOverheating(deviceStatus.thermalState))
    warnings.push({ type: 'overheating', cameraId, isUrgent: false });
  return warnings;
}

function listBatteryWarnings(battery: BatteryStatus, cameraId: string | null): DeviceWarning[] {
  const warning = getBatteryWarning(battery);
  if (!warning || battery.batteryLevel === null) return [];
  return [
    { type: 'lowBattery', cameraId, batteryLevel: battery.batteryLevel, isUrgent: warning === 'critical' },
  ];
}
