import {
  advanceTime,
  createHousehold,
  createLiveDevices,
  getMonitor,
  openGrid,
  setForeground,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const testbed = setUpTestbed();

function throwError(): never {
  throw new Error('injected');
}

function createPendingPromise() {
  return new Promise<never>(() => undefined);
}

describe("an exception in a camera's update", () => {
  test('raises the alarm when it persists', async () => {
    const { parentDevice, monitor } = await createLiveDevices(testbed);

    jest.spyOn(monitor.sound, 'update').mockImplementation(throwError);
    await advanceTime(10_500);

    expect(parentDevice.platform.audioSession.isAlarmPlaying).toBe(true);
  });

  test('is logged, and the camera plays again with no alarm, when it occurs once', async () => {
    const { parentDevice, monitor } = await createLiveDevices(testbed);

    jest.spyOn(monitor.sound, 'update').mockImplementationOnce(throwError);
    await advanceTime(15_000);

    expect(parentDevice.platform.logger.errors).toMatchObject([{ operation: 'updateMonitor' }]);
    expect(parentDevice.platform.webRtc.getReception().isAudible).toBe(true);
    expect(parentDevice.platform.haptics.vibrationCount).toBe(0);
  });

  test('does not prevent the alarm of another camera', async () => {
    const { parentDevice, getCamera } = await createHousehold(testbed, 2);
    await openGrid(parentDevice);
    const { sound } = getMonitor(parentDevice, getCamera(0).cameraId);
    jest.spyOn(sound, 'update').mockImplementation(throwError);

    getCamera(1).babyDevice.kill();
    await advanceTime(10_000);

    expect(getMonitor(parentDevice, getCamera(1).cameraId).state.alarm.status).toBe('ringing');
  });
});

describe('a native call that never settles', () => {
  test('to read statistics ends in a new connection, with no alarm', async () => {
    const { parentDevice, monitor } = await createLiveDevices(testbed);
    const { webRtc, haptics } = parentDevice.platform;

    for (const { receiver } of webRtc.listOpenTransceivers())
      jest.spyOn(receiver, 'getStats').mockImplementation(createPendingPromise);
    await advanceTime(15_000);

    expect(monitor.state.link.status).toBe('live');
    expect(haptics.vibrationCount).toBe(0);
  });

  test('to schedule a notification does not let the notifications for a killed app fire', async () => {
    const { notifier } = (await createLiveDevices(testbed)).parentDevice.platform;

    jest.spyOn(notifier, 'schedule').mockImplementationOnce(createPendingPromise);
    await advanceTime(60_000);

    expect(notifier.listDue()).toEqual([]);
  });

  test('to activate audio does not prevent playback after a call', async () => {
    const { audioSession, webRtc } = (await createLiveDevices(testbed)).parentDevice.platform;
    jest.spyOn(audioSession, 'activate').mockImplementationOnce(createPendingPromise);

    audioSession.beginInterruption();
    audioSession.endInterruption();
    await advanceTime(8_000);

    expect(webRtc.getReception().isAudible).toBe(true);
  });
});

describe.each(['foreground', 'background'])('an alarm that cannot play in the %s', (appState) => {
  async function raiseUnplayableAlarm(startAlarm: () => Promise<void>) {
    const { babyDevice, parentDevice, monitor } = await createLiveDevices(testbed);
    await setForeground(parentDevice, appState === 'foreground');
    jest.spyOn(parentDevice.platform.audioSession, 'startAlarm').mockImplementation(startAlarm);
    babyDevice.kill();
    await advanceTime(12_000);
    return { notifier: parentDevice.platform.notifier, monitor };
  }

  test.each([
    ['rejects', () => Promise.reject(new Error('injected'))],
    ['never settles', createPendingPromise],
  ])('sounds through a notification when startAlarm %s', async (_, startAlarm) => {
    const { notifier } = await raiseUnplayableAlarm(startAlarm);

    expect(notifier.displayed).toMatchObject([{ channel: 'watchdog', title: 'You can’t hear Nursery' }]);
  });

  test('removes its notification when it is silenced', async () => {
    const { notifier, monitor } = await raiseUnplayableAlarm(createPendingPromise);

    monitor.alarm.silence();
    await advanceTime(0);

    expect(notifier.displayed).toEqual([]);
  });
});
