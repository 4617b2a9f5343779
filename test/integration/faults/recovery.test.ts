import {
  advanceTime,
  createLiveDevices,
  getMonitor,
  pairDevices,
  setForeground,
  unpairAllParents,
  type PairOptions,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const testbed = setUpTestbed();

async function createDevices(options?: PairOptions) {
  const devices = await createLiveDevices(testbed, options);
  const isAudible = () => devices.parentDevice.platform.webRtc.getReception().isAudible;
  return { ...devices, isAudible };
}

describe('retries', () => {
  test('wait 1, 2, 4, 8, 15 and 15 s', async () => {
    const { babyDevice, parentDevice } = await createDevices();
    const { connections } = parentDevice.platform.webRtc;
    const attemptSeconds = [];

    babyDevice.kill();
    for (let second = 1; second <= 45; second += 1) {
      const previousCount = connections.length;
      await advanceTime(1_000);
      if (connections.length > previousCount) attemptSeconds.push(second);
    }

    expect(attemptSeconds).toEqual([1, 3, 7, 15, 30, 45]);
  });

  test('wait 1 s again after 5 s of audio', async () => {
    const { babyDevice, parentDevice } = await createDevices();
    babyDevice.kill();
    await advanceTime(31_000);
    await babyDevice.restart();
    await advanceTime(6_000);
    const previousCount = parentDevice.platform.webRtc.connections.length;

    babyDevice.kill();
    await advanceTime(1_000);

    expect(parentDevice.platform.webRtc.connections).toHaveLength(previousCount + 1);
  });

  test.each([7_000, 9_500, 32_000])(
    'start at once when the camera is announced after %i ms',
    async (outageMs) => {
      const { babyDevice, isAudible } = await createDevices();
      babyDevice.platform.host.setWifiEnabled(false);
      await advanceTime(outageMs);

      babyDevice.platform.host.setWifiEnabled(true);
      await advanceTime(100);

      expect(isAudible()).toBe(true);
    },
  );

  test('start at once when Wi-Fi returns', async () => {
    const { parentDevice, isAudible } = await createDevices();
    parentDevice.platform.host.setBlocked('multicast', true);
    parentDevice.platform.host.setWifiEnabled(false);
    await advanceTime(40_000);

    parentDevice.platform.host.setWifiEnabled(true);
    await advanceTime(100);

    expect(isAudible()).toBe(true);
  });

  test('cancel a pending connect when the app enters the foreground', async () => {
    const { babyDevice, parentDevice, isAudible } = await createDevices();
    await setForeground(parentDevice, false);
    parentDevice.platform.host.setBlocked('multicast', true);
    babyDevice.platform.host.setWifiEnabled(false);
    await advanceTime(7_000);
    babyDevice.platform.host.setWifiEnabled(true);

    await setForeground(parentDevice, true);
    await advanceTime(100);

    expect(isAudible()).toBe(true);
    expect(parentDevice.platform.countResources()).toMatchObject({ sockets: 1, peerConnections: 1 });
  });

  test('use the saved address when discovery finds nothing', async () => {
    const { babyDevice, parentDevice, isAudible } = await createDevices();
    parentDevice.platform.host.setBlocked('multicast', true);

    await babyDevice.restart();
    await parentDevice.restart();
    await advanceTime(100);

    expect(isAudible()).toBe(true);
  });
});

describe('reconnects with no alarm', () => {
  type Devices = Awaited<ReturnType<typeof createDevices>>;

  test.each<[string, (devices: Devices) => unknown]>([
    ['a reset that emits no event', ({ babyDevice }) => babyDevice.platform.transport.resetConnections()],
    ['a restart of the Baby app', ({ babyDevice }) => babyDevice.restart()],
    [
      'a new parent address',
      ({ parentDevice }) => testbed.network.assignNewAddress(parentDevice.platform.host),
    ],
    [
      'a new camera address that resolves to IPv6 only',
      ({ babyDevice, parentDevice }) => {
        parentDevice.platform.discovery.resolvesIpv6Only = true;
        testbed.network.assignNewAddress(babyDevice.platform.host);
      },
    ],
  ])('after %s', async (_, injectFault) => {
    const devices = await createDevices();

    await injectFault(devices);
    await advanceTime(15_000);

    expect(devices.isAudible()).toBe(true);
    expect(devices.parentDevice.platform.haptics.vibrationCount).toBe(0);
  });
});

test('recovers from a link that failed during a microphone fault', async () => {
  const { babyDevice, monitor } = await createDevices();
  babyDevice.platform.capture.setMicrophoneCondition('taken');
  await advanceTime(2_000);
  babyDevice.platform.host.setBlocked('udp', true);
  await advanceTime(20_000);

  babyDevice.platform.host.setBlocked('udp', false);
  babyDevice.platform.capture.setMicrophoneCondition('working');
  await advanceTime(20_000);

  expect(monitor.state.link.status).toBe('live');
});

test.each([
  ['ios', 'paused'],
  ['android', 'playing'],
] as const)(
  'a Baby app in the background on %s keeps its sound, with video %s',
  async (operatingSystem, status) => {
    const { babyDevice, monitor } = await createDevices({ baby: { operatingSystem } });

    await setForeground(babyDevice, false);
    await advanceTime(12_000);

    expect(monitor.state).toMatchObject({ link: { status: 'live' }, video: { status } });
  },
);

describe('the previous peer connection', () => {
  test.each([
    ['ios', 1],
    ['android', 0],
  ] as const)('on %s leaves %i open during an outage', async (operatingSystem, expectedCount) => {
    const { babyDevice, parentDevice } = await createDevices({ parent: { operatingSystem } });

    babyDevice.kill();
    await advanceTime(20_000);

    expect(parentDevice.platform.webRtc.openConnections).toHaveLength(expectedCount);
  });

  test('closes on iOS when its replacement plays', async () => {
    const { babyDevice, parentDevice } = await createDevices({ parent: { operatingSystem: 'ios' } });
    const { webRtc } = parentDevice.platform;

    await babyDevice.restart();
    await advanceTime(2_000);

    expect(webRtc.openConnections.map(({ id }) => id)).toEqual([webRtc.connections.at(-1)?.id]);
  });
});

describe('the secret', () => {
  test('is read again, and not deleted, after a read error', async () => {
    const { parentDevice, cameraId, isAudible } = await createDevices();
    parentDevice.app.profile.setRole('baby', 'Spare phone');
    await advanceTime(0);
    await parentDevice.restart();
    parentDevice.platform.secretStore.isReadable = false;
    parentDevice.app.profile.setRole('parent', 'Bedroom phone');
    await advanceTime(0);
    parentDevice.parent.monitoring.startMonitoring(cameraId);
    await advanceTime(2_000);
    expect(getMonitor(parentDevice, cameraId).state.link.hint).toBe('secretUnreadable');

    parentDevice.platform.secretStore.isReadable = true;
    await advanceTime(2_000);

    expect(isAudible()).toBe(true);
  });

  test('of a new pairing reconnects an unpaired camera at once', async () => {
    const { babyDevice, parentDevice, isAudible } = await createDevices();
    await unpairAllParents(babyDevice);
    await advanceTime(20_000);

    await pairDevices(babyDevice, parentDevice);
    await advanceTime(100);

    expect(isAudible()).toBe(true);
  });
});
