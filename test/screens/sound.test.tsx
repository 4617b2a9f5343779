import { advanceScreens } from '../support/screens/advanceScreens';
import type { RenderedDevice } from '../support/screens/RenderedDevice';
import { openLiveGrid, openLiveView, playSound } from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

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

describe('with sound alerts off, a muted camera says so', () => {
  async function turnOffSoundAlerts(parent: RenderedDevice) {
    await parent.pressButtons('Back', 'Settings', 'Sound alerts');
    await parent.pressControl('switch', 'Sound alerts');
    await parent.pressButtons('Back', 'Back');
  }

  test.each([
    { location: 'in its row and in the monitoring bar', buttonNames: [], labelCount: 2 },
    { location: 'in its tile', buttonNames: ['Monitor'], labelCount: 1 },
    { location: 'in Single View', buttonNames: ['Nursery'], labelCount: 1 },
    { location: 'in night mode', buttonNames: ['Nursery', 'Night'], labelCount: 1 },
  ])('$location', async ({ buttonNames, labelCount }) => {
    const { parent } = await openLiveView(testbed);
    await parent.pressButtons('Mute Nursery');

    await turnOffSoundAlerts(parent);
    await parent.pressButtons(...buttonNames);

    expect(parent.screen.getAllByText('Muted · alerts off')).toHaveLength(labelCount);
  });

  test('by name in the monitoring bar while another camera is audible', async () => {
    const { parent } = await openLiveGrid(testbed, 2);
    await parent.pressButtons('Mute Room 2');

    await turnOffSoundAlerts(parent);

    expect(parent.screen.getByText('Muted, alerts off: Room 2')).toBeOnTheScreen();
  });
});
