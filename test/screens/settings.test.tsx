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

test('choosing a language in Settings translates the screen', async () => {
  const parent = await openEmptyCameraList(testbed);
  await parent.pressButtons('Settings', /^Language/);

  await parent.pressControl('radio', 'Deutsch');

  expect(parent.screen.getByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
});

test('the first launch uses the system language', async () => {
  const device = await testbed.installApp({ languageTags: ['ja-JP'] });

  expect(device.screen.getByText('この端末をどちらにしますか？')).toBeOnTheScreen();
});
