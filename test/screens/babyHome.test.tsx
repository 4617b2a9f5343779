import { createCamera } from '../../dev/fakes/media/cameraTables';
import { createLiveDevices } from '../support/scenarios';
import { advanceScreens } from '../support/screens/advanceScreens';
import {
  CONNECTION_MS,
  MARKUP_NAME,
  openBabyHome,
  openBothApps,
  startWatching,
} from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

async function openWatchedBabyHome(parentName = 'Bedroom phone') {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed.headless, {
    parent: { name: parentName },
  });
  const baby = await testbed.relaunchApp(babyDevice);
  await advanceScreens(CONNECTION_MS);
  return { baby, parentDevice };
}

describe('Baby Home', () => {
  test('lists only the lenses that the device has', async () => {
    const cameras = [createCamera(), createCamera({ deviceId: 'ultra-wide', fieldOfViewDegrees: 108 })];

    const baby = await openBabyHome(testbed, { cameras });

    expect(baby.screen.getByLabelText('Lens')).toHaveTextContent('0.5×1×');
  });

  test.each([
    { location: 'in dim mode', buttonName: 'Dim screen' },
    { location: 'above the Pairing Sheet', buttonName: 'Pair' },
    { location: 'in Settings', buttonName: 'Settings' },
  ])('keeps the viewer indicator $location', async ({ buttonName }) => {
    const { baby } = await openWatchedBabyHome();

    await baby.pressButtons(buttonName);

    expect(baby.screen.getByText('1 watching')).toBeOnTheScreen();
    expect(baby.screen.getByText(/Bedroom phone/)).toBeOnTheScreen();
  });

  test('shows a parent that receives no video as listening', async () => {
    const { baby, parent } = await openBothApps(testbed);

    await parent.pressButtons('Options for Nursery', 'Listen');
    await advanceScreens(CONNECTION_MS);

    expect(baby.screen.getByText('1 listening · Bedroom phone')).toBeOnTheScreen();
  });

  test('hides only its own preview in dim mode', async () => {
    const { baby, parentDevice } = await openWatchedBabyHome();

    await baby.pressButtons('Dim screen');
    expect(baby.screen.queryByTestId('video', { includeHiddenElements: true })).not.toBeOnTheScreen();
    expect(parentDevice.platform.webRtc.getReception().isVideoFlowing).toBe(true);
    await baby.pressButtons('Wake the screen');

    expect(baby.screen.getByTestId('video')).toBeOnTheScreen();
  });

  test('advertises the edited device name', async () => {
    const baby = await openBabyHome(testbed);

    await baby.pressButtons('Rename Nursery');
    await baby.enterText('Name', '子ども部屋');
    await baby.pressButtons('Save', 'Pair');

    expect(baby.screen.getByText('Discoverable nearby as “子ども部屋”')).toBeOnTheScreen();
  });
});

describe('unpairing a parent', () => {
  test('names who will be alarmed before it alarms them', async () => {
    const { baby, parent } = await openBothApps(testbed);
    await startWatching(parent);

    await baby.pressButtons('Settings', 'Paired parents', 'Unpair Bedroom phone');
    expect(baby.screen.getByText(/^The alarm will sound right away on Bedroom phone/)).toBeOnTheScreen();
    expect(parent.screen.getByText('Live')).toBeOnTheScreen();
    await baby.pressButtons('Unpair');

    expect(baby.screen.getByText('No parents yet')).toBeOnTheScreen();
    expect(parent.screen.getByText(/^The pairing ended at/)).toBeOnTheScreen();
  });

  test('is undone by "Pair again", which returns to a live Single View', async () => {
    const { baby, parent } = await openBothApps(testbed);
    await startWatching(parent);
    await baby.pressButtons('Settings', 'Paired parents', 'Unpair Bedroom phone', 'Unpair');
    await baby.pressButtons('Pair a Parent Device');

    await parent.pressButtons('Silence for 2 minutes', 'Pair again');
    await parent.enterText('6-digit PIN', baby.readPin());
    await advanceScreens(CONNECTION_MS);

    expect(parent.screen.getByText('Live')).toBeOnTheScreen();
  });

  test('shows a name with markup as text', async () => {
    const { baby } = await openWatchedBabyHome(MARKUP_NAME);

    await baby.pressButtons('Settings', 'Paired parents', `Unpair ${MARKUP_NAME}`);

    expect(baby.screen.getByText(`Unpair ${MARKUP_NAME}?`)).toBeOnTheScreen();
  });
});
