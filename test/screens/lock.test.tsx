import { advanceScreens } from '../support/screens/advanceScreens';
import { installAndroidBack } from '../support/screens/installAndroidBack';
import { openLiveView } from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

describe('the lock', () => {
  test('stays locked after holds that each last under 2 seconds', async () => {
    const { parent } = await openLiveView(testbed);
    await parent.pressButtons('Lock');

    await parent.holdButton('Hold to unlock', 1_900);
    await parent.holdButton('Hold to unlock', 1_900);
    await advanceScreens(1_000);

    expect(parent.screen.getByLabelText(/^Screen locked/)).toBeOnTheScreen();
  });

  test('reopens the locked view after a restart', async () => {
    const { parent } = await openLiveView(testbed);
    await parent.pressButtons('Lock');

    const relaunchedParent = await testbed.relaunchApp(parent);
    expect(relaunchedParent.screen.getByRole('button')).toHaveAccessibleName('Hold to unlock');
    await relaunchedParent.holdButton('Hold to unlock', 2_000);

    expect(relaunchedParent.screen.getByRole('heading', { name: 'Nursery' })).toBeOnTheScreen();
    expect(relaunchedParent.screen.getByText('Live')).toBeOnTheScreen();
  });

  test('blocks the iOS back swipe', async () => {
    const { parent } = await openLiveView(testbed);
    const listSwipeableScreens = () => parent.screen.UNSAFE_queryAllByProps({ gestureEnabled: true });
    expect(listSwipeableScreens()).not.toHaveLength(0);

    await parent.pressButtons('Lock');

    expect(listSwipeableScreens()).toHaveLength(0);
  });

  test.each([
    { launchName: 'the same launch', isRestarted: false },
    { launchName: 'the next launch', isRestarted: true },
  ])('blocks Android Back in $launchName, until it is unlocked', async ({ isRestarted }) => {
    const pressBack = installAndroidBack();
    const { parent: firstLaunch } = await openLiveView(testbed);
    await firstLaunch.pressButtons('Lock');
    const parent = isRestarted ? await testbed.relaunchApp(firstLaunch) : firstLaunch;

    expect(await pressBack()).toEqual({ hasExited: false });
    await parent.holdButton('Hold to unlock', 2_000);
    expect(parent.screen.getByRole('heading', { name: 'Nursery' })).toBeOnTheScreen();
    await pressBack();

    expect(parent.screen.getByRole('heading', { name: 'Cameras' })).toBeOnTheScreen();
  });
});
