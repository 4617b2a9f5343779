import { getTile, openLiveGrid, startWatching } from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

describe('the grid', () => {
  test('opens Single View from a tile on the same connection', async () => {
    const { parent } = await openLiveGrid(testbed, 1);
    const [connection] = parent.platform.webRtc.openConnections;

    await startWatching(parent, 'Open Room 1');

    expect(parent.screen.getByRole('heading', { name: 'Room 1' })).toBeOnTheScreen();
    expect(parent.platform.webRtc.openConnections).toContain(connection);
  });

  test('stops a camera whose tile is cleared', async () => {
    const { parent, listAudibleStates } = await openLiveGrid(testbed, 2);

    await parent.pressButtons('Replace or remove Room 1', 'Leave this view empty');

    expect(getTile(parent, 0).getByText('Choose camera')).toBeOnTheScreen();
    expect(listAudibleStates()).toEqual([false, true]);
  });

  test('restores its size and its assigned tiles after a restart', async () => {
    const { parent } = await openLiveGrid(testbed, 1);
    await parent.pressControl('radio', '9 views');
    await parent.pressElement(getTile(parent, 8).getByRole('button', { name: 'Choose camera' }));
    await parent.pressControl('radio', 'Room 1');
    await parent.pressButtons('Stop');

    const relaunchedParent = await testbed.relaunchApp(parent);
    await startWatching(relaunchedParent, 'Monitor');

    expect(getTile(relaunchedParent, 8).getByText('Live')).toBeOnTheScreen();
    expect(relaunchedParent.screen.getAllByText('Choose camera')).toHaveLength(8);
  });

  test('keeps the sound of a camera that a smaller layout hides, and names it in a bar', async () => {
    const { parent, listAudibleStates } = await openLiveGrid(testbed, 2);

    await parent.pressControl('radio', '1 view');

    expect(parent.screen.getByText('Listening to Room 2')).toBeOnTheScreen();
    expect(listAudibleStates()).toEqual([true, true]);
  });

  test('at the limit, stops only the camera that is chosen after "Watch this instead"', async () => {
    const { parent, listAudibleStates } = await openLiveGrid(testbed, 3);

    await parent.pressButtons('Open Room 3', 'Watch this instead');
    expect(listAudibleStates()).toEqual([true, true, false]);
    await startWatching(parent, 'Stop Room 2');
    await startWatching(parent, 'Back');

    expect(listAudibleStates()).toEqual([true, false, true]);
    expect(getTile(parent, 1).getByText('Premium')).toBeOnTheScreen();
  });
});
