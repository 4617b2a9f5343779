import type { AudioState, OutputStatus } from '../../../modules/audio-session';
import type { CameraOptics } from '../../../modules/camera-optics';
import type { NetworkInterface } from '../../../modules/local-network';
import { installExpoModule } from './installExpoModule';

// These replace the Kotlin and Swift side of modules/.

export const nativeAudioSession = installExpoModule('AudioSession', {
  activate: jest.fn(() => Promise.resolve<AudioState>('available')),
  deactivate: jest.fn(() => Promise.resolve()),
  getOutput: jest.fn(() => Promise.resolve<OutputStatus>({ volume: 1, alarmVolume: 1, devices: [] })),
  startAlarm: jest.fn(() => Promise.resolve()),
  stopAlarm: jest.fn(() => Promise.resolve()),
  playChime: jest.fn(() => Promise.resolve()),
});

export const nativeCameraOptics = installExpoModule('CameraOptics', {
  listCameras: jest.fn(() => Promise.resolve<CameraOptics[]>([])),
  setZoom: jest.fn(() => Promise.resolve()),
});

export const nativeLocalNetwork = installExpoModule('LocalNetwork', {
  listInterfaces: jest.fn(() => Promise.resolve<NetworkInterface[]>([])),
  setWifiBinding: jest.fn(() => Promise.resolve('')),
  setWifiLock: jest.fn(() => Promise.resolve()),
});

export const nativeStorageDirectory = installExpoModule('StorageDirectory', {
  getPath: jest.fn(() => Promise.resolve('/app/no_backup')),
});

export const nativeThermalState = installExpoModule('ThermalState', {
  getLevel: jest.fn(() => Promise.resolve(0)),
});
