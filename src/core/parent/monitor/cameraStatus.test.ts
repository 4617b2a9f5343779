import type { DeviceStatus } from '../../models/deviceStatus';
import { getConnectionHint } from './cameraStatus';

const HEALTHY_STATUS: DeviceStatus = {
  batteryLevel: 0.8,
  isCharging: true,
  thermalState: 'nominal',
  cameraState: 'active',
  microphoneState: 'active',
  nightLightLevel: 0,
};

test.each([
  ['noWifi', false, 'unknownKey', { batteryLevel: 0.02 }],
  ['unknownKey', true, 'unknownKey', { batteryLevel: 0.02 }],
  ['batteryEmpty', true, null, { batteryLevel: 0.02 }],
  ['overheated', true, null, { thermalState: 'critical' }],
  [null, true, 'rateLimited', {}],
] as const)(
  'the likely cause is %s for isOnWifi %s, reason %s and status %j',
  (hint, isOnWifi, reason, status) => {
    expect(getConnectionHint(isOnWifi, reason, { ...HEALTHY_STATUS, ...status })).toBe(hint);
  },
);
