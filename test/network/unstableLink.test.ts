import { setTimeout as sleep } from 'node:timers/promises';
import { setUpNetwork } from './support/setUpNetwork';

/** A gap shows as reconnecting after almost 2 s, so this many add up to more than the alarm's 10 s. */
const MAX_DROP_COUNT = 6;
/** Long enough for the session to survive, and too short for the sound to count as stable. */
const LINK_UP_DURATION_MS = 1_500;
const PACKET_LOSS_DURATION_MS = 30_000;

const network = setUpNetwork();

test('alarms on a link that drops every few seconds, although sound returns each time', async () => {
  const { parent } = await network.startLiveDevices();

  for (let dropCount = 0; dropCount < MAX_DROP_COUNT && !parent.getState()?.isAlarmPlaying; dropCount += 1) {
    network.router.dropPackets();
    await parent.waitForState({ status: 'reconnecting' });
    network.router.clearFaults();
    await parent.waitForState({ status: 'live' });
    await sleep(LINK_UP_DURATION_MS);
  }
  await parent.waitUntilLive();

  // The gaps can add up to the limit before the last one is long enough to show as reconnecting.
  expect(parent.listTransitions().join(' ')).toMatch(
    /^(reconnecting live )+(reconnecting alarmStarted|alarmStarted reconnecting) live (reconnecting live )*alarmStopped$/,
  );
});

test('raises no alarm at 10% packet loss', async () => {
  const { parent } = await network.startLiveDevices();

  network.router.dropPackets('numgen random mod 100 < 10');
  await sleep(PACKET_LOSS_DURATION_MS);
  await parent.waitUntilLive();

  expect(network.router.countDroppedPackets()).toBeGreaterThan(0);
  expect(parent.listTransitions()).not.toContain('alarmStarted');
});
