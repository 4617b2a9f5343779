import { setUpNetwork } from './support/setUpNetwork';

const network = setUpNetwork();

test('reconnects with media over TCP while UDP is dropped', async () => {
  const { parent } = await network.startLiveDevices();

  network.router.dropPackets('meta l4proto udp');
  await parent.waitForState({ status: 'reconnecting' });
  await parent.waitUntilLive();

  expect(parent.listStatuses()).toEqual(['reconnecting', 'live']);
});

test('alarms while TCP is dropped, and recovers afterwards', async () => {
  const { parent } = await network.startLiveDevices();

  network.router.dropPackets('meta l4proto tcp');
  await parent.waitForAlarm();
  network.router.clearFaults();
  await parent.waitUntilLive();

  expect(parent.listTransitions()).toEqual(['reconnecting', 'alarmStarted', 'live', 'alarmStopped']);
});

test('alarms while the session socket works and all media is dropped', async () => {
  const { baby, parent } = await network.startLiveDevices();
  const port = await baby.waitForPort();

  network.router.dropPackets(`tcp sport != ${port} tcp dport != ${port}`);
  network.router.dropPackets('meta l4proto udp');
  await parent.waitForAlarm();

  expect(parent.listTransitions()).toEqual(['reconnecting', 'alarmStarted']);
});
