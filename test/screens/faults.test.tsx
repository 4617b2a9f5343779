import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { advanceScreens } from '../support/screens/advanceScreens';
import {
  ALARM_DELAY_MS,
  CONNECTION_MS,
  getTile,
  openCameraList,
  openLiveGrid,
  openLiveView,
} from '../support/screens/screenScenarios';
import { setUpScreenTestbed } from '../support/screens/ScreenTestbed';
import type { TestDevice } from '../support/TestDevice';

const ALARM_RECOVERY_MS = 7_000;

interface Fault {
  text: string;
  startFault: (platforms: { baby: FakePlatform; parent: FakePlatform }) => unknown;
}

const testbed = setUpScreenTestbed();

async function raiseAlarm(babyDevice: TestDevice) {
  babyDevice.platform.host.setWifiEnabled(false);
  await advanceScreens(ALARM_DELAY_MS);
}

describe('within 2 seconds, the picture is covered', () => {
  test.each<Fault>([
    { text: 'Reconnecting…', startFault: ({ baby }) => baby.host.setBlocked('udp', true) },
    { text: 'Microphone in use', startFault: ({ baby }) => baby.capture.setMicrophoneCondition('taken') },
    { text: 'Microphone off', startFault: ({ baby }) => baby.capture.setMicrophoneCondition('silent') },
    { text: 'Sound interrupted', startFault: ({ parent }) => parent.audioSession.beginInterruption() },
    { text: 'This phone is not on Wi‑Fi', startFault: ({ parent }) => parent.host.setWifiEnabled(false) },
  ])('with "$text", and nothing says Live or Quiet', async ({ text, startFault }) => {
    const { babyDevice, parent } = await openLiveView(testbed);
    expect(parent.screen.getAllByText(/^(Live|Quiet)$/)).toHaveLength(2);

    startFault({ baby: babyDevice.platform, parent: parent.platform });
    await advanceScreens(2_000);

    expect(parent.screen.getByText(text)).toBeOnTheScreen();
    expect(parent.screen.getByTestId('picture-cover')).toBeOnTheScreen();
    expect(parent.screen.queryByText(/^(Live|Quiet)$/)).not.toBeOnTheScreen();
  });

  test('with "Picture paused. Sound is live." until capture restarts', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);

    babyDevice.platform.capture.stopCamera();
    await advanceScreens(2_000);
    expect(parent.screen.getByText('Picture paused. Sound is live.')).toBeOnTheScreen();
    await advanceScreens(4_000);

    expect(parent.screen.queryByTestId('picture-cover')).not.toBeOnTheScreen();
  });
});

