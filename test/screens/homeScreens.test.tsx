import { createCamera } from '../../dev/fakes/media/cameraTables';
import { createLiveDevices } from '../support/scenarios';
import { advanceScreens } from '../support/screens/advanceScreens';
import {
  CONNECTION_MS,
  openBabyHome,
  openBothApps,
  openCameraList,
  openLiveView,
  startWatching,
} from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

/** Holds markup, i18next syntax, a replacement pattern and an SQL quote. */
const MARKUP_NAME = "<b>{{name}}$t(common.back)$&'👶";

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

describe('the Camera List', () => {
  test('shows when a camera that went offline was last seen', async () => {
    const { babyDevice, parent } = await openCameraList(testbed);

    babyDevice.kill();
    await advanceScreens(2 * 60_000);

    expect(parent.screen.getByText(/^Offline · last seen 2 min/)).toBeOnTheScreen();
  });

  test('starts sound without video on "Listen", which the Baby Device tells from watching', async () => {
    const { baby, parent } = await openBothApps(testbed);

    await parent.pressButtons('Options for Nursery', 'Listen');
    await advanceScreens(CONNECTION_MS);

    expect(parent.platform.webRtc.getReception()).toMatchObject({ isAudible: true, isVideoFlowing: false });
    expect(baby.screen.getByText('1 listening · Bedroom phone')).toBeOnTheScreen();
  });

  test('keeps the sound after going back, until Stop on its bar', async () => {
    const { parent } = await openLiveView(testbed);

    await parent.pressButtons('Back');
    expect(parent.screen.getByText('Listening to Nursery')).toBeOnTheScreen();
    expect(parent.platform.webRtc.getReception().isAudible).toBe(true);
    await parent.pressButtons('Stop listening');

    expect(parent.platform.webRtc.getReception().isAudible).toBe(false);
  });

  test('reports a camera that was left before it was live', async () => {
    const { babyDevice, parent } = await openCameraList(testbed);
    babyDevice.kill();
    await startWatching(parent);

    await parent.pressButtons('Back');

    expect(parent.screen.getByText('Not monitoring Nursery')).toBeOnTheScreen();
  });

  test.each([
    { answer: 'Cancel', countText: '1/16 paired', isAudible: true },
    { answer: 'Delete', countText: '0/16 paired', isAudible: false },
  ])(
    'asks before a deletion, and shows "$countText" after $answer',
    async ({ answer, countText, isAudible }) => {
      const { parent } = await openLiveView(testbed);

      await parent.pressButtons('Back', 'Options for Nursery', 'Delete');
      expect(parent.screen.getByText('Delete Nursery?')).toBeOnTheScreen();
      await parent.pressButtons(answer);

      expect(parent.screen.getByText(countText)).toBeOnTheScreen();
      expect(parent.platform.webRtc.getReception()).toMatchObject({ isAudible });
    },
  );
});

describe('renaming a camera', () => {
  async function enterCameraName(name: string) {
    const { parent } = await openCameraList(testbed);
    await parent.pressButtons('Options for Nursery', 'Rename');
    await parent.enterText('Name', name);
    return parent;
  }

  test('stores a name with markup as trimmed text', async () => {
    const parent = await enterCameraName(`  ${MARKUP_NAME} `);
    await parent.pressButtons('Save');

    const relaunchedParent = await testbed.relaunchApp(parent);
    await relaunchedParent.pressButtons(`Options for ${MARKUP_NAME}`, 'Delete');

    expect(relaunchedParent.screen.getByText(`Delete ${MARKUP_NAME}?`)).toBeOnTheScreen();
  });

  test.each([
    { name: '   ', message: 'Enter a name.' },
    { name: 'a'.repeat(31), message: 'Use 30 characters or fewer.' },
  ])('refuses a name with "$message"', async ({ name, message }) => {
    const parent = await enterCameraName(name);

    await parent.pressButtons('Save');

    expect(parent.screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('asks before it discards the typed name', async () => {
    const parent = await enterCameraName('Attic');

    await parent.pressButtons('Close', 'Keep editing');

    expect(parent.screen.getByLabelText('Name')).toHaveDisplayValue('Attic');
  });

  test('reports a failed save and keeps the typed name', async () => {
    const parent = await enterCameraName('Attic');
    parent.platform.database.remainingWriteCount = 0;

    await parent.pressButtons('Save');

    expect(parent.screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(parent.screen.getByLabelText('Name')).toHaveDisplayValue('Attic');
  });
});
