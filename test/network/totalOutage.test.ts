import { setTimeout as sleep } from 'node:timers/promises';
import { setUpNetwork } from './support/setUpNetwork';

const OUTAGE_DURATION_MS = 40_000;

const network = setUpNetwork();

test('alarms, goes offline and recovers when all packets are dropped for 40 s', async () => {
  const { parent } = await network.startLiveDevices();

  network.router.dropPackets();
  await sleep(OUTAGE_DURATION_MS);
  network.router.clearFaults();
  await parent.waitUntilLive();

  expect(parent.listTransitions()).toEqual([
    'reconnecting',
    'alarmStarted',
    'offline',
    'live',
    'alarmStopped',
  ]);
});

test('the Baby Device shows an unreachable viewer as reconnecting, then removes it', async () => {
  const { baby } = await network.startLiveDevices();

  network.router.dropPackets();
  await baby.waitForViewers('none');

  expect(baby.listViewerTexts().slice(-3)).toEqual([
    'Bedroom phone (watching)',
    'Bedroom phone (reconnecting)',
    'none',
  ]);
});
