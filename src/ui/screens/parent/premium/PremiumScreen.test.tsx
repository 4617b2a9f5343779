import { openLiveGrid, startWatching } from '../../../../../test/support/screens/screenScenarios';
import { setUpScreenTestbed } from '../../../../../test/support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

test('starts the camera whose "Listen" led to the purchase', async () => {
  const { parent, listAudibleStates } = await openLiveGrid(testbed, 3);
  await parent.pressButtons('Back', 'Options for Room 3', 'Listen', 'Keep them all with Premium');

  await startWatching(parent, 'Buy Premium');

  expect(listAudibleStates()).toEqual([true, true, true]);
});
