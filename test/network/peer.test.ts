import { setUpNetwork } from './support/setUpNetwork';

const network = setUpNetwork();

test('the peer pairs with a PIN that was requested with Enter, and names the parent', async () => {
  const baby = network.startBaby();
  const parent = network.startParent({ name: 'Kitchen tablet' });
  await baby.waitForPin();

  await parent.pairWithPin(await baby.requestNewPin());

  expect(await baby.process.waitForLine('Paired with ')).toBe('Kitchen tablet.');
});

test('Ctrl-C ends a streaming peer with exit code 0', async () => {
  const { baby } = await network.startLiveDevices();

  expect(await baby.process.stop('SIGINT')).toBe(0);
});

test('Ctrl-C tells the viewer that the camera has stopped', async () => {
  const { baby, parent } = await network.startLiveDevices();

  await baby.process.stop('SIGINT');
  await parent.waitForAlarm();

  expect(parent.listTransitions()).toEqual(['stopped', 'alarmStarted']);
});
