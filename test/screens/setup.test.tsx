import {
  openBabyHome,
  openBothApps,
  openCameraList,
  openEmptyCameraList,
  openLiveView,
  startWatching,
} from '../support/screens/screenScenarios';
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

describe('a role change', () => {
  test('needs no confirmation while nobody is connected', async () => {
    const baby = await openBabyHome(testbed);

    await baby.pressButtons('Settings', 'Role', 'Parent Device');

    expect(baby.screen.getByText('No cameras yet')).toBeOnTheScreen();
  });

  test('on a watched Baby Device names who will be alarmed before it alarms them', async () => {
    const { baby, parent } = await openBothApps(testbed);
    await startWatching(parent);

    await baby.pressButtons('Settings', 'Role', 'Parent Device');
    expect(baby.screen.getByText(/^The alarm will sound right away on Bedroom phone/)).toBeOnTheScreen();
    expect(parent.screen.getByText('Live')).toBeOnTheScreen();
    await baby.pressButtons('Change role');

    expect(parent.screen.getByText(/^That phone stopped being a Baby Device/)).toBeOnTheScreen();
  });

  test('on a monitoring parent names the camera, and Cancel keeps its sound', async () => {
    const { parent } = await openLiveView(testbed);

    await parent.pressButtons('Back', 'Settings', 'Role', 'Baby Device');
    expect(parent.screen.getByText('This phone will no longer hear Nursery.')).toBeOnTheScreen();
    await parent.pressButtons('Cancel');

    expect(parent.platform.webRtc.getReception().isAudible).toBe(true);
  });
});

describe('the night check', () => {
  test('is offered after the first pairing until it has been opened', async () => {
    const { parent } = await openCameraList(testbed);
    expect(parent.screen.getByText('Ready for tonight?')).toBeOnTheScreen();

    await parent.pressButtons('Night check', 'Back');

    expect(parent.screen.queryByText('Ready for tonight?')).not.toBeOnTheScreen();
  });

  test('opens the system page of a failed item, and passes on return', async () => {
    const parent = await openEmptyCameraList(testbed, { permissions: { notifications: 'denied' } });
    await parent.pressButtons('Settings', 'Night check', 'Open Settings');

    parent.platform.permissions.statuses.notifications = 'granted';
    await parent.resumeApp();

    expect(parent.platform.systemSettings.openedPages).toEqual(['notifications']);
    expect(parent.screen.getByText('Ready for the night')).toBeOnTheScreen();
  });

  test.each(['Stop the test', 'Back'])('plays the alarm from "Test the alarm" until "%s"', async (name) => {
    const parent = await openEmptyCameraList(testbed);

    await parent.pressButtons('Settings', 'Night check', 'Test the alarm');
    expect(parent.platform.audioSession.isAlarmPlaying).toBe(true);
    await parent.pressButtons(name);

    expect(parent.platform.audioSession.isAlarmPlaying).toBe(false);
  });

  test('shows a banner in the live view while an item fails', async () => {
    const { parent } = await openLiveView(testbed, { parent: { permissions: { notifications: 'denied' } } });

    expect(parent.screen.getByRole('alert')).toHaveTextContent('Notifications are off');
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
