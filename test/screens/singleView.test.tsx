import { fireEvent } from '@testing-library/react-native';
import { advanceScreens } from '../support/screens/advanceScreens';
import { installAndroidBack } from '../support/screens/installAndroidBack';
import {
  CONNECTION_MS,
  openBothApps,
  openLiveView,
  playSound,
  startWatching,
} from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const LOCK_LABEL = /^Screen locked/;

const testbed = setUpScreenTestbed();

describe('a remote control', () => {
  test('sets the zoom and the quality of the Baby Device', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);

    fireEvent(parent.screen.getByLabelText('Zoom'), 'valueChange', 2.5);
    await parent.pressControl('radio', 'High');

    expect(babyDevice.platform.capture.camera).toMatchObject({ zoom: 2.5, constraints: { height: 1080 } });
  });

  test('is pending while no reply arrives, then reverts with a toast', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);
    babyDevice.platform.host.setBlocked('tcp', true);

    await parent.pressControl('radio', 'High');
    expect(parent.screen.getByRole('radio', { name: 'High', checked: false })).toBeBusy();
    await advanceScreens(5_000);

    expect(parent.screen.getByRole('radio', { name: 'High', checked: false })).not.toBeBusy();
    expect(parent.screen.getByText('The change didn’t go through')).toBeOnTheScreen();
  });
});

describe('the local controls', () => {
  test('rotate in steps of 90°', async () => {
    const { parent } = await openLiveView(testbed);

    for (const rotation of [90, 180, 270, 0]) {
      await parent.pressButtons('Rotate');
      expect(parent.screen.getByTestId('video')).toHaveProp('rotation', rotation);
    }
  });

  test('are restored after a restart', async () => {
    const { parent } = await openLiveView(testbed);
    await parent.pressButtons('Rotate', 'Fill the screen', 'Mute Nursery');
    await parent.pressControl('switch', 'Mirror');
    await parent.pressButtons('Stop');

    const relaunchedParent = await testbed.relaunchApp(parent);
    await startWatching(relaunchedParent);

    const { screen, platform } = relaunchedParent;
    expect(screen.getByTestId('video').props).toMatchObject({ rotation: 90, fit: 'fill', mirrored: true });
    expect(screen.getByRole('button', { name: 'Unmute Nursery' })).toBeOnTheScreen();
    expect(platform.webRtc.getReception()).toMatchObject({ isAudioFlowing: true, isAudible: false });
  });
});

describe('the lock', () => {
  test('is not opened by holds that each last under 2 seconds', async () => {
    const { parent } = await openLiveView(testbed);
    await parent.pressButtons('Lock');

    await parent.holdButton('Hold to unlock', 1_900);
    await parent.holdButton('Hold to unlock', 1_900);
    await advanceScreens(1_000);

    expect(parent.screen.getByLabelText(LOCK_LABEL)).toBeOnTheScreen();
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
  ])('blocks Android Back in $launchName, until it is opened', async ({ isRestarted }) => {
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

describe('Talk', () => {
  test('is heard and shown on the Baby Device only while it is held', async () => {
    const { baby, parent } = await openBothApps(testbed);
    await startWatching(parent);
    const talkButton = parent.screen.getByRole('button', { name: 'Talk' });

    fireEvent(talkButton, 'pressIn');
    await advanceScreens(CONNECTION_MS);
    expect(baby.screen.getByText('Talking · Bedroom phone')).toBeOnTheScreen();
    expect(baby.platform.webRtc.getReception().isAudible).toBe(true);
    fireEvent(talkButton, 'pressOut');
    await advanceScreens();

    expect(baby.screen.queryByText('Talking')).not.toBeOnTheScreen();
    expect(baby.platform.webRtc.getReception().isAudible).toBe(false);
  });

  test.each([
    { microphone: 'granted', message: 'Hold the button while you talk' },
    { microphone: 'denied', message: 'Allow the microphone in this phone’s Settings to talk.' },
  ] as const)('explains a tap while the microphone is $microphone', async ({ microphone, message }) => {
    const { parent } = await openLiveView(testbed, { parent: { permissions: { microphone } } });

    await parent.pressButtons('Talk');

    expect(parent.screen.getByText(message)).toBeOnTheScreen();
  });
});

test('Light stays in step on both devices', async () => {
  const { baby, parent } = await openBothApps(testbed);
  await startWatching(parent);
  await parent.pressButtons('Light');

  await parent.pressControl('radio', 'Bright');
  expect(parent.screen.getByRole('radio', { name: 'Bright' })).toBeChecked();
  expect(baby.platform.display.brightness).toBe(1);
  await baby.pressButtons('Turn off light');

  expect(parent.screen.getByRole('radio', { name: 'Off' })).toBeChecked();
});

describe('sound', () => {
  test('changes the meter from "Quiet" to "Sound"', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);
    expect(parent.screen.getByText('Quiet')).toBeOnTheScreen();

    await playSound(babyDevice);

    expect(parent.screen.getByText('Sound')).toBeOnTheScreen();
  });

  test('from a muted camera can be snoozed', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);
    await parent.pressButtons('Mute Nursery');
    await playSound(babyDevice);

    await parent.pressButtons('Snooze for 20 minutes');

    expect(parent.screen.getByText('Muted · snoozed')).toBeOnTheScreen();
  });

  test('is listed in Activity, which the meter opens', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);
    await playSound(babyDevice);

    await parent.pressButtons('Sound');

    expect(parent.screen.getByRole('heading', { name: 'Activity' })).toBeOnTheScreen();
    expect(parent.screen.getByText(/^Now, for \d+ s$/)).toBeOnTheScreen();
  });
});

describe('night mode', () => {
  test('shows the picture only while there is sound', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);
    await parent.pressButtons('Night');
    expect(parent.screen.queryByTestId('video')).not.toBeOnTheScreen();

    await playSound(babyDevice);
    expect(parent.screen.getByTestId('video')).toBeOnTheScreen();
    await advanceScreens(12_000);

    expect(parent.screen.queryByTestId('video')).not.toBeOnTheScreen();
  });

  test('shows "Muted" for a muted camera', async () => {
    const { parent } = await openLiveView(testbed);

    await parent.pressButtons('Mute Nursery', 'Night');

    expect(parent.screen.getByText('Muted')).toBeOnTheScreen();
    expect(parent.screen.queryByText('Listening')).not.toBeOnTheScreen();
  });

  test('replaces "quiet" with a fault within 2 seconds', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);
    await parent.pressButtons('Night');
    expect(parent.screen.getByText('Nursery is quiet')).toBeOnTheScreen();

    babyDevice.platform.host.setWifiEnabled(false);
    await advanceScreens(2_000);

    expect(parent.screen.getByText(/Nursery/)).toHaveTextContent('You can’t hear Nursery');
    expect(parent.screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });
});
