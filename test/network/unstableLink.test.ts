import { setTimeout as sleep } from 'node:timers/promises';
import { setUpNetwork } from './support/setUpNetwork';

const MAX_DROP_COUNT = 10;
const PACKET_LOSS_DURATION_MS = 30_000;

const network = setUpNetwork();

test('alarms on a link that drops every few seconds, although sound returns each time', async () => {
  const { parent } = await network.startLiveDevices();

  for (let dropCount = 0; dropCount < MAX_DROP_COUNT && !parent.getState()?.isAlarmPlaying; dropCount += 1) {
    network.router.dropPackets();
    await parent.waitForState({ status: 'reconnecting' });
    network.router.clearFaults();
    await parent.waitForState({ status: 'live' });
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
