import { pairDevices, setWifiEnabled } from '../../../test/e2e/support/coreActions';
import { startDevice } from '../../../test/e2e/support/scenarios';
import { openCamera, openGrid, pressButtons } from '../../../test/e2e/support/uiActions';
import { addCamera } from '../support/arrangements';
import { captureVariants } from '../support/capture';
import { test } from '../support/fixtures';

// Each name has the maximum of 30 characters.
const CAMERA_NAME = 'Kinderzimmer im Dachgeschoss 2';
const OTHER_CAMERA_NAME = '二階の奥にある子ども部屋の窓ぎわのベビーベッドを映すカメラ一';
const PARENT_NAME = 'Old phone on the bedside table';

test('30-character names', async ({ addDevice }) => {
  const baby = await startDevice(addDevice, 'baby', CAMERA_NAME);
  const parent = await startDevice(addDevice, 'parent', PARENT_NAME);
  await pairDevices(baby, parent);
  await addCamera(addDevice, parent, OTHER_CAMERA_NAME);
  await openGrid(parent, 2);
  await captureVariants(baby, 'long-names-baby-home', '1 watching');
  await captureVariants(parent, 'long-names-grid', 'Quiet');
  await pressButtons(parent, 'Night');
  await captureVariants(parent, 'long-names-night', 'is quiet');
  await pressButtons(parent, 'Leave night mode', 'Back');
  await captureVariants(parent, 'long-names-camera-list', 'Listening to 2 cameras');
  await pressButtons(parent, 'Settings');
  await captureVariants(parent, 'long-names-settings', 'This device');
  await pressButtons(parent, 'Back');
  await openCamera(parent, CAMERA_NAME);
  await captureVariants(parent, 'long-names-single-view', 'Quiet');
  await setWifiEnabled(baby, false);
  await captureVariants(parent, 'long-names-alarm', 'Silence for 2 minutes');
});
