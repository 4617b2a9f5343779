import {
  advanceTime,
  closeLiveViews,
  createHousehold,
  createLiveDevices,
  createPairedDevices,
  getMonitor,
  openGrid,
  openSingleView,
  recordNotices,
  setForeground,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const testbed = setUpTestbed();

/** Alternates between blocked and flowing media, starting with blocked. */
async function alternateMedia(babyDevice: TestDevice, durationsMs: number[]) {
  for (const [index, durationMs] of durationsMs.entries()) {
    babyDevice.platform.host.setBlocked('udp', index % 2 === 0);
    await advanceTime(durationMs);
  }
}

describe('time without audio', () => {
  test.each([1_000, 4_000, 4_900])('accumulates across %i ms of audio', async (audioMs) => {
    const { babyDevice, parentDevice } = await createLiveDevices(testbed);

    await alternateMedia(babyDevice, [3_500, audioMs, 3_500, audioMs, 3_000]);

    expect(parentDevice.platform.audioSession.isAlarmPlaying).toBe(true);
  });

  test('accumulates across gaps that are too short to change the status', async () => {
    const { babyDevice, parentDevice } = await createLiveDevices(testbed);

    for (let gapCount = 0; gapCount < 20; gapCount += 1) await alternateMedia(babyDevice, [1_200, 300]);

    expect(parentDevice.platform.audioSession.isAlarmPlaying).toBe(true);
  });

  test('is reset by continuous audio', async () => {
    const { babyDevice, parentDevice } = await createLiveDevices(testbed);

    await alternateMedia(babyDevice, [4_000, 6_000, 4_000, 6_000, 4_000]);

    expect(parentDevice.platform.haptics.vibrationCount).toBe(0);
  });

  test('is not affected by a change of the wall clock', async () => {
    const { parentDevice } = await createLiveDevices(testbed);

    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceTime(3_000);

    expect(parentDevice.platform.haptics.vibrationCount).toBe(0);
  });

  test('raises the alarm through mute and the lock', async () => {
    const { babyDevice, parentDevice, cameraId } = await createLiveDevices(testbed);
    parentDevice.parent.cameras.updateView(cameraId, { muted: true });
    parentDevice.parent.liveView.lock();

    await alternateMedia(babyDevice, [10_000]);

    expect(parentDevice.platform.audioSession.isAlarmPlaying).toBe(true);
  });

  test('does not include time in which the camera is muted', async () => {
    const { parentDevice, cameraId, monitor } = await createLiveDevices(testbed);

    parentDevice.parent.cameras.updateView(cameraId, { muted: true });
    await advanceTime(12_000);

    expect(parentDevice.platform.webRtc.getReception().isAudible).toBe(false);
    expect(monitor.state).toMatchObject({ link: { status: 'live' }, alarm: { status: 'off' } });
  });
});

describe('a ringing alarm', () => {
  async function createAlarmingHousehold(cameraCount = 1) {
    const { parentDevice, cameras, getCamera } = await createHousehold(testbed, cameraCount);
    await openGrid(parentDevice);
    const lostAt = Date.now();
    for (const { babyDevice } of cameras) babyDevice.kill();
    await advanceTime(10_000);
    const monitor = getMonitor(parentDevice, getCamera(0).cameraId);
    return { ...getCamera(0), parentDevice, platform: parentDevice.platform, monitor, lostAt };
  }

  test('vibrates every 2 s', async () => {
    const { platform } = await createAlarmingHousehold();

    await advanceTime(10_000);

    expect(platform.haptics.vibrationCount).toBe(6);
  });

  test('reports the time of the last audio', async () => {
    const { monitor, lostAt } = await createAlarmingHousehold();

    expect(Math.abs(monitor.state.link.lostAt - lostAt)).toBeLessThanOrEqual(1_000);
  });

  test('resumes after a call has stopped it', async () => {
    const { platform } = await createAlarmingHousehold();

    platform.audioSession.beginInterruption();
    await advanceTime(2_000);

    expect(platform.audioSession.isAlarmPlaying).toBe(true);
  });

  test.each([
    [4_900, true],
    [6_000, false],
  ])('after %i ms of audio has isAlarmPlaying %s', async (durationMs, isAlarmPlaying) => {
    const { babyDevice, platform } = await createAlarmingHousehold();

    await babyDevice.restart();
    await advanceTime(durationMs);

    expect(platform.audioSession.isAlarmPlaying).toBe(isAlarmPlaying);
  });

  test.each([
    [119_000, false],
    [120_000, true],
  ])('%i ms after it was silenced has isAlarmPlaying %s', async (durationMs, isAlarmPlaying) => {
    const { monitor, platform } = await createAlarmingHousehold();

    monitor.alarm.silence();
    await advanceTime(durationMs);

    expect(platform.audioSession.isAlarmPlaying).toBe(isAlarmPlaying);
  });

  test('rings for a new fault within the 2 silenced minutes', async () => {
    const { babyDevice, monitor, platform } = await createAlarmingHousehold();
    monitor.alarm.silence();
    await babyDevice.restart();
    await advanceTime(6_000);

    await alternateMedia(babyDevice, [10_000]);

    expect(platform.audioSession.isAlarmPlaying).toBe(true);
  });

  test('continues for one camera when another is silenced', async () => {
    const { monitor, platform } = await createAlarmingHousehold(2);

    monitor.alarm.silence();
    await advanceTime(0);

    expect(platform.audioSession.isAlarmPlaying).toBe(true);
  });

  test.each([
    [1, false],
    [2, true],
  ])('after 1 of %i cameras is stopped has isAlarmPlaying %s', async (cameraCount, isAlarmPlaying) => {
    const { parentDevice, cameraId, platform } = await createAlarmingHousehold(cameraCount);

    parentDevice.parent.monitoring.stopMonitoring(cameraId);
    await advanceTime(0);

    expect(platform.audioSession.isAlarmPlaying).toBe(isAlarmPlaying);
  });
});

describe('a camera that has not been live', () => {
  async function openUnreachableCamera() {
    const devices = await createPairedDevices(testbed);
    devices.babyDevice.kill();
    await openSingleView(devices.parentDevice, devices.cameraId);
    await advanceTime(60_000);
    return { ...devices, platform: devices.parentDevice.platform };
  }

  test('raises no alarm while the user looks at the app, nor when it connects', async () => {
    const { babyDevice, platform } = await openUnreachableCamera();

    await babyDevice.restart();
    await alternateMedia(babyDevice, [0, 2_000, 3_000]);

    expect(platform.haptics.vibrationCount).toBe(0);
  });

  test('stops, with a notice, when the user goes back', async () => {
    const { parentDevice } = await openUnreachableCamera();
    const notices = recordNotices(parentDevice);

    await closeLiveViews(parentDevice);

    expect(parentDevice.parent.monitoring.listMonitors()).toEqual([]);
    expect(notices).toEqual([{ type: 'stoppedBeforeLive', cameraNames: ['Nursery'] }]);
  });

  test.each<[string, (device: TestDevice) => unknown]>([
    ['is locked', ({ parent }) => parent.liveView.lock()],
    ['enters night mode', ({ parent }) => parent.liveView.setNightMode(true)],
    ['enters the background', (device) => setForeground(device, false)],
  ])('alarms 30 s after the app %s', async (_, leaveApp) => {
    const { parentDevice, platform } = await openUnreachableCamera();

    await leaveApp(parentDevice);
    await advanceTime(29_000);
    const wasAlarmEarly = platform.audioSession.isAlarmPlaying;
    await advanceTime(1_000);

    expect([wasAlarmEarly, platform.audioSession.isAlarmPlaying]).toEqual([false, true]);
  });

  test('is no longer reported as silenced after 2 minutes in the foreground', async () => {
    const { parentDevice, cameraId } = await openUnreachableCamera();
    const { alarm } = getMonitor(parentDevice, cameraId);
    await setForeground(parentDevice, false);
    await advanceTime(30_000);
    await setForeground(parentDevice, true);

    alarm.silence();
    await advanceTime(120_000);

    expect(alarm.state.status).toBe('off');
  });
});
