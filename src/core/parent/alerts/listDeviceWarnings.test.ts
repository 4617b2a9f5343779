import type { DeviceStatus } from '../../models/deviceStatus';
import type { AudioOutput } from '../../platform/AudioSession';
import type { CameraStatus } from '../monitor/cameraStatus';
import { listDeviceWarnings } from './listDeviceWarnings';

const HEALTHY_STATUS: DeviceStatus = {
  batteryLevel: 0.8,
  isCharging: false,
  thermalState: 'nominal',
  cameraState: 'active',
  microphoneState: 'active',
  nightLightLevel: 0,
};
const SPEAKER: AudioOutput = { volume: 1, alarmVolume: 1, route: 'speaker', deviceName: '' };

function listWarnings(status: CameraStatus, changes: Partial<DeviceStatus>, output = SPEAKER) {
  const link = { status, deviceStatus: { ...HEALTHY_STATUS, ...changes } };
  return listDeviceWarnings({ battery: HEALTHY_STATUS, output, monitors: [{ cameraId: 'nursery', link }] });
}

test('lists nothing for two healthy phones', () => {
  expect(listWarnings('live', {})).toEqual([]);
});

test('lists both the battery and the heat of one camera', () => {
  const warnings = listWarnings('live', { batteryLevel: 0.2, thermalState: 'serious' });

  expect(warnings.map(({ type }) => type)).toEqual(['lowBattery', 'overheating']);
});

test('lists a critical battery before headphones', () => {
  const warnings = listWarnings('live', { batteryLevel: 0.05 }, { ...SPEAKER, route: 'headphones' });

  expect(warnings.map(({ type }) => type)).toEqual(['lowBattery', 'externalOutput']);
});

test('ignores the last report of a camera that is not live', () => {
  expect(listWarnings('offline', { batteryLevel: 0.05 })).toEqual([]);
});
