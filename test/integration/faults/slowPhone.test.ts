import { advanceTime, createLiveDevices, createPairedDevices } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const testbed = setUpTestbed();

/** Delays each receiver's statistics by the entries of `delaysMs`, in rotation. */
function delayStatistics({ platform }: TestDevice, delaysMs: number[]) {
  const transceivers = platform.webRtc.listOpenTransceivers();
  for (const { receiver } of transceivers) {
    const getStats = receiver.getStats.bind(receiver);
    let callCount = 0;
    receiver.getStats = async () => {
      callCount += 1;
      await new Promise((resolve) => setTimeout(resolve, delaysMs[callCount % delaysMs.length]));
      return getStats();
    };
  }
}

test.each([
  { delaysMs: [700] },
  { delaysMs: [1_200] },
  { delaysMs: [0, 0, 0, 1_200] },
  { delaysMs: [0, 0, 0, 0, 0, 3_000] },
])('statistics that take $delaysMs ms raise no alarm while audio plays', async ({ delaysMs }) => {
  const { parentDevice } = await createLiveDevices(testbed);

  delayStatistics(parentDevice, delaysMs);
  await advanceTime(40_000);

  expect(parentDevice.platform.haptics.vibrationCount).toBe(0);
});

test('slow statistics raise no alarm before the audio has first been stable', async () => {
  const { parentDevice, cameraId } = await createPairedDevices(testbed);
  parentDevice.parent.monitoring.startMonitoring(cameraId);
  await advanceTime(500);

  delayStatistics(parentDevice, [700]);
  await advanceTime(15_000);

  expect(parentDevice.platform.haptics.vibrationCount).toBe(0);
});

test.each<[string, (babyDevice: TestDevice, hasFault: boolean) => void]>([
  ['link', ({ platform }, hasFault) => platform.host.setBlocked('udp', hasFault)],
  [
    'microphone',
    ({ platform }, hasFault) => platform.capture.setMicrophoneCondition(hasFault ? 'silent' : 'working'),
  ],
])('slow statistics do not hide a %s that fails for 3 of every 6 s', async (_, setFault) => {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed);
  delayStatistics(parentDevice, [0, 0, 0, 1_200]);

  for (let index = 0; index < 10; index += 1) {
    setFault(babyDevice, index % 2 === 0);
    await advanceTime(3_000);
  }

  expect(parentDevice.platform.audioSession.isAlarmPlaying).toBe(true);
});

test('statistics that are always stale do not hide a link that delivers audio only in bursts', async () => {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed);
  delayStatistics(parentDevice, [900]);

  for (let burstCount = 0; burstCount < 10; burstCount += 1) {
    babyDevice.platform.host.setBlocked('udp', true);
    await advanceTime(1_500);
    babyDevice.platform.host.setBlocked('udp', false);
    await advanceTime(100);
  }

  expect(parentDevice.platform.audioSession.isAlarmPlaying).toBe(true);
});
