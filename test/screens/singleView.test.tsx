import { fireEvent } from '@testing-library/react-native';
import { advanceScreens } from '../support/screens/advanceScreens';
import { CONNECTION_MS, openBothApps, openLiveView, startWatching } from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

describe('a remote control', () => {
  test('sets the zoom of the Baby Device', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);

    fireEvent(parent.screen.getByLabelText('Zoom'), 'valueChange', 2.5);
    await advanceScreens();

    expect(babyDevice.platform.capture.camera).toMatchObject({ zoom: 2.5 });
  });

  test('keeps a pending zoom when the quality changes', async () => {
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

describe('Light', () => {
  async function selectBrightLight() {
    const { baby, parent } = await openBothApps(testbed);
    await startWatching(parent);
    await parent.pressButtons('Light');
    await parent.pressControl('radio', 'Bright');
    return { baby, parent };
  }

  test('sets the screen brightness of the Baby Device', async () => {
    const { baby, parent } = await selectBrightLight();

    expect(parent.screen.getByRole('radio', { name: 'Bright' })).toBeChecked();
    expect(baby.platform.display.brightness).toBe(1);
  });

  test('stops showing a level as pending when no confirmation arrives', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);
    jest.spyOn(babyDevice.baby.screen, 'setNightLightLevel').mockImplementation();
    await parent.pressButtons('Light');
    await parent.pressControl('radio', 'Bright');

    await advanceScreens(5_000);

    expect(parent.screen.getByRole('radio', { name: 'Bright' })).not.toBeBusy();
  });

  test('shows "Off" after the Baby Device turns the light off', async () => {
    const { baby, parent } = await selectBrightLight();

    await baby.pressButtons('Turn off light');

    expect(parent.screen.getByRole('radio', { name: 'Off' })).toBeChecked();
  });
});
