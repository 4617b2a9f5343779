import { advanceScreens } from '../support/screens/advanceScreens';
import {
  CONNECTION_MS,
  getTile,
  openEmptyCameraList,
  openLiveGrid,
  openRefusedView,
  startWatching,
} from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

describe('Premium', () => {
  async function openPremiumScreen() {
    const parent = await openEmptyCameraList(testbed);
    await parent.pressButtons('Settings', 'Premium');
    return parent;
  }

  test('starts the 3rd tile once it is bought', async () => {
    const { parent } = await openLiveGrid(testbed, 3);

    await parent.pressButtons('Open Room 3', 'See Premium', 'Buy Premium', 'Done', 'Back');
    await advanceScreens(CONNECTION_MS);

    expect(parent.screen.getAllByText('Live')).toHaveLength(3);
  });

  test('admits a refused second parent once it is bought', async () => {
    const { secondParent } = await openRefusedView(testbed);

    await secondParent.pressButtons('See Premium', 'Buy Premium', 'Done');
    await advanceScreens(CONNECTION_MS);

    expect(secondParent.screen.getByText('Live')).toBeOnTheScreen();
  });

  test.each([
    { isOwned: true, message: 'Premium is yours' },
    { isOwned: false, message: 'No earlier purchase was found.' },
  ])('answers Restore with "$message" when isOwned is $isOwned', async ({ isOwned, message }) => {
    const parent = await openPremiumScreen();
    parent.platform.premiumStore.isOwned = isOwned;

    await parent.pressButtons('Restore');

    expect(parent.screen.getByText(message)).toBeOnTheScreen();
  });

  test('shows a toast and keeps the plan when the store fails', async () => {
    const parent = await openPremiumScreen();
    parent.platform.premiumStore.isReachable = false;

    await parent.pressButtons('Buy Premium', 'Close');

    expect(parent.screen.getByText('Couldn’t reach the store')).toBeOnTheScreen();
    expect(parent.screen.getByText('Free plan')).toBeOnTheScreen();
  });

  test('on expiry, names the stopped camera and covers its tile', async () => {
    const { parent, listAudibleStates } = await openLiveGrid(testbed, 3, { isPremium: true });

    parent.platform.premiumStore.isOwned = false;
    await parent.resumeApp();

    expect(parent.screen.getByText('No longer monitored: Room 3.')).toBeOnTheScreen();
    expect(getTile(parent, 2).getByText('Premium')).toBeOnTheScreen();
    expect(listAudibleStates()).toEqual([true, true, false]);
  });

  test('starts the camera whose "Listen" led to the purchase', async () => {
    const { parent, listAudibleStates } = await openLiveGrid(testbed, 3);
    await parent.pressButtons('Back', 'Options for Room 3', 'Listen', 'Keep them all with Premium');

    await startWatching(parent, 'Buy Premium');

    expect(listAudibleStates()).toEqual([true, true, true]);
  });
});
