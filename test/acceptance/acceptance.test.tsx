import { createIncorrectPin } from '../support/pairingScenarios';
import { createHousehold } from '../support/scenarios';
import { advanceScreens } from '../support/screens/advanceScreens';
import {
  CONNECTION_MS,
  getTile,
  openAddCamera,
  openBothApps,
  openLiveGrid,
  openPairingSheet,
  openRefusedView,
  startWatching,
} from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

test('acceptance 1: a first launch shows Role Choice, and no cameras are listed', async () => {
  const device = await testbed.installApp();

  expect(device.screen.getByRole('button', { name: 'Baby Device' })).toBeOnTheScreen();
  await device.pressButtons('Parent Device', 'Continue');
  expect(device.screen.getByText('No cameras yet')).toBeOnTheScreen();
  expect(device.screen.getByText('0/16 paired')).toBeOnTheScreen();
});

test('acceptance 2: a denied camera shows the Permissions Gate with "Open Settings", and no stream starts', async () => {
  const baby = await testbed.installApp();
  baby.platform.permissions.promptAnswers.camera = 'denied';

  await baby.pressButtons('Baby Device', 'Continue');

  expect(baby.screen.getByText(/^Camera access is turned off/)).toBeOnTheScreen();
  expect(baby.screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(baby.platform.countResources()).toMatchObject({ captureSources: 0, listeners: 0, publications: 0 });
});

test('acceptance 3: entering the PIN lists the camera, and the count shows "1/16"', async () => {
  const baby = await testbed.installApp();
  await baby.pressButtons('Baby Device', 'Continue', 'Pair');
  const parent = await testbed.installApp();
  await parent.pressButtons('Parent Device', 'Continue', 'Add camera');

  await parent.enterText('6-digit PIN', baby.readPin());
  await parent.enterText('Name', 'Crib');
  await parent.pressButtons('Done');

  expect(parent.screen.getByRole('button', { name: 'Crib' })).toHaveTextContent(/Online/);
  expect(parent.screen.getByText('1/16 paired')).toBeOnTheScreen();
});

test('acceptance 4: 5 wrong PINs invalidate the offer, and the Baby Device needs a new PIN', async () => {
  const baby = await openPairingSheet(testbed);
  const parent = await openAddCamera(testbed);
  const pin = baby.readPin();

  for (let index = 0; index < 5; index += 1) {
    expect(baby.readPin()).toBe(pin);
    await parent.enterText('6-digit PIN', createIncorrectPin(pin, index));
  }

  expect(baby.screen.getByText('Too many wrong tries')).toBeOnTheScreen();
  await parent.enterText('6-digit PIN', pin);
  expect(parent.screen.getByRole('alert')).toHaveTextContent(/Tap New PIN on the Baby Device/);
  await baby.pressButtons('New PIN');
  await parent.enterText('6-digit PIN', baby.readPin());
  expect(parent.screen.getByText('Paired')).toBeOnTheScreen();
});

test('acceptance 5: scanning the QR code of an expired offer fails with "Code expired"', async () => {
  const baby = await openPairingSheet(testbed);
  const qrCode = baby.readQrCode();
  await advanceScreens(5 * 60_000);
  const parent = await openAddCamera(testbed);

  await parent.pressControl('tab', 'Scan QR');
  await parent.scanQrCode(qrCode);

  expect(parent.screen.getByText('Code expired')).toBeOnTheScreen();
});

test('acceptance 6: with 16 cameras, Add Camera shows the limit message and offers no pairing', async () => {
  const { parentDevice } = await createHousehold(testbed.headless, 16);
  const parent = await testbed.relaunchApp(parentDevice);
  expect(parent.screen.getByText('16/16 paired')).toBeOnTheScreen();

  await parent.pressButtons('Add camera');

  expect(parent.screen.getByText(/^You can pair up to 16 cameras/)).toBeOnTheScreen();
  expect(parent.screen.queryAllByRole('tab')).toHaveLength(0);
  expect(parent.screen.queryByLabelText('6-digit PIN')).not.toBeOnTheScreen();
});

test('acceptance 7: on the free plan, 2 tiles play live and the 3rd shows the Premium overlay', async () => {
  const { parent, listAudibleStates } = await openLiveGrid(testbed, 3);

  expect(parent.screen.getByRole('radio', { name: '4 views' })).toBeChecked();
  for (const tileIndex of [0, 1]) {
    expect(getTile(parent, tileIndex).getByText('Live')).toBeOnTheScreen();
    expect(getTile(parent, tileIndex).getByTestId('video')).toBeOnTheScreen();
  }
  expect(getTile(parent, 2).getByText('Premium')).toBeOnTheScreen();
  expect(getTile(parent, 2).queryByTestId('video')).not.toBeOnTheScreen();
  expect(listAudibleStates()).toEqual([true, true, false]);
});

test('acceptance 8: choosing 0.5× switches the Baby preview, and the parent control confirms it', async () => {
  const { baby, parent } = await openBothApps(testbed);
  await startWatching(parent);

  await parent.pressControl('radio', '0.5×');

  const { camera } = baby.platform.capture;
  expect(camera?.constraints.deviceId).toBe('back-ultra-wide');
  expect(baby.screen.getByTestId('video').props.track).toBe(camera?.track);
  expect(baby.screen.getByRole('radio', { name: '0.5×' })).toBeChecked();
  expect(parent.screen.getByRole('radio', { name: '0.5×', busy: false })).toBeChecked();
});

test('acceptance 9: within 2 seconds, the Baby Device shows 1 viewer and the name of the parent', async () => {
  const { baby, parent } = await openBothApps(testbed);
  expect(baby.screen.getByText('0 watching')).toBeOnTheScreen();
  const deadlineAt = Date.now() + 2_000;

  await parent.pressButtons('Nursery');
  await advanceScreens(deadlineAt - Date.now());

  expect(baby.screen.getByText('1 watching · Bedroom phone')).toBeOnTheScreen();
});

test('acceptance 10: taps on a locked view do nothing, and a 2-second hold unlocks it', async () => {
  const { parent, listAudibleStates } = await openLiveGrid(testbed, 1);
  const controls = parent.screen.getAllByRole('button', { name: /^(Open|Replace or remove|Mute) Room 1$/ });
  expect(controls).toHaveLength(3);
  await parent.pressButtons('Lock');

  for (const control of controls) await parent.pressElement(control);
  await parent.pressButtons('Hold to unlock');
  expect(listAudibleStates()).toEqual([true]);
  expect(parent.screen.getByLabelText(/^Screen locked/)).toBeOnTheScreen();
  await parent.holdButton('Hold to unlock', 2_000);

  expect(parent.screen.queryByLabelText(/^Screen locked/)).not.toBeOnTheScreen();
  expect(parent.screen.getByRole('heading', { name: 'Monitor' })).toBeOnTheScreen();
});

test('acceptance 11: a second free parent is refused with the Premium message', async () => {
  const { firstParent, secondParent } = await openRefusedView(testbed);

  expect(
    secondParent.screen.getByText('Camera already being watched; Premium allows more'),
  ).toBeOnTheScreen();
  expect(secondParent.platform.webRtc.getReception().isAudioFlowing).toBe(false);
  expect(firstParent.platform.webRtc.getReception().isAudible).toBe(true);
});

test('acceptance 12: after 40 seconds without Wi-Fi, a tile has shown Reconnecting and Offline, and resumes live', async () => {
  const { parent, getCamera } = await openLiveGrid(testbed, 1);
  const { host } = getCamera(0).babyDevice.platform;

  host.setWifiEnabled(false);
  await advanceScreens(2_000);
  expect(getTile(parent, 0).getByText('Reconnecting…')).toBeOnTheScreen();
  await advanceScreens(38_000);
  expect(getTile(parent, 0).getByText('Offline')).toBeOnTheScreen();
  host.setWifiEnabled(true);
  await advanceScreens(CONNECTION_MS);

  expect(getTile(parent, 0).getByText('Live')).toBeOnTheScreen();
  expect(parent.platform.webRtc.getReception()).toMatchObject({ isAudible: true, isVideoFlowing: true });
});
