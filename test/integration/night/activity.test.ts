import { MAX_BAR_COUNT } from '../../../src/core/parent/sound/ActivityChart';
import { ActivityLog, MAX_ENTRY_COUNT } from '../../../src/core/parent/sound/ActivityLog';
import { playCry } from '../../support/playCry';
import { advanceTime, createLiveDevices } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const testbed = setUpTestbed();

async function playCryAndGap(babyDevice: TestDevice) {
  await playCry(babyDevice, 4_000);
  await advanceTime(12_000);
  babyDevice.kill();
  await advanceTime(8_000);
  await babyDevice.restart();
  await advanceTime(2_000);
}

test('lists sounds and gaps, newest first', async () => {
  const { babyDevice, monitor } = await createLiveDevices(testbed);

  await playCryAndGap(babyDevice);

  expect(monitor.sound.activity.getSummary()).toMatchObject({
    soundCount: 1,
    entries: [{ type: 'gap' }, { type: 'sound' }],
  });
});

test('counts a gap from the last audio, rounded up by at most 1.5 s', async () => {
  const { babyDevice, monitor } = await createLiveDevices(testbed);
  babyDevice.platform.host.setWifiEnabled(false);
  await advanceTime(10_500);

  babyDevice.platform.host.setWifiEnabled(true);
  await advanceTime(2_000);

  const { totalGapMs } = monitor.sound.activity.getSummary();
  expect(totalGapMs).toBeGreaterThanOrEqual(10_500);
  expect(totalGapMs).toBeLessThanOrEqual(12_000);
});

test('does not carry a sound over a long gap', async () => {
  const { babyDevice, monitor } = await createLiveDevices(testbed);
  await playCry(babyDevice, 4_000);
  babyDevice.kill();
  await advanceTime(60_000);

  await babyDevice.restart();
  await advanceTime(2_000);

  expect(monitor.sound.activity.getSummary().soundCount).toBe(1);
});

test('writes nothing to storage', async () => {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed);
  const { database, secretStore } = parentDevice.platform;
  database.remainingWriteCount = 100;
  secretStore.remainingWriteCount = 100;

  await playCryAndGap(babyDevice);

  expect([database.remainingWriteCount, secretStore.remainingWriteCount]).toEqual([100, 100]);
});

test('holds a week of sounds in a bounded number of entries and bars', () => {
  const minuteCount = 7 * 24 * 60;
  const log = new ActivityLog(0);

  for (let minute = 0; minute < minuteCount; minute += 1)
    log.record(minute * 60_000, minute % 2 ? 'sound' : 'quiet', 1);

  const { soundCount, entries, bars } = log.getSummary();
  expect(soundCount).toBe(minuteCount / 2);
  expect(entries).toHaveLength(MAX_ENTRY_COUNT);
  expect(bars.length).toBeLessThanOrEqual(MAX_BAR_COUNT);
});

test('charts the time before the first audio as a gap', () => {
  const log = new ActivityLog(0);

  log.record(10_000, 'quiet', 0);

  expect(log.getSummary().bars.map(({ hasGap }) => hasGap)).toEqual([true, true, false]);
});
