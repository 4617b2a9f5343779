import type { FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { advanceTime, createLiveDevices, returnFromSystemSettings } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const testbed = setUpTestbed();

describe('the night check', () => {
  test.each([
    ['android', ['charging', 'volume', 'alarmVolume', 'notifications', 'exactAlarms', 'batteryOptimization']],
    ['ios', ['charging', 'volume', 'notifications', 'silentSwitch']],
  ] as const)('of a parent on %s lists %j', async (operatingSystem, expectedNames) => {
    const { parent } = await testbed.startParent({ operatingSystem });

    expect(parent.nightCheck.state.items.map(({ name }) => name)).toEqual(expectedNames);
  });

  test.each([
    ['android', ['charging', 'batteryOptimization']],
    ['ios', ['charging']],
  ] as const)('of a Baby Device on %s lists %j', async (operatingSystem, expectedNames) => {
    const { baby } = await testbed.startBaby({ operatingSystem });

    expect(baby.nightCheck.state.items.map(({ name }) => name)).toEqual(expectedNames);
  });

  test.each<[string, (platform: FakePlatform) => void]>([
    ['charging', ({ power }) => (power.battery.isCharging = false)],
    ['volume', ({ audioSession }) => (audioSession.output.volume = 0.1)],
    ['alarmVolume', ({ audioSession }) => (audioSession.output.alarmVolume = 0.1)],
    ['notifications', ({ permissions }) => (permissions.statuses.notifications = 'denied')],
    ['exactAlarms', ({ systemSettings }) => (systemSettings.areExactAlarmsAllowed = false)],
    ['batteryOptimization', ({ systemSettings }) => (systemSettings.isBatteryOptimized = true)],
  ])('fails only %s after that setting changes', async (name, changeSetting) => {
    const device = await testbed.startParent();

    changeSetting(device.platform);
    await returnFromSystemSettings(device);
    await advanceTime(5_000);

    const failedItems = device.parent.nightCheck.state.items.filter(({ result }) => result === 'failed');
    expect(failedItems).toMatchObject([{ name }]);
  });

  test('is remembered as seen for one role only', async () => {
    const device = await testbed.startParent();
    device.parent.nightCheck.markAsSeen();

    await device.restart();
    const wasSeenAsParent = device.parent.nightCheck.state.hasBeenSeen;
    device.app.profile.setRole('baby', 'Nursery');
    await advanceTime(0);

    expect([wasSeenAsParent, device.baby.nightCheck.state.hasBeenSeen]).toEqual([true, false]);
  });

  test.each([
    [5_000, true],
    [6_000, false],
  ])('%i ms into the alarm test has isAlarmPlaying %s', async (durationMs, isAlarmPlaying) => {
    const { parent, platform } = await testbed.startParent();

    parent.alarmPlayer.startTest();
    await advanceTime(durationMs);

    expect(platform.audioSession.isAlarmPlaying).toBe(isAlarmPlaying);
  });

  test('does not stop a real alarm when the alarm test ends', async () => {
    const { babyDevice, parentDevice } = await createLiveDevices(testbed);
    babyDevice.kill();
    await advanceTime(8_000);

    parentDevice.parent.alarmPlayer.startTest();
    await advanceTime(6_000);

    expect(parentDevice.platform.audioSession.isAlarmPlaying).toBe(true);
  });
});
