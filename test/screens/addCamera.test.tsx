import { act } from '@testing-library/react-native';
import { createIncorrectPin } from '../support/pairingScenarios';
import { createPairedDevices } from '../support/scenarios';
import { advanceScreens } from '../support/screens/advanceScreens';
import { openAddCamera, openPairingSheet } from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const PIN_FIELD = '6-digit PIN';
const SAME_WIFI_HINT = 'Both devices must be on the same Wi‑Fi';

const testbed = setUpScreenTestbed();

/** Starts a headless Baby Device with an open offer, and returns its PIN. */
async function startOffer(name = 'Nursery') {
  const { baby } = await testbed.headless.startBaby({ name });
  return baby.pairing.openOffer().pin;
}

function convertToFullWidth(pin: string) {
  return pin.replace(/\d/g, (digit) => '０１２３４５６７８９'.charAt(Number(digit)));
}

describe('the PIN tab', () => {
  test.each([
    { formatName: 'spaces', formatPin: (pin: string) => ` ${pin.slice(0, 3)} ${pin.slice(3)}\n` },
    { formatName: 'a hyphen', formatPin: (pin: string) => `${pin.slice(0, 3)}-${pin.slice(3)}` },
    { formatName: 'full-width digits', formatPin: convertToFullWidth },
  ])('pairs with a PIN that is pasted with $formatName', async ({ formatPin }) => {
    const pin = await startOffer();
    const parent = await openAddCamera(testbed);

    await parent.enterText(PIN_FIELD, formatPin(pin));

    expect(parent.screen.getByText('Paired')).toBeOnTheScreen();
  });

  test('pairs a known camera again on a network that blocks discovery', async () => {
    const { babyDevice, parentDevice } = await createPairedDevices(testbed.headless);
    parentDevice.platform.host.setBlocked('multicast', true);
    const parent = await testbed.relaunchApp(parentDevice);
    const { pin } = babyDevice.baby.pairing.openOffer();

    await parent.pressButtons('Options for Nursery', 'Pair again');
    await parent.enterText(PIN_FIELD, pin);

    expect(parent.screen.getByText('Nursery is paired again')).toBeOnTheScreen();
  });

  test('names the cause when the pasted text is no PIN', async () => {
    const parent = await openAddCamera(testbed);

    await parent.enterText(PIN_FIELD, '+1 555 010 0199');

    expect(parent.screen.getByText('A PIN has exactly 6 digits.')).toBeOnTheScreen();
  });

  test('reports an incorrect PIN and empties the field', async () => {
    const pin = await startOffer();
    const parent = await openAddCamera(testbed);

    await parent.enterText(PIN_FIELD, createIncorrectPin(pin));

    expect(parent.screen.getByText('Incorrect PIN')).toBeOnTheScreen();
    expect(parent.screen.getByLabelText(PIN_FIELD)).toHaveDisplayValue('');
  });

  test('asks which camera shows the PIN when several offers are open', async () => {
    await startOffer('Nursery');
    const pin = await startOffer('Attic');
    const parent = await openAddCamera(testbed);

    await parent.enterText(PIN_FIELD, pin);
    expect(parent.screen.getByText('Which camera?')).toBeOnTheScreen();
    await parent.pressButtons('Attic');

    expect(parent.screen.getByLabelText('Name')).toHaveDisplayValue('Attic');
  });
});

describe('the Nearby tab', () => {
  test('lists a Baby Device that starts while the tab is open', async () => {
    const parent = await openAddCamera(testbed);
    await parent.pressControl('tab', 'Nearby');
    expect(parent.screen.getByText('Looking nearby…')).toBeOnTheScreen();

    await act(() => testbed.headless.startBaby());

    expect(parent.screen.getByRole('button', { name: 'Nursery' })).toBeOnTheScreen();
  });

  test('pairs the chosen device once its PIN is entered', async () => {
    await startOffer('Nursery');
    const pin = await startOffer('Attic');
    const parent = await openAddCamera(testbed);
    await parent.pressControl('tab', 'Nearby');

    await parent.pressButtons('Attic');
    await parent.enterText(PIN_FIELD, pin);

    expect(parent.screen.getByLabelText('Name')).toHaveDisplayValue('Attic');
  });
});

describe('the Scan QR tab', () => {
  test('is the only screen that asks a parent for the camera', async () => {
    const parent = await testbed.installApp();
    await parent.pressButtons('Parent Device', 'Continue', 'Add camera');
    await parent.pressControl('tab', 'Nearby');
    expect(parent.platform.permissions.shownPrompts).not.toContain('camera');

    await parent.pressControl('tab', 'Scan QR');

    expect(parent.platform.permissions.shownPrompts).toContain('camera');
  });

  test('explains a denied camera, and offers "Open Settings"', async () => {
    const parent = await openAddCamera(testbed, { permissions: { camera: 'denied' } });

    await parent.pressControl('tab', 'Scan QR');
    await parent.pressButtons('Open Settings');

    expect(parent.screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(parent.platform.systemSettings.openedPages).toEqual(['app']);
  });

  test('reports that the system settings did not open', async () => {
    const parent = await openAddCamera(testbed, { permissions: { camera: 'denied' } });
    jest.spyOn(parent.platform.systemSettings, 'openPage').mockRejectedValue(new Error('injected'));
    await parent.pressControl('tab', 'Scan QR');

    await parent.pressButtons('Open Settings');

    expect(parent.screen.getByText('Settings didn’t open')).toBeOnTheScreen();
  });

  test('names a code of another app, and still scans the code on the Baby Device', async () => {
    const baby = await openPairingSheet(testbed);
    const parent = await openAddCamera(testbed);
    await parent.pressControl('tab', 'Scan QR');

    await parent.scanQrCode('WIFI:S:Home;T:WPA;;');
    expect(parent.screen.getByText('That code is for another app')).toBeOnTheScreen();
    await parent.scanQrCode(baby.readQrCode());

    expect(parent.screen.getByText('Paired')).toBeOnTheScreen();
  });
});

test.each(['Nearby', 'PIN'])(
  'on another network, the %s tab links its hint to Connection help',
  async (tab) => {
    await startOffer();
    const parentDevice = await testbed.headless.startParent();
    testbed.headless.network.moveToOtherNetwork(parentDevice.platform.host);
    const parent = await testbed.relaunchApp(parentDevice);
    await parent.pressButtons('Add camera');
    await parent.pressControl('tab', tab);

    await advanceScreens(10_000);
    await parent.pressButtons(SAME_WIFI_HINT);

    expect(parent.screen.getByText('What this phone sees')).toBeOnTheScreen();
  },
);
