import { setUpNetwork } from './support/setUpNetwork';

const network = setUpNetwork();

test('alarms when the Baby process is killed, and recovers without pairing when it restarts', async () => {
  const { baby, parent } = await network.startLiveDevices();

  await baby.process.stop('SIGKILL');
  await parent.waitForAlarm();
  baby.relaunch();
  await parent.waitUntilLive();

  expect(parent.listTransitions()).toEqual(['reconnecting', 'alarmStarted', 'live', 'alarmStopped']);
});

// The kernel of a frozen process still accepts connections and acknowledges data.
test('alarms while the Baby process is frozen, and recovers when it continues', async () => {
  const { baby, parent } = await network.startLiveDevices();

  baby.process.sendSignal('SIGSTOP');
  await parent.waitForAlarm();
  baby.process.sendSignal('SIGCONT');
  await parent.waitUntilLive();

  expect(parent.listTransitions()).toEqual(['reconnecting', 'alarmStarted', 'live', 'alarmStopped']);
});
