import { startWatching } from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

test.each(['ios', 'android'] as const)(
  'a parent on %s gets from Role Choice to a live picture in at most 5 taps',
  async (operatingSystem) => {
    const { pin } = (await testbed.headless.startBaby()).baby.pairing.openOffer();
    const parent = await testbed.installApp({ operatingSystem });

    await parent.pressButtons('Parent Device', 'Continue', 'Add camera');
    await parent.enterText('6-digit PIN', pin);
    await parent.pressButtons('Done');
    await startWatching(parent);

    expect(parent.screen.getByText('Live')).toBeOnTheScreen();
    expect(parent.screen.getByTestId('video')).toBeOnTheScreen();
    expect(parent.platform.webRtc.getReception()).toMatchObject({ isAudible: true, isVideoFlowing: true });
    expect(parent.pressCount).toBeLessThanOrEqual(5);
  },
);

test('each new Baby Device takes a default name from its own deviceId', async () => {
  const { parent } = await testbed.headless.startParent();

  for (const device of [await testbed.installApp(), await testbed.installApp()]) {
    await device.pressButtons('Baby Device', 'Continue');
  }

  const { devices } = parent.discovery.state;
  expect(devices).toHaveLength(2);
  for (const { name, deviceId } of devices)
    expect(name).toBe(`Nursery ${deviceId.slice(0, 4).toUpperCase()}`);
});

describe('the Permissions Gate', () => {
  test.each([
    { roleName: 'Baby Device', permission: 'microphone', homeText: '0 watching' },
    { roleName: 'Parent Device', permission: 'localNetwork', homeText: 'No cameras yet' },
  ] as const)('rechecks $permission on return from Settings', async ({ roleName, permission, homeText }) => {
    const device = await testbed.installApp({ operatingSystem: 'ios' });
    device.platform.permissions.promptAnswers[permission] = 'denied';
    await device.pressButtons(roleName, 'Continue', 'Open Settings');

    device.platform.permissions.statuses[permission] = 'granted';
    await device.resumeApp();

    expect(device.platform.systemSettings.openedPages).toEqual(['app']);
    expect(device.screen.getByText(homeText)).toBeOnTheScreen();
  });

  test('admits a parent who refuses notifications and the microphone', async () => {
    const parent = await testbed.installApp({ operatingSystem: 'ios' });
    const { promptAnswers, shownPrompts } = parent.platform.permissions;
    promptAnswers.notifications = 'denied';
    promptAnswers.microphone = 'denied';

    await parent.pressButtons('Parent Device', 'Continue');

    expect(shownPrompts).toEqual(['notifications', 'microphone', 'localNetwork']);
    expect(parent.screen.getByText('No cameras yet')).toBeOnTheScreen();
  });

  test('replaces Baby Home at the launch after a permission was revoked', async () => {
    const babyDevice = await testbed.headless.startBaby();
    babyDevice.platform.permissions.statuses.camera = 'denied';

    const baby = await testbed.relaunchApp(babyDevice);

    expect(baby.screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('a damaged database', () => {
  async function launchWithDamagedDatabase() {
    const parentDevice = await testbed.headless.startParent();
    parentDevice.kill();
    parentDevice.platform.database.damageFile();
    return testbed.relaunchApp(parentDevice);
  }

  test('shows an error screen, and is not erased without confirmation', async () => {
    const device = await launchWithDamagedDatabase();

    await device.pressButtons('Erase and start over', 'Cancel', 'Try again');

    expect(device.screen.getByText('Your saved setup won’t open')).toBeOnTheScreen();
  });

  test('leads to Role Choice after a confirmed erase', async () => {
    const device = await launchWithDamagedDatabase();

    await device.pressButtons('Erase and start over', 'Erase');

    expect(device.screen.getByText('What will this phone be?')).toBeOnTheScreen();
  });
});
