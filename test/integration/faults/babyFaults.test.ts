import { advanceTime, createLiveDevices, setForeground, unpairAllParents } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import { LINK_FAULTS } from './linkFaults';

const testbed = setUpTestbed();

describe.each(['foreground', 'background'])('with the parent app in the %s', (appState) => {
  async function createDevices() {
    const devices = await createLiveDevices(testbed);
    await setForeground(devices.parentDevice, appState === 'foreground');
    return { ...devices, network: testbed.network, platform: devices.parentDevice.platform };
  }

  /** The app's own screens replace notifications in the foreground. */
  const getExpectedTitles = (...titles: string[]) => (appState === 'background' ? titles : []);

  describe.each(LINK_FAULTS)('when $name', (fault) => {
    test('reports Reconnecting at 2 s, alarms at 10 s and reports Offline at 30 s', async () => {
      const devices = await createDevices();
      const timeline = [];

      fault.begin(devices);
      for (const durationMs of [2_000, 7_000, 1_000, 19_000, 1_000]) {
        await advanceTime(durationMs);
        timeline.push([devices.monitor.state.link.status, devices.platform.audioSession.isAlarmPlaying]);
      }

      expect(timeline).toEqual([
        ['reconnecting', false],
        ['reconnecting', false],
        ['reconnecting', true],
        ['reconnecting', true],
        ['offline', true],
      ]);
    });

    test('plays again and ends the alarm after the fault', async () => {
      const devices = await createDevices();
      fault.begin(devices);
      await advanceTime(40_000);

      fault.end(devices);
      await advanceTime(22_000);

      expect(devices.platform.webRtc.getReception().isAudible).toBe(true);
      expect(devices.platform.audioSession.isAlarmPlaying).toBe(false);
      expect(devices.platform.notifier.displayed).toEqual([]);
    });
  });

  test('alarms 10 s after the Baby app is killed', async () => {
    const { babyDevice, platform } = await createDevices();

    babyDevice.kill();
    await advanceTime(10_000);

    expect(platform.audioSession.isAlarmPlaying).toBe(true);
    expect(platform.notifier.displayed.map(({ title }) => title)).toEqual(
      getExpectedTitles('You can’t hear Nursery'),
    );
  });

  describe.each([
    ['taken', 'microphoneUnavailable'],
    ['silent', 'microphoneSilent'],
  ] as const)('when the microphone is %s', (condition, expectedStatus) => {
    async function createFaultyDevices(durationMs: number) {
      const devices = await createDevices();
      devices.babyDevice.platform.capture.setMicrophoneCondition(condition);
      await advanceTime(durationMs);
      return devices;
    }

    test('reports the cause, and not Quiet, within 2 s', async () => {
      const { monitor } = await createFaultyDevices(2_000);

      expect(monitor.state).toMatchObject({ link: { status: expectedStatus }, sound: { status: 'unknown' } });
    });

    test('alarms at 10 s without rebuilding the connection', async () => {
      const { platform } = await createFaultyDevices(10_000);

      expect(platform.audioSession.isAlarmPlaying).toBe(true);
      expect(platform.webRtc.connections).toHaveLength(1);
    });

    test('recovers when the microphone works again', async () => {
      const { babyDevice, monitor, platform } = await createFaultyDevices(12_000);

      babyDevice.platform.capture.setMicrophoneCondition('working');
      await advanceTime(8_000);

      expect(monitor.state.link.status).toBe('live');
      expect(platform.audioSession.isAlarmPlaying).toBe(false);
    });
  });

  test('alarms at once when the Baby Device changes role', async () => {
    const { babyDevice, monitor, platform } = await createDevices();

    babyDevice.app.profile.setRole('parent', 'Spare phone');
    await advanceTime(0);

    expect(monitor.state.link.status).toBe('stopped');
    expect(platform.audioSession.isAlarmPlaying).toBe(true);
  });

  test('alarms at once when the Baby Device unpairs the parent', async () => {
    const { babyDevice, monitor, platform } = await createDevices();

    await unpairAllParents(babyDevice);

    expect(monitor.state.link.status).toBe('unpaired');
    expect(platform.audioSession.isAlarmPlaying).toBe(true);
  });

  test.each([
    ['babyDevice', 'Nursery'],
    ['parentDevice', 'This phone'],
  ] as const)('chimes once at each battery warning of the %s', async (deviceKey, name) => {
    const devices = await createDevices();
    const chimeCounts = [];

    for (const batteryLevel of [0.21, 0.2, 0.15, 0.1, 0.05]) {
      devices[deviceKey].platform.power.battery = { batteryLevel, isCharging: false };
      await advanceTime(5_000);
      chimeCounts.push(devices.platform.audioSession.chimeCount);
    }

    expect(chimeCounts).toEqual([0, 1, 1, 2, 2]);
    expect(devices.platform.notifier.history.map(({ title }) => title)).toEqual(
      getExpectedTitles(`${name} has 20% battery left`, `${name} has 10% battery left`),
    );
  });

  test('chimes once and keeps the sound while the Baby Device heats up', async () => {
    const { babyDevice, platform } = await createDevices();

    for (const thermalState of ['serious', 'fair', 'serious', 'critical'] as const) {
      babyDevice.platform.power.setThermalState(thermalState);
      await advanceTime(1_000);
    }

    expect(platform.audioSession.chimeCount).toBe(1);
    expect(platform.webRtc.getReception().isAudible).toBe(true);
    expect(platform.notifier.history.map(({ title }) => title)).toEqual(
      getExpectedTitles('Nursery: the phone is too warm'),
    );
  });

  test('raises no alarm when only the video stops', async () => {
    const { babyDevice, monitor, platform } = await createDevices();

    babyDevice.platform.capture.isOpenFailing.camera = true;
    babyDevice.platform.capture.stopCamera();
    await advanceTime(15_000);

    expect(monitor.state.link.status).toBe('live');
    expect(platform.haptics.vibrationCount + platform.audioSession.chimeCount).toBe(0);
  });
});

