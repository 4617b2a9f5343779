import { advanceTime, createLiveDevices, createPairedDevices, setForeground } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const AUTO_DIM_DELAY_MS = 60_000;
const DIM_BRIGHTNESS = 0.05;

const testbed = setUpTestbed();

async function startDimmedBaby() {
  const babyDevice = await testbed.startBaby();
  babyDevice.baby.screen.setDimmed(true);
  await advanceTime(0);
  return babyDevice;
}

test('stays awake in Baby mode, also without a viewer', async () => {
  const { platform } = await testbed.startBaby();

  expect(platform.display.isKeptAwake).toBe(true);
});

test('dims 60 s after the last touch while it has a viewer', async () => {
  const { screen } = (await createLiveDevices(testbed)).babyDevice.baby;

  screen.restartAutoDimTimer();
  await advanceTime(AUTO_DIM_DELAY_MS - 1);
  expect(screen.state.isDimmed).toBe(false);

  await advanceTime(1);
  expect(screen.state.isDimmed).toBe(true);
});

test('does not dim without a viewer', async () => {
  const { babyDevice } = await createPairedDevices(testbed);

  await advanceTime(AUTO_DIM_DELAY_MS);

  expect(babyDevice.baby.screen.state.isDimmed).toBe(false);
});

test('does not dim while a PIN is shown', async () => {
  const { baby } = (await createLiveDevices(testbed)).babyDevice;
  baby.pairing.openOffer();

  await advanceTime(AUTO_DIM_DELAY_MS);

  expect(baby.screen.state.isDimmed).toBe(false);
});

test('keeps streaming while dimmed', async () => {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed);

  babyDevice.baby.screen.setDimmed(true);
  await advanceTime(1_000);

  expect(parentDevice.platform.webRtc.getReception()).toMatchObject({
    isAudioPlaying: true,
    isVideoFlowing: true,
  });
});

test('lowers the brightness while dimmed', async () => {
  const { platform } = await startDimmedBaby();

  expect(platform.display.brightness).toBe(DIM_BRIGHTNESS);
});

test.each<[string, (device: TestDevice) => unknown]>([
  ['dim mode ends', ({ baby }) => baby.screen.setDimmed(false)],
  ['the app leaves the foreground', (device) => setForeground(device, false)],
  ['the role changes', ({ app }) => app.profile.setRole('parent', 'Phone')],
])("restores the user's brightness when %s", async (_description, performAction) => {
  const babyDevice = await startDimmedBaby();

  await performAction(babyDevice);
  await advanceTime(0);

  expect(babyDevice.platform.display.brightness).toBeNull();
});

test("follows the parent's night light, and is dim again when it is off", async () => {
  const { babyDevice, monitor } = await createLiveDevices(testbed);
  babyDevice.baby.screen.setDimmed(true);
  const brightnessValues = [];

  for (const level of [1, 2, 3, 0] as const) {
    monitor.setNightLightLevel(level);
    await advanceTime(0);
    brightnessValues.push(babyDevice.platform.display.brightness);
  }

  expect(brightnessValues).toEqual([0.2, 0.55, 1, DIM_BRIGHTNESS]);
});
