import { setWifiEnabled, startCrying } from '../../../test/e2e/support/coreActions';
import { startDevice } from '../../../test/e2e/support/scenarios';
import {
  getButton,
  getCameraRow,
  holdTalk,
  openCamera,
  pressButtons,
  releaseTalk,
  selectOption,
} from '../../../test/e2e/support/uiActions';
import { addCamera, addViewer, setTcpBlocked, unplugDevice } from '../support/arrangements';
import { captureState, captureVariants, waitForText } from '../support/capture';
import { acceptLoggedErrors, test } from '../support/fixtures';

test('controls', async ({ addDevice, consoleProblems }) => {
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  const baby = await addCamera(addDevice, parent, 'Nursery');
  await openCamera(parent, 'Nursery');
  await captureState(parent, 'single-view-first-evening', 'No sounds so far');
  await pressButtons(parent, 'Night check', 'Back', 'Rotate');
  await captureState(parent, 'single-view-rotated', 'Live');
  await pressButtons(parent, 'Rotate', 'Rotate', 'Rotate', 'Light');
  await selectOption(parent, 'Soft');
  await captureState(parent, 'single-view-light', 'Lights the room');
  await selectOption(parent, 'Off');
  await pressButtons(parent, 'Close');
  await captureVariants(parent, 'single-view', 'Quiet');
  await holdTalk(parent);
  await captureState(parent, 'single-view-talking', 'Let go to listen');
  await releaseTalk(parent);

  await pressButtons(parent, 'Fill the screen', 'Lock');
  await captureState(parent, 'single-view-locked', 'Hold to unlock');
  await getButton(parent, 'Hold to unlock').hover();
  await parent.mouse.down();
  await captureState(parent, 'single-view-holding', 'Keep holding');
  await waitForText(parent, 'Sound on');
  await parent.mouse.up();

  await baby.evaluate(() => {
    const { camera } = window.device.platform.capture;
    if (camera) camera.isRejectingChanges = true;
  });
  await setTcpBlocked(baby, true);
  await parent.getByRole('radio', { name: '2×' }).click();
  await captureState(parent, 'single-view-control-pending', 'Live');
  await setTcpBlocked(baby, false);
  await captureState(parent, 'single-view-control-reverted', 'The change didn’t go through');
  acceptLoggedErrors(consoleProblems, 'configureCapture');
});

test('sound and warnings', async ({ addDevice }) => {
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  const baby = await addCamera(addDevice, parent, 'Nursery');
  await pressButtons(parent, 'Night check', 'Back');
  await openCamera(parent, 'Nursery');
  await pressButtons(parent, 'Fill the screen', 'Mute Nursery');
  await captureState(parent, 'single-view-muted', 'No sounds so far');
  await startCrying(baby);
  await captureState(parent, 'single-view-muted-sound', 'Snooze');
  await pressButtons(parent, 'Unmute Nursery');
  await captureState(parent, 'single-view-sound', 'Just started');

  await baby.evaluate(() => window.device.platform.power.setThermalState('serious'));
  await captureState(parent, 'single-view-heat', 'is too warm');
  await baby.evaluate(() => window.device.platform.power.setThermalState('critical'));
  await captureState(parent, 'single-view-picture-paused', 'Picture paused');
  await baby.evaluate(() => window.device.platform.power.setThermalState('nominal'));
  await unplugDevice(baby, 0.14);
  await captureState(parent, 'single-view-battery', 'battery left');
  await parent.evaluate(() => (window.device.platform.audioSession.output.volume = 0));
  await captureState(parent, 'single-view-volume', 'The volume is too low');
});

test('faults', async ({ addDevice, context }) => {
  await context.clock.install();
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  const baby = await addCamera(addDevice, parent, 'Nursery');
  const otherParent = await addViewer(addDevice, baby, 'Kitchen tablet', { isPremium: false });
  await parent.bringToFront();
  await setTcpBlocked(parent, true);
  await getCameraRow(parent, 'Nursery').click();
  await captureState(parent, 'single-view-connecting', 'Connecting');
  await setTcpBlocked(parent, false);
  await unplugDevice(parent, 0.14);
  await captureVariants(parent, 'single-view-refused', 'Camera already being watched');

  await otherParent.evaluate(() => window.device.parent.stopAllMonitoring());
  await waitForText(parent, 'No sounds so far');
  await baby.evaluate(() => window.device.platform.capture.setMicrophoneCondition('taken'));
  await captureState(parent, 'single-view-microphone-in-use', 'Microphone in use');
  await setWifiEnabled(baby, false);
  await captureState(parent, 'single-view-reconnecting', 'Reconnecting');
  await context.clock.fastForward('00:30');
  await captureState(parent, 'single-view-offline', 'Offline');
});
