import { setWifiEnabled, startCrying } from '../../../test/e2e/support/coreActions';
import { startDevice } from '../../../test/e2e/support/scenarios';
import { getButton, openGrid, pressButtons, selectOption } from '../../../test/e2e/support/uiActions';
import { addCamera, addOfflineCameras, addViewer, setTcpBlocked } from '../support/arrangements';
import { captureState, captureVariants, waitForText } from '../support/capture';
import { test } from '../support/fixtures';

test('layouts and tile states', async ({ addDevice, context }) => {
  await context.clock.install({ time: '2027-01-09T02:14' });
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  const nursery = await addCamera(addDevice, parent, 'Nursery');
  const playroom = await addCamera(addDevice, parent, 'Playroom');
  await addOfflineCameras(parent, ['Guest room']);
  await pressButtons(parent, 'Night check', 'Back');
  await openGrid(parent, 2);
  await captureVariants(parent, 'grid-4', 'Quiet');
  await selectOption(parent, '1 view');
  await captureState(parent, 'grid-1', 'Listening to Playroom');
  await selectOption(parent, '2 views');
  await captureState(parent, 'grid-2', 'Quiet');
  await selectOption(parent, '9 views');
  await captureVariants(parent, 'grid-9', 'Choose camera');
  await selectOption(parent, '4 views');

  await pressButtons(parent, 'Replace or remove Nursery');
  await captureState(parent, 'grid-camera-picker', 'Leave this view empty');
  await pressButtons(parent, 'Close');
  await getButton(parent, 'Open Guest room').click({ position: { x: 20, y: 20 } });
  await captureState(parent, 'single-view-premium', 'See Premium');
  await pressButtons(parent, 'Back');

  await startCrying(nursery);
  await captureState(parent, 'grid-sound', /^Sound$/);
  await playroom.evaluate(() => window.device.platform.power.setThermalState('critical'));
  await captureState(parent, 'grid-picture-paused', 'Picture paused');
  await playroom.evaluate(() => window.device.platform.power.setThermalState('nominal'));
  await setWifiEnabled(nursery, false);
  await captureState(parent, 'grid-reconnecting', 'Reconnecting');
  await selectOption(parent, '2 views');
  await captureState(parent, 'alarm-one-camera', 'Silence for 2 minutes');
  await setWifiEnabled(playroom, false);
  await captureState(parent, 'alarm-several-cameras', 'You can’t hear 2 cameras');
  await context.clock.fastForward('00:30');
  await pressButtons(parent, 'Silence for 2 minutes');
  await captureState(parent, 'grid-offline-alarm-silenced', 'Offline');
});

test('connecting, refused and locked', async ({ addDevice }) => {
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  await addCamera(addDevice, parent, 'Nursery');
  const playroom = await addCamera(addDevice, parent, 'Playroom');
  await addViewer(addDevice, playroom, 'Kitchen tablet', { isPremium: false });
  await parent.bringToFront();
  await setTcpBlocked(parent, true);
  await pressButtons(parent, 'Monitor');
  await captureState(parent, 'grid-connecting', 'Connecting');
  await setTcpBlocked(parent, false);
  await waitForText(parent, 'Quiet');
  await captureState(parent, 'grid-refused', 'Camera already being watched');
  await pressButtons(parent, 'Lock');
  await captureVariants(parent, 'grid-locked', 'Hold to unlock');
});

test('muted with sound alerts off', async ({ addDevice }) => {
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  await addCamera(addDevice, parent, 'Nursery');
  await addCamera(addDevice, parent, 'Playroom');
  await parent.evaluate(() =>
    window.device.parent.alertPreferences.updatePreferences({ areSoundAlertsEnabled: false }),
  );
  await openGrid(parent, 2);
  await pressButtons(parent, 'Mute Nursery');
  await selectOption(parent, '9 views');
  await captureVariants(parent, 'grid-muted-alerts-off', 'Muted');
  await pressButtons(parent, 'Back');
  await captureState(parent, 'camera-list-muted-alerts-off', 'Muted, alerts off: Nursery');
});
