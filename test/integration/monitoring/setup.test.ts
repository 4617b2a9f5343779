import type { FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createPermissionStatuses } from '../../../dev/fakes/system/FakePermissions';
import { advanceTime, createLiveDevices, setForeground } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const testbed = setUpTestbed();

async function returnFromSystemSettings(device: TestDevice) {
  await setForeground(device, false);
  await setForeground(device, true);
}

describe('permissions', () => {
  test.each(['camera', 'microphone', 'localNetwork'])(
    'the Baby role opens nothing without %s',
    async (name) => {
      const { app, platform } = await testbed.startBaby({ permissions: { [name]: 'denied' } });

      expect(app.roles.state.phase).toEqual({ name: 'permissions', role: 'baby' });
      expect(platform.countResources()).toMatchObject({ captureSources: 0, listeners: 0, publications: 0 });
      expect(platform.foregroundService.isRunning).toBe(false);
    },
  );

  test.each([
    ['baby', ['camera', 'microphone', 'localNetwork']],
    ['parent', ['localNetwork']],
  ] as const)('the %s role starts after the prompts for %j', async (role, expectedPrompts) => {
    const permissions = createPermissionStatuses('undetermined');
    const { app, platform } = await testbed[role === 'baby' ? 'startBaby' : 'startParent']({ permissions });

    await app.permissions.requestRequiredPermissions(role);
    await advanceTime(0);

    expect(platform.permissions.shownPrompts).toEqual(expectedPrompts);
    expect(app.roles.state.phase.name).toBe(role);
  });

  test('a permission that was granted in the system settings starts the role', async () => {
    const device = await testbed.startBaby({ permissions: { camera: 'denied' } });

    device.platform.permissions.statuses.camera = 'granted';
    await returnFromSystemSettings(device);

    expect(device.app.roles.state.phase.name).toBe('baby');
  });

  test('a refused local network is requested again on return, where iOS cannot report it', async () => {
    const device = await testbed.startParent({
      operatingSystem: 'ios',
      permissions: { localNetwork: 'denied' },
    });
    await device.app.permissions.request('localNetwork');

    device.platform.permissions.statuses.localNetwork = 'undetermined';
    await returnFromSystemSettings(device);

    expect(device.app.roles.state.phase.name).toBe('parent');
  });

  test('a false refusal of the local network does not stop monitoring', async () => {
    const { parentDevice } = await createLiveDevices(testbed, { parent: { operatingSystem: 'ios' } });

    parentDevice.platform.permissions.statuses.localNetwork = 'denied';
    await returnFromSystemSettings(parentDevice);

    expect(parentDevice.platform.webRtc.getReception().isAudible).toBe(true);
  });
});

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
