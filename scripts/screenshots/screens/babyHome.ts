import { pairDevices, setWifiEnabled } from '../../../test/e2e/support/coreActions';
import { startDevice } from '../../../test/e2e/support/scenarios';
import {
  chooseRole,
  holdTalk,
  openCamera,
  pressButtons,
  releaseTalk,
  selectOption,
} from '../../../test/e2e/support/uiActions';
import { addViewer, unplugDevice } from '../support/arrangements';
import { captureState, captureVariants } from '../support/capture';
import { acceptLoggedErrors, test } from '../support/fixtures';

test('starting', async ({ addDevice }) => {
  const baby = await addDevice();
  await baby.evaluate(() => {
    window.device.platform.capture.listCameras = () => new Promise(() => undefined);
  });
  await chooseRole(baby, 'Baby Device');
  await captureState(baby, 'baby-home-starting', 'Starting the camera');
});

test('one lens and faults', async ({ addDevice, consoleProblems }) => {
  const baby = await startDevice(addDevice, 'baby', 'Nursery', { hasSingleLens: true });
  await captureState(baby, 'baby-home-one-lens', 'Aim at the crib');
  await setWifiEnabled(baby, false);
  await captureState(baby, 'baby-home-no-wifi', 'Not on Wi‑Fi');
  await setWifiEnabled(baby, true);
  await unplugDevice(baby, 0.6);
  await captureState(baby, 'baby-home-unplugged', 'isn’t charging');
  await baby.evaluate(() => {
    window.device.platform.capture.isOpenFailing.camera = true;
    window.device.baby.camera.restartCapture();
  });
  await captureState(baby, 'baby-home-camera-error', 'The camera isn’t working');
  acceptLoggedErrors(consoleProblems, 'configureCapture');
});

test('viewers', async ({ addDevice }) => {
  const baby = await startDevice(addDevice, 'baby', 'Nursery');
  await captureVariants(baby, 'baby-home-not-paired', 'Aim at the crib');
  await pressButtons(baby, 'Rename Nursery');
  await captureState(baby, 'baby-home-renaming', 'Name this device');
  await pressButtons(baby, 'Close');

  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  await pairDevices(baby, parent);
  await captureState(baby, 'baby-home-0-viewers', 'Ready for tonight?');
  await pressButtons(baby, 'Night check', 'Back');
  await parent.bringToFront();
  await openCamera(parent, 'Nursery');
  await captureState(baby, 'baby-home-1-viewer', '1 watching');
  await pressButtons(baby, 'Dim screen');
  await captureState(baby, 'baby-home-dim', 'Still streaming');
  await pressButtons(baby, 'Wake the screen');

  await holdTalk(parent);
  await captureState(baby, 'baby-home-parent-talking', 'Talking');
  await releaseTalk(parent);
  await parent.bringToFront();
  await pressButtons(parent, 'Light');
  await selectOption(parent, 'Soft');
  await captureState(baby, 'baby-home-light', 'Turn off light');
  await pressButtons(baby, 'Turn off light');

  for (const name of ['Kitchen tablet', 'Living room', 'Study']) await addViewer(addDevice, baby, name);
  await captureState(baby, 'baby-home-4-viewers', '4 watching');
});
