import { advanceScreens } from '../support/screens/advanceScreens';
import { ALARM_DELAY_MS, openLiveView } from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';

const testbed = setUpScreenTestbed();

/** Raises an alarm whose panel throws while it renders. */
async function raiseRenderError() {
  const { babyDevice, parent } = await openLiveView(testbed);
  // React prints each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = jest.spyOn(parent.platform.systemSettings, 'uses24HourClock').mockImplementation(() => {
    throw new Error('injected');
  });
  babyDevice.kill();
  await advanceScreens(ALARM_DELAY_MS);
  return { parent, fault };
}

describe('after a render error', () => {
  test('the alarm rings, and the screen says that monitoring is on', async () => {
    const { parent } = await raiseRenderError();

    expect(parent.screen.getByText(/^Monitoring is still on/)).toBeOnTheScreen();
    expect(parent.platform.audioSession.isAlarmPlaying).toBe(true);
  });

  test('"Stop monitoring" ends the alarm', async () => {
    const { parent } = await raiseRenderError();

    await parent.pressButtons('Stop monitoring');

    expect(parent.screen.getByText('This phone isn’t monitoring.')).toBeOnTheScreen();
    expect(parent.platform.audioSession.isAlarmPlaying).toBe(false);
  });

  test('the screens return by themselves once the cause has gone', async () => {
    const { parent, fault } = await raiseRenderError();

    fault.mockRestore();
    await advanceScreens(5_000);

    expect(parent.screen.getByTestId('alarm-panel')).toBeOnTheScreen();
  });
});
