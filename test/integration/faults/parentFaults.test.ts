import {
  advanceTime,
  createHousehold,
  createLiveDevices,
  openGrid,
  setForeground,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const testbed = setUpTestbed();

describe.each(['foreground', 'background'])('with the parent app in the %s', (appState) => {
  const isBackground = appState === 'background';

  async function createDevices() {
    const devices = await createLiveDevices(testbed);
    await setForeground(devices.parentDevice, !isBackground);
    return { ...devices, platform: devices.parentDevice.platform };
  }

  describe('when a call interrupts playback', () => {
    async function createInterruptedDevices(durationMs: number) {
      const devices = await createDevices();
      devices.platform.audioSession.beginInterruption();
      await advanceTime(durationMs);
      return devices;
    }

    test('reports the cause, and not Quiet, within 2 s', async () => {
      const { monitor } = await createInterruptedDevices(2_000);

      expect(monitor.state).toMatchObject({
        link: { status: 'playbackInterrupted' },
        sound: { status: 'unknown' },
      });
    });

    test('notifies and vibrates each minute, with no alarm', async () => {
      const { platform } = await createInterruptedDevices(61_000);

      const notification = { title: 'You can’t hear your baby right now' };
      expect(platform.notifier.history).toMatchObject([notification, notification]);
      expect(platform.haptics.vibrationCount).toBe(2);
    });

    test.each([true, false])('resumes with no alarm afterwards (isReported: %s)', async (isReported) => {
      const { monitor, platform } = await createInterruptedDevices(15_100);

      platform.audioSession.endInterruption({ isReported });
      await advanceTime(3_000);

      expect(platform.webRtc.getReception().isAudible).toBe(true);
      expect(monitor.state).toMatchObject({ link: { status: 'live' }, alarm: { status: 'off' } });
    });

    test('removes the notification afterwards', async () => {
      const { platform } = await createInterruptedDevices(1_000);

      platform.audioSession.endInterruption();
      await advanceTime(0);

      expect(platform.notifier.displayed).toEqual([]);
    });

    test('alarms when the camera is lost during the call', async () => {
      const { babyDevice, platform } = await createInterruptedDevices(3_000);

      babyDevice.kill();
      await advanceTime(10_000);

      expect(platform.audioSession.isAlarmPlaying).toBe(true);
    });
  });

  test('has several notifications scheduled, the first within 60 s, when the app is killed', async () => {
    const { parentDevice, platform } = await createDevices();
    await advanceTime(14_000);

    parentDevice.kill();
    await advanceTime(60_000);

    expect(platform.notifier.listDue()).toMatchObject([{ title: 'The baby monitor has stopped' }]);
    expect(platform.notifier.scheduled).toHaveLength(5);
  });

  test.each([
    [{ volume: 0.05 }, { title: 'The volume is too low' }],
    [{ route: 'bluetooth', deviceName: 'Earbuds' }, { body: 'Your baby now plays on Earbuds.' }],
  ] as const)('reports the output %j, and notifies only in the background', async (changes, notification) => {
    const { parentDevice, platform } = await createDevices();

    Object.assign(platform.audioSession.output, changes);
    await advanceTime(2_000);

    expect(parentDevice.parent.audioOutput.state.output).toMatchObject(changes);
    expect(platform.notifier.history).toMatchObject(isBackground ? [notification] : []);
    expect(platform.haptics.vibrationCount).toBe(isBackground ? 1 : 0);
  });
});

test('notifies of a volume that was already low when the app left the foreground', async () => {
  const { parentDevice } = await createLiveDevices(testbed);
  parentDevice.platform.audioSession.output.volume = 0;
  await advanceTime(2_000);

  await setForeground(parentDevice, false);

  expect(parentDevice.platform.notifier.displayed).toMatchObject([{ title: 'The volume is too low' }]);
});

test.each<[string, (device: TestDevice) => void]>([
  ['in night mode', ({ parent }) => parent.liveView.setNightMode(true)],
  ['on a locked view', ({ parent }) => parent.liveView.lock()],
])('notifies and vibrates when sound moves to headphones %s', async (_, leaveApp) => {
  const { parentDevice } = await createLiveDevices(testbed);
  const { audioSession, notifier, haptics } = parentDevice.platform;
  leaveApp(parentDevice);

  audioSession.output.route = 'bluetooth';
  await advanceTime(2_000);

  expect(notifier.displayed).toMatchObject([{ title: 'Sound has left the loudspeaker' }]);
  expect(haptics.vibrationCount).toBe(1);
});

describe('the notifications for a killed app', () => {
  test('are postponed while the app runs', async () => {
    const { parentDevice } = await createLiveDevices(testbed);

    await advanceTime(60_000);

    expect(parentDevice.platform.notifier.listDue()).toEqual([]);
  });

  test('are removed when the app runs again', async () => {
    const { parentDevice } = await createLiveDevices(testbed);
    parentDevice.kill();
    await advanceTime(60_000);

    await parentDevice.restart();

    expect(parentDevice.platform.notifier.listDue()).toEqual([]);
  });
});

describe('when playback stalls with no event', () => {
  test('does not report Live after 2 s', async () => {
    const { parentDevice, monitor } = await createLiveDevices(testbed);

    parentDevice.platform.audioSession.stallPlayback();
    await advanceTime(2_000);

    expect(monitor.state.link.status).toBe('reconnecting');
  });

  test.each(['android', 'ios'] as const)(
    'plays every camera again before the alarm on %s',
    async (operatingSystem) => {
      const { parentDevice, listReceptions } = await createHousehold(testbed, 2, { operatingSystem });
      await openGrid(parentDevice);

      parentDevice.platform.audioSession.stallPlayback();
      await advanceTime(10_000);

      expect(listReceptions()).toMatchObject([{ isAudible: true }, { isAudible: true }]);
      expect(parentDevice.platform.haptics.vibrationCount).toBe(0);
    },
  );

  test('reconnects only the stalled camera while another one plays', async () => {
    const { parentDevice } = await createHousehold(testbed, 2);
    await openGrid(parentDevice);
    const { webRtc } = parentDevice.platform;

    webRtc.connections[0]?.getTransceivers()[0]?.receiver.playedSamples.setRate(0);
    await advanceTime(9_000);

    const connectionStates = webRtc.connections.map(({ connectionState }) => connectionState);
    expect(connectionStates).toEqual(['closed', 'connected', 'connected']);
  });

  test('also closes the peer connection of a camera that is still connecting', async () => {
    const { parentDevice, getCamera, listReceptions } = await createHousehold(testbed, 2);
    parentDevice.parent.monitoring.startMonitoring(getCamera(0).cameraId);
    getCamera(1).babyDevice.platform.host.setWifiEnabled(false);
    await advanceTime(6_000);

    parentDevice.platform.audioSession.stallPlayback();
    await advanceTime(3_000);
    parentDevice.parent.monitoring.startMonitoring(getCamera(1).cameraId);
    await advanceTime(4_000);

    expect(listReceptions()[0]?.isAudible).toBe(true);
  });

  test('activates an audio session that the system took with no event', async () => {
    const { parentDevice } = await createLiveDevices(testbed, { parent: { operatingSystem: 'ios' } });

    parentDevice.platform.audioSession.beginInterruption({ isReported: false });
    parentDevice.platform.audioSession.endInterruption({ isReported: false });
    await advanceTime(9_000);

    expect(parentDevice.platform.webRtc.getReception().isAudible).toBe(true);
  });
});
