import { getBatteryWarning, type DeviceStatus, type MicrophoneState } from '../../models/deviceStatus';
import type { DisconnectReason } from '../connection/CameraConnection';
import type { AudioCondition } from './audioCondition';

const OFFLINE_DELAY_MS = 30_000;

/** Only `live` means that the camera's audio is being played now. */
export type CameraStatus =
  | 'connecting'
  | 'live'
  | 'reconnecting'
  | 'offline'
  | 'playbackInterrupted'
  | 'microphoneUnavailable'
  | 'microphoneSilent'
  /** The Baby Device has left its role. */
  | 'stopped'
  /** The Baby Device has unpaired this parent, or this device has lost the secret. */
  | 'unpaired'
  | 'premiumRequired'
  | 'viewerLimitReached';

/** The likely cause of `connecting`, `reconnecting` or `offline`. */
export type ConnectionHint =
  'noWifi' | 'unknownKey' | 'unsupportedVersion' | 'secretUnreadable' | 'batteryEmpty' | 'overheated';

interface StatusFacts {
  condition: AudioCondition;
  gapMs: number;
  hasBeenLive: boolean;
  microphoneState: MicrophoneState;
  disconnectReason: DisconnectReason;
}

export function getCameraStatus({
  condition,
  gapMs,
  hasBeenLive,
  microphoneState,
  disconnectReason,
}: StatusFacts): CameraStatus {
  if (condition === 'playing') return 'live';
  if (condition === 'interrupted') return 'playbackInterrupted';
  if (microphoneState === 'silent') return 'microphoneSilent';
  if (microphoneState === 'unavailable') return 'microphoneUnavailable';
  switch (disconnectReason) {
    case 'stopped':
    case 'unpaired':
    case 'premiumRequired':
    case 'viewerLimitReached':
      return disconnectReason;
    default:
      if (gapMs >= OFFLINE_DELAY_MS) return 'offline';
      return hasBeenLive ? 'reconnecting' : 'connecting';
  }
}

export function getConnectionHint(
  isOnWifi: boolean,
  disconnectReason: DisconnectReason,
  lastDeviceStatus: DeviceStatus | null,
): ConnectionHint | null {
  if (!isOnWifi) return 'noWifi';
  switch (disconnectReason) {
    case 'unknownKey':
    case 'unsupportedVersion':
    case 'secretUnreadable':
      return disconnectReason;
    default:
      if (lastDeviceStatus && getBatteryWarning(lastDeviceStatus) === 'critical') return 'batteryEmpty';
      return lastDeviceStatus?.thermalState === 'critical' ? 'overheated' : null;
  }
}
