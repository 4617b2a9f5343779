import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import { Platform } from 'react-native';
import { nativeThermalState } from '../../test/support/native/localModules';
import { createPower } from './createPower';

jest.mock('expo-battery');

const EXPECTED_THERMAL_STATES = Platform.select({
  ios: ['nominal', 'fair', 'serious', 'critical'],
  default: ['nominal', 'fair', 'fair', 'serious', 'critical', 'critical', 'critical'],
});

test.each([
  ['UNPLUGGED', false],
  ['UNKNOWN', false],
  ['CHARGING', true],
  ['FULL', true],
  ['NOT_CHARGING', true],
] as const)('in battery state %s, isCharging is %s', async (stateName, isCharging) => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(0.8);
  jest.mocked(getBatteryStateAsync).mockResolvedValue(BatteryState[stateName]);

  await expect(createPower().getBatteryStatus()).resolves.toEqual({ batteryLevel: 0.8, isCharging });
});

test('reports an unknown battery level as null', async () => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(-1);

  await expect(createPower().getBatteryStatus()).resolves.toMatchObject({ batteryLevel: null });
});

test.each([...EXPECTED_THERMAL_STATES.entries()])('thermal level %d is %s', async (level, expected) => {
  nativeThermalState.getLevel.mockResolvedValueOnce(level);

  await expect(createPower().getThermalState()).resolves.toBe(expected);
});

test('reports a change of the thermal state', () => {
  const listener = jest.fn();
  createPower().onThermalStateChange(listener);

  nativeThermalState.sendEvent('onChange');

  expect(listener).toHaveBeenCalledTimes(1);
});