describe('the alarm panel', () => {
  test('names the camera, the time and the cause over Settings', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 2, 14));
    const { babyDevice, parent } = await openLiveView(testbed);
    await parent.pressButtons('Back', 'Settings');

    await raiseAlarm(babyDevice);

    expect(parent.screen.getByRole('alert')).toHaveTextContent('You can’t hear Nursery');
    expect(parent.screen.getByText(/^The connection was lost at 2:14\sAM/)).toBeOnTheScreen();
  });

  test('stays usable while a sheet is open', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);
    await parent.pressButtons('Back', 'Options for Nursery');
    await raiseAlarm(babyDevice);

    await parent.pressButtons('Silence for 2 minutes');

    expect(parent.platform.audioSession.isAlarmPlaying).toBe(false);
  });

  test('counts down a silence of 2 minutes, then rings again', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);
    await raiseAlarm(babyDevice);

    await parent.pressButtons('Silence for 2 minutes');
    await advanceScreens(90_000);
    expect(parent.screen.getByText('Silenced. Rings again in 0:30')).toBeOnTheScreen();
    await advanceScreens(30_500);

    expect(parent.screen.getByRole('button', { name: 'Silence for 2 minutes' })).toBeOnTheScreen();
    expect(parent.platform.audioSession.isAlarmPlaying).toBe(true);
  });

  test.each([
    { action: 'ignores', delayMs: 0, isAudible: true },
    { action: 'accepts', delayMs: 1_000, isAudible: false },
  ])('$action a press of Stop $delayMs ms after Silence', async ({ delayMs, isAudible }) => {
    const { babyDevice, parent } = await openLiveView(testbed);
    await raiseAlarm(babyDevice);
    await parent.pressButtons('Silence for 2 minutes');
    await advanceScreens(delayMs);

    await parent.pressButtons('Stop monitoring Nursery');
    babyDevice.platform.host.setWifiEnabled(true);
    await advanceScreens(ALARM_RECOVERY_MS);

    expect(parent.platform.webRtc.getReception()).toMatchObject({ isAudible });
  });

  test('stops only the camera that it names', async () => {
    const { parent, getCamera } = await openLiveGrid(testbed, 2);
    await raiseAlarm(getCamera(0).babyDevice);

    await parent.pressButtons('Stop monitoring Room 1');

    expect(getTile(parent, 0).getByText('Not monitoring')).toBeOnTheScreen();
    expect(getTile(parent, 1).getByText('Live')).toBeOnTheScreen();
    expect(parent.platform.audioSession.isAlarmPlaying).toBe(false);
  });

  test('ends night mode when it stops the last camera', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);
    await parent.pressButtons('Night');
    await raiseAlarm(babyDevice);

    await parent.pressButtons('Stop monitoring Nursery');

    expect(parent.screen.getByText('Not monitoring')).toBeOnTheScreen();
  });

  test('on a locked view, offers its buttons only after the press-and-hold', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);
    await parent.pressButtons('Lock');

    await raiseAlarm(babyDevice);
    expect(parent.screen.getByRole('alert')).toHaveTextContent('You can’t hear Nursery');
    expect(parent.screen.getByRole('button')).toHaveAccessibleName('Hold to unlock');
    await parent.holdButton('Hold to unlock', 2_000);

    expect(parent.screen.getByRole('button', { name: 'Silence for 2 minutes' })).toBeOnTheScreen();
  });

  test('closes by itself once the sound is steady', async () => {
    const { babyDevice, parent } = await openLiveView(testbed);
    await raiseAlarm(babyDevice);
    expect(parent.screen.getByText('You can’t hear Nursery')).toBeOnTheScreen();

    babyDevice.platform.host.setWifiEnabled(true);
    await advanceScreens(ALARM_RECOVERY_MS);

    expect(parent.screen.queryByText('You can’t hear Nursery')).not.toBeOnTheScreen();
  });
});

describe('a banner', () => {
  const LOW_BATTERY = { batteryLevel: 0.2, isCharging: false };
  const BATTERY_POLL_MS = 5_000;

  test.each<Fault>([
    { text: 'Nursery has 20% battery left', startFault: ({ baby }) => (baby.power.battery = LOW_BATTERY) },
    {
      text: 'This phone has 20% battery left',
      startFault: ({ parent }) => (parent.power.battery = LOW_BATTERY),
    },
    {
      text: 'Nursery: the phone is too warm',
      startFault: ({ baby }) => baby.power.setThermalState('serious'),
    },
    {
      text: 'Output: Speaker. Turn it up to hear your baby.',
      startFault: ({ parent }) => (parent.audioSession.output.volume = 0),
    },
    {
      text: 'Sound plays on Headphones',
      startFault: ({ parent }) => (parent.audioSession.output.route = 'headphones'),
    },
  ])('says "$text" in Single View and on the Camera List', async ({ text, startFault }) => {
    const { babyDevice, parent } = await openLiveView(testbed);

    startFault({ baby: babyDevice.platform, parent: parent.platform });
    await advanceScreens(BATTERY_POLL_MS);

    expect(parent.screen.getByText(text)).toBeOnTheScreen();
    await parent.pressButtons('Back');
    expect(parent.screen.getByText(text)).toBeOnTheScreen();
  });

  test('appears once on the Camera List when the night check fails for the same cause', async () => {
    const { parent } = await openCameraList(testbed);
    await parent.pressButtons('Options for Nursery', 'Listen');

    parent.platform.audioSession.output.volume = 0;
    await advanceScreens(2_000);

    expect(parent.screen.getAllByText('The volume is too low')).toHaveLength(1);
  });
});

test('Activity lists a gap in the sound', async () => {
  const { babyDevice, parent } = await openLiveView(testbed);
  babyDevice.platform.host.setWifiEnabled(false);
  await advanceScreens(6_000);
  babyDevice.platform.host.setWifiEnabled(true);
  await advanceScreens(CONNECTION_MS);

  await parent.pressButtons('Quiet');

  expect(parent.screen.getByText(/^Back after \d+ s$/)).toBeOnTheScreen();
});
