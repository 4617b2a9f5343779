import { setUpNetwork } from './support/setUpNetwork';

const network = setUpNetwork();

test.each(['baby', 'parent'] as const)(
  'alarms while only the packets from the %s are dropped, and recovers afterwards',
  async (sender) => {
    const devices = await network.startLiveDevices();
    const { parent } = devices;

    network.router.dropPackets(`ip saddr ${devices[sender].host.address}`);
    await parent.waitForAlarm();
    network.router.clearFaults();
    await parent.waitUntilLive();

    expect(parent.listTransitions()).toEqual(['reconnecting', 'alarmStarted', 'live', 'alarmStopped']);
  },
);