test('reports a frozen picture within 2 s', async () => {
  const { babyDevice, monitor } = await createLiveDevices(testbed);

  babyDevice.platform.capture.stopCamera();
  await advanceTime(2_000);

  expect(monitor.state).toMatchObject({ link: { status: 'live' }, video: { status: 'paused' } });
});

test('plays video again after capture stopped with no event', async () => {
  const { babyDevice, monitor } = await createLiveDevices(testbed);

  babyDevice.platform.capture.stopCamera();
  await advanceTime(6_000);

  expect(monitor.state.video.status).toBe('playing');
});

test('lowers the quality, then stops the video, as the Baby Device heats up', async () => {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed);
  const videoHeights = [];

  for (const thermalState of ['fair', 'serious', 'critical'] as const) {
    babyDevice.platform.power.setThermalState(thermalState);
    await advanceTime(2_000);
    videoHeights.push(parentDevice.platform.webRtc.getReception().videoHeight);
  }

  expect(videoHeights).toEqual([720, 480, null]);
});

test('chimes once for a battery that oscillates around a warning level on a weak charger', async () => {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed);

  for (const batteryLevel of [0.1, 0.11, 0.1, 0.11, 0.1]) {
    babyDevice.platform.power.battery = { batteryLevel, isCharging: true };
    await advanceTime(5_000);
  }

  expect(parentDevice.platform.audioSession.chimeCount).toBe(1);
});

test('chimes again for a battery that was charged in between', async () => {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed);

  for (const batteryLevel of [0.2, 0.3, 0.2]) {
    babyDevice.platform.power.battery = { batteryLevel, isCharging: false };
    await advanceTime(5_000);
  }

  expect(parentDevice.platform.audioSession.chimeCount).toBe(2);
});

test('chimes again when a low battery is unplugged again', async () => {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed);

  for (const isCharging of [false, true, false]) {
    babyDevice.platform.power.battery = { batteryLevel: 0.08, isCharging };
    await advanceTime(5_000);
  }

  expect(parentDevice.platform.audioSession.chimeCount).toBe(2);
});
