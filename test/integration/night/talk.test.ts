import { playCry } from '../../support/playCry';
import {
  advanceTime,
  createLiveDevices,
  recordNotices,
  setForeground,
  type PairOptions,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const testbed = setUpTestbed();
const TALKING = { isVoiceSent: true, isVoiceAudible: true, isCameraAudible: false };
const LISTENING = { isVoiceSent: false, isVoiceAudible: false, isCameraAudible: true };

async function createDevices(options?: PairOptions) {
  const devices = await createLiveDevices(testbed, options);
  const { babyDevice, parentDevice, monitor } = devices;
  function getAudioFlow() {
    const { isAudioFlowing, isAudible } = babyDevice.platform.webRtc.getReception();
    const isCameraAudible = parentDevice.platform.webRtc.getReception().isAudible;
    return { isVoiceSent: isAudioFlowing, isVoiceAudible: isAudible, isCameraAudible };
  }
  async function pressTalk() {
    await monitor.talkback.start();
    await advanceTime(500);
  }
  return { ...devices, getAudioFlow, pressTalk };
}

test('negotiates receive-only audio, and opens no microphone, before the first Talk', async () => {
  const { parentDevice } = await createDevices();
  const { webRtc, capture } = parentDevice.platform;

  const transceivers = webRtc.listOpenTransceivers();

  expect(transceivers.map(({ currentDirection }) => currentDirection)).toEqual(['recvonly', 'recvonly']);
  expect(capture.openMicrophones).toEqual([]);
});

test('sends the voice, half-duplex, while Talk is held', async () => {
  const { getAudioFlow, pressTalk } = await createDevices();

  await pressTalk();

  expect(getAudioFlow()).toEqual(TALKING);
});

test('sends the voice again at a second press', async () => {
  const { monitor, getAudioFlow, pressTalk } = await createDevices();
  await pressTalk();
  monitor.talkback.stop();

  await pressTalk();

  expect(getAudioFlow()).toEqual(TALKING);
});

test('sends nothing after a press that ends before the microphone has opened', async () => {
  const { monitor, getAudioFlow } = await createDevices();

  void monitor.talkback.start();
  await Promise.resolve();
  monitor.talkback.stop();
  await advanceTime(500);

  expect(getAudioFlow()).toEqual(LISTENING);
});

describe.each(['android', 'ios'] as const)('on %s', (operatingSystem) => {
  type Devices = Awaited<ReturnType<typeof createDevices>>;

  test.each<[string, number, (devices: Devices) => unknown]>([
    ['Talk is released', 0, ({ monitor }) => monitor.talkback.stop()],
    ['the app enters the background', 0, ({ parentDevice }) => setForeground(parentDevice, false)],
    ['the connection is lost', 8_000, ({ babyDevice }) => babyDevice.platform.transport.resetConnections()],
    ['Talk is held for a minute', 60_000, () => undefined],
  ])('listens again after %s', async (_, durationMs, endTalk) => {
    const devices = await createDevices({ parent: { operatingSystem } });
    await devices.pressTalk();

    await endTalk(devices);
    await advanceTime(durationMs);

    expect(devices.getAudioFlow()).toEqual(LISTENING);
    expect(devices.babyDevice.baby.viewers.state.viewers).toMatchObject([{ isTalking: false }]);
  });
});

test('raises neither a sound alert nor the alarm', async () => {
  const { babyDevice, parentDevice, cameraId, monitor, pressTalk } = await createDevices();
  parentDevice.parent.cameras.updateView(cameraId, { muted: true });

  await pressTalk();
  await playCry(babyDevice, 14_000);
  monitor.talkback.stop();
  await advanceTime(3_000);

  expect(monitor.state.sound).toMatchObject({ status: 'quiet', lastSoundAt: null });
  expect(parentDevice.platform.haptics.vibrationCount).toBe(0);
});

test('does not talk on the press that raises the permission prompt', async () => {
  const { parentDevice, getAudioFlow, pressTalk } = await createDevices({
    parent: { permissions: { microphone: 'undetermined' } },
  });

  await pressTalk();

  expect(parentDevice.platform.permissions.shownPrompts).toEqual(['microphone']);
  expect(getAudioFlow()).toEqual(LISTENING);
});

test.each([
  ['denied', 'permissionDenied'],
  ['granted', 'microphoneUnavailable'],
] as const)(
  'keeps listening when a microphone with permission %s cannot open',
  async (microphone, reason) => {
    const { parentDevice, getAudioFlow, pressTalk } = await createDevices({
      parent: { permissions: { microphone } },
    });
    const notices = recordNotices(parentDevice);
    parentDevice.platform.capture.isOpenFailing.microphone = true;

    await pressTalk();

    expect(getAudioFlow()).toEqual(LISTENING);
    expect(notices).toEqual([{ type: 'talkbackFailed', reason }]);
  },
);
