import { setWifiEnabled } from '../../../test/e2e/support/coreActions';
import { startDevice } from '../../../test/e2e/support/scenarios';
import { listenToCamera, openAddCamera, pressButtons } from '../../../test/e2e/support/uiActions';
import { addCamera, addOfflineCameras } from '../support/arrangements';
import { captureState, captureVariants } from '../support/capture';
import { test } from '../support/fixtures';

test('from empty to listening', async ({ addDevice }) => {
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  await captureVariants(parent, 'camera-list-empty', 'No cameras yet');
  await addCamera(addDevice, parent, 'Nursery');
  await addCamera(addDevice, parent, 'Playroom');
  await addOfflineCameras(parent, ['Guest room']);
  await captureState(parent, 'camera-list-mixed', 'Offline');

  await listenToCamera(parent, 'Nursery');
  await listenToCamera(parent, 'Playroom');
  await captureState(parent, 'camera-list-listening', 'All quiet');
  await listenToCamera(parent, 'Guest room');
  await captureState(parent, 'camera-list-live-limit', 'Choose one to stop');
  await pressButtons(parent, 'Close', 'Stop listening');
  await setWifiEnabled(parent, false);
  await captureState(parent, 'camera-list-no-wifi', 'Not on Wi‑Fi');
});

test('16 cameras and the row menu', async ({ addDevice }) => {
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  await addOfflineCameras(
    parent,
    Array.from({ length: 16 }, (_, index) => `Room ${index + 1}`),
  );
  await captureState(parent, 'camera-list-full', 'Offline');
  await openAddCamera(parent);
  await captureState(parent, 'add-camera-limit', 'Camera limit reached');

  await pressButtons(parent, 'Back', 'Options for Room 1');
  await captureState(parent, 'camera-list-row-menu', 'Sound only');
  await pressButtons(parent, 'Rename');
  await captureState(parent, 'camera-list-rename', 'Rename camera');
  await pressButtons(parent, 'Save', 'Options for Room 1', 'Delete');
  await captureState(parent, 'camera-list-delete', 'Delete Room 1?');

  await parent.evaluate(() => {
    const { parent, platform } = window.device;
    for (const camera of parent.cameras.state.devices.slice(0, 2))
      platform.secretStore.entries.delete(camera.sharedSecretRef);
  });
  await parent.reload();
  await captureState(parent, 'camera-list-needs-pairing', 'Needs pairing again');
});
