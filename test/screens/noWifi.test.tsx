import { advanceScreens } from '../support/screens/advanceScreens';
import { openAddCamera, openBabyHome, openEmptyCameraList } from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

describe('without Wi-Fi', () => {
  test('Baby Home shows a banner and disables Pair', async () => {
    const baby = await openBabyHome(testbed);

    baby.platform.host.setWifiEnabled(false);
    await advanceScreens();

    expect(baby.screen.getByText('Not on Wi‑Fi')).toBeOnTheScreen();
    expect(baby.screen.getByRole('button', { name: 'Pair' })).toBeDisabled();
  });

  test('the Camera List shows a banner until Wi-Fi returns', async () => {
    const parent = await openEmptyCameraList(testbed);

    parent.platform.host.setWifiEnabled(false);
    await advanceScreens();
    expect(parent.screen.getByText('Not on Wi‑Fi')).toBeOnTheScreen();
    parent.platform.host.setWifiEnabled(true);
    await advanceScreens();

    expect(parent.screen.queryByText('Not on Wi‑Fi')).not.toBeOnTheScreen();
  });

  test('Add Camera disables pairing', async () => {
    const parent = await openAddCamera(testbed);

    parent.platform.host.setWifiEnabled(false);
    await advanceScreens();

    expect(parent.screen.getAllByRole('tab', { disabled: true })).toHaveLength(3);
    expect(parent.screen.queryByLabelText('6-digit PIN')).not.toBeOnTheScreen();
  });
});
