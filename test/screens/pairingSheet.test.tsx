import { advanceScreens } from '../support/screens/advanceScreens';
import { openAddCamera, openPairingSheet } from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

test('says that the device is discoverable nearby', async () => {
  const baby = await openPairingSheet(testbed);

  expect(baby.screen.getByText('Discoverable nearby as “Nursery”')).toBeOnTheScreen();
});

test('counts down from 5 minutes to the expiry', async () => {
  const baby = await openPairingSheet(testbed);
  expect(baby.screen.getByRole('timer')).toHaveTextContent('Expires in 5:00');

  await advanceScreens(4 * 60_000);
  expect(baby.screen.getByRole('timer')).toHaveTextContent('Expires in 1:00');
  await advanceScreens(60_000);

  expect(baby.screen.getByText('PIN expired')).toBeOnTheScreen();
});

test('replaces the offer on "New PIN"', async () => {
  const baby = await openPairingSheet(testbed);
  const previousQrCode = baby.readQrCode();
  await advanceScreens(10_000);

  await baby.pressButtons('New PIN');

  expect(baby.readQrCode()).not.toBe(previousQrCode);
  expect(baby.screen.getByRole('timer')).toHaveTextContent('Expires in 5:00');
});

test('shows the name of the paired parent, then closes', async () => {
  const baby = await openPairingSheet(testbed);
  const parent = await openAddCamera(testbed);

  await parent.enterText('6-digit PIN', baby.readPin());
  expect(baby.screen.getByText('Paired with Bedroom phone')).toBeOnTheScreen();
  await advanceScreens(3_000);

  expect(baby.screen.queryByText('Pair a Parent Device')).not.toBeOnTheScreen();
});

test('ends the offer when it is closed', async () => {
  const baby = await openPairingSheet(testbed);
  const parent = await openAddCamera(testbed);
  const pin = baby.readPin();

  await baby.pressButtons('Close');
  await parent.enterText('6-digit PIN', pin);

  expect(parent.screen.getByText('Code expired')).toBeOnTheScreen();
});
