import {
  advanceTime,
  closeLiveViews,
  createLiveDevices,
  openSingleView,
  setForeground,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const testbed = setUpTestbed();

const IDLE_PARENT = {
  serviceRole: null,
  audioRole: null,
  isWifiLockHeld: false,
  isKeptAwake: false,
  scheduledNotificationCount: 0,
  sockets: 0,
  listeners: 0,
  publications: 0,
  peerConnections: 0,
  captureSources: 0,
};

function getHeldResources({ platform }: TestDevice) {
  return {
    serviceRole: platform.foregroundService.options?.role ?? null,
    audioRole: platform.audioSession.activeRole,
    isWifiLockHeld: platform.localNetwork.isWifiLockHeld,
    isKeptAwake: platform.display.isKeptAwake,
    scheduledNotificationCount: platform.notifier.scheduled.length,
    ...platform.countResources(),
  };
}

test.each([
  ['babyDevice', 'baby'],
  ['parentDevice', 'parent'],
] as const)('a live %s holds the service, audio, Wi-Fi lock and screen', async (deviceKey, role) => {
  const devices = await createLiveDevices(testbed);

  expect(getHeldResources(devices[deviceKey])).toMatchObject({
    serviceRole: role,
    audioRole: role,
    isWifiLockHeld: true,
    isKeptAwake: true,
  });
});

test('a parent that leaves the live view releases only the screen', async () => {
  const { parentDevice } = await createLiveDevices(testbed);
  const liveResources = getHeldResources(parentDevice);

  await closeLiveViews(parentDevice);

  expect(getHeldResources(parentDevice)).toEqual({ ...liveResources, isKeptAwake: false });
});

test('starts the service on return to the foreground when monitoring began in the background', async () => {
  const { parentDevice, cameraId } = await createLiveDevices(testbed);
  parentDevice.parent.stopAllMonitoring();
  await setForeground(parentDevice, false);
  parentDevice.parent.monitoring.startMonitoring(cameraId);
  await advanceTime(0);

  await setForeground(parentDevice, true);

  expect(parentDevice.platform.foregroundService.options).toMatchObject({ title: 'Monitoring is on' });
  expect(parentDevice.platform.logger.errors).toEqual([]);
});

test.each(['android', 'ios'] as const)(
  'Stop releases everything on %s, also after Talk',
  async (operatingSystem) => {
    const { parentDevice, monitor } = await createLiveDevices(testbed, { parent: { operatingSystem } });
    await monitor.talkback.start();

    parentDevice.parent.stopAllMonitoring();
    await closeLiveViews(parentDevice);

    expect(getHeldResources(parentDevice)).toMatchObject(IDLE_PARENT);
  },
);

test('deleting a monitored camera releases everything, its secret included', async () => {
  const { parentDevice, cameraId, monitor } = await createLiveDevices(testbed);
  await closeLiveViews(parentDevice);

  await parentDevice.parent.monitoring.deleteCamera(cameraId);
  await advanceTime(11_000);

  expect(getHeldResources(parentDevice)).toMatchObject(IDLE_PARENT);
  expect(parentDevice.platform.secretStore.entries.has(monitor.camera.sharedSecretRef)).toBe(false);
});

test('deleting a monitored camera raises no alarm', async () => {
  const { parentDevice, cameraId } = await createLiveDevices(testbed);
  await closeLiveViews(parentDevice);

  await parentDevice.parent.monitoring.deleteCamera(cameraId);
  await advanceTime(11_000);

  expect(parentDevice.platform.haptics.vibrationCount).toBe(0);
});

test('a Baby Device that changes role releases everything', async () => {
  const { babyDevice } = await createLiveDevices(testbed);

  babyDevice.app.profile.setRole('parent', 'Spare phone');
  await advanceTime(0);

  expect(getHeldResources(babyDevice)).toMatchObject(IDLE_PARENT);
});

test('a parent that changes role holds what a new Baby Device holds', async () => {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed);
  babyDevice.kill();
  await advanceTime(10_000);

  parentDevice.app.profile.setRole('baby', 'Spare phone');
  const newBabyDevice = await testbed.startBaby();

  expect(getHeldResources(parentDevice)).toEqual(getHeldResources(newBabyDevice));
});

test('a parent that changes role ends its alarm', async () => {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed);
  babyDevice.kill();
  await advanceTime(10_000);

  parentDevice.app.profile.setRole('baby', 'Spare phone');
  await advanceTime(0);

  expect(parentDevice.platform.audioSession.isAlarmPlaying).toBe(false);
});

describe('a parent that changes role and returns', () => {
  async function createReturnedParent() {
    const devices = await createLiveDevices(testbed);
    devices.parentDevice.parent.liveView.lock();
    for (const role of ['baby', 'parent'] as const) {
      devices.parentDevice.app.profile.setRole(role, 'Spare phone');
      await advanceTime(0);
    }
    return devices;
  }

  test('is unlocked', async () => {
    const { parentDevice } = await createReturnedParent();

    expect(parentDevice.parent.liveView.state.isLocked).toBe(false);
  });

  test('monitors nothing', async () => {
    const { parentDevice } = await createReturnedParent();

    expect(getHeldResources(parentDevice)).toMatchObject(IDLE_PARENT);
  });

  test('is still paired', async () => {
    const { parentDevice, cameraId } = await createReturnedParent();

    await openSingleView(parentDevice, cameraId);

    expect(parentDevice.platform.webRtc.getReception().isAudible).toBe(true);
  });
});

test('monitors and alarms with a full disk', async () => {
  const { babyDevice, parentDevice, cameraId } = await createLiveDevices(testbed);
  parentDevice.parent.stopAllMonitoring();
  parentDevice.platform.database.remainingWriteCount = 0;
  parentDevice.parent.monitoring.startMonitoring(cameraId);
  await advanceTime(1_000);

  babyDevice.kill();
  await advanceTime(10_000);

  expect(parentDevice.platform.audioSession.isAlarmPlaying).toBe(true);
});
