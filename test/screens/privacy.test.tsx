import { advanceScreens } from '../support/screens/advanceScreens';
import { CONNECTION_MS } from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

test('setup, pairing and watching call no web API', async () => {
  const webApi = jest.fn();
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Object.defineProperty(globalThis, name, { value: webApi });
  }

  const baby = await testbed.installApp();
  await baby.pressButtons('Baby Device', 'Continue', 'Pair');
  const parent = await testbed.installApp();
  await parent.pressButtons('Parent Device', 'Continue', 'Add camera');
  await parent.enterText('6-digit PIN', baby.readPin());
  await parent.pressButtons('Done');
  await parent.pressButtons(/^Nursery/);
  await advanceScreens(CONNECTION_MS);

  expect(parent.screen.getByText('Live')).toBeOnTheScreen();
  expect(webApi).not.toHaveBeenCalled();
});
