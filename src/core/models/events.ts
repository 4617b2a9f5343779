import type { Emitter } from 'nanoevents';
import type { SettingsErrorReason } from './cameraSettings';

export type SettingsFailure = SettingsErrorReason | 'notConnected';

/** The outcome of something that the user did, for a toast. */
export type Notice =
  | { type: 'saveFailed' }
  | { type: 'storeUnavailable' }
  | { type: 'stoppedBeforeLive'; cameraNames: string[] }
  | { type: 'settingsReverted'; reason: SettingsFailure }
  | { type: 'talkbackFailed'; reason: 'permissionDenied' | 'microphoneUnavailable' };

/** Something that a parent must learn even in the background. `cameraName` is null for this device. */
export type Alert =
  | { type: 'sound'; cameraId: string; cameraName: string }
  | { type: 'lowBattery'; cameraName: string | null; batteryLevel: number }
  | { type: 'overheating'; cameraName: string }
  | { type: 'playbackInterrupted' }
  | { type: 'volumeLow' }
  | { type: 'externalOutput'; deviceName: string }
  | { type: 'premiumEnded'; stoppedCameraNames: string[] };

export type AppEvents = Emitter<{
  notice: (notice: Notice) => void;
  alert: (alert: Alert) => void;
}>;
