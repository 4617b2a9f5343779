import { advanceScreens } from '../support/screens/advanceScreens';
import {
  CONNECTION_MS,
  MARKUP_NAME,
  openBothApps,
  openCameraList,
  openLiveView,
  startWatching,
} from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

describe('the Camera List', () => {
  test('shows when a camera that went offline was last seen', async () => {
    const { babyDevice, parent } = await openCameraList(testbed);

    babyDevice.kill();
    await advanceScreens(2 * 60_000);

    expect(parent.screen.getByText(/^Offline · last seen 2 min/)).toBeOnTheScreen();
  });

  test('starts sound without video on "Listen"', async () => {
    const { parent } = await openBothApps(testbed);

    await parent.pressButtons('Options for Nursery', 'Listen');
    await advanceScreens(CONNECTION_MS);

    expect(parent.platform.webRtc.getReception()).toMatchObject({ isAudible: true, isVideoFlowing: false });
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
