import { setUpNetwork } from './support/setUpNetwork';

const network = setUpNetwork();

test('connects to the saved address while multicast is dropped', async () => {
  const { baby, parent } = await network.startLiveDevices();
  network.router.dropPackets('ip daddr 224.0.0.0/4');

  // A restart empties the parent's mDNS cache, and makes the Baby Device bind its port again.
  for (const device of [parent, baby]) await device.process.stop();
  baby.relaunch();
  await baby.waitForPort();
  parent.relaunch();
  await parent.watchCamera();

  expect(parent.getState()).toMatchObject({ status: 'live', discoveredDevices: [] });
});

test.each(['baby', 'parent'] as const)('reconnects after the %s gets a new IP address', async (role) => {
  const devices = await network.startLiveDevices();
  const { parent } = devices;

  devices[role].host.changeAddress();
  await parent.waitForState({ status: 'reconnecting' });
  await parent.waitUntilLive();

  expect(parent.listStatuses()).toEqual(['reconnecting', 'live']);
});

test('alarms while the Baby Device has no Wi-Fi, and recovers when it returns', async () => {
  const { baby, parent } = await network.startLiveDevices();

  baby.host.disableWifi();
  await baby.process.waitForLine('Waiting for a local address', baby.process.outputLines.length);
  await parent.waitForAlarm();
  baby.host.enableWifi();
  await parent.waitUntilLive();

  expect(parent.listTransitions()).toEqual(['reconnecting', 'alarmStarted', 'live', 'alarmStopped']);
});
