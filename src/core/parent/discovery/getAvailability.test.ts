import { getAvailability } from './getAvailability';

const reachableCamera = { hasSecret: true, isOnWifi: true, status: undefined, presence: 'none' } as const;

test('a camera that answers a probe is online', () => {
  expect(getAvailability(reachableCamera)).toBe('online');
});

test('a camera that answers no probe is offline', () => {
  expect(getAvailability({ ...reachableCamera, presence: 'unreachable' })).toBe('offline');
});

test('a camera is not online before its first probe', () => {
  expect(getAvailability({ ...reachableCamera, presence: undefined })).toBe('checking');
});

test('an earlier probe does not count without Wi-Fi', () => {
  expect(getAvailability({ ...reachableCamera, isOnWifi: false })).toBe('unknown');
});

test('an earlier probe does not count after the connection is lost', () => {
  expect(getAvailability({ ...reachableCamera, status: 'reconnecting' })).toBe('unknown');
});

test('a live camera is online although a probe failed', () => {
  expect(getAvailability({ ...reachableCamera, status: 'live', presence: 'unreachable' })).toBe('online');
});

test('a reachable camera without a secret needs pairing', () => {
  expect(getAvailability({ ...reachableCamera, hasSecret: false })).toBe('needsPairing');
});
