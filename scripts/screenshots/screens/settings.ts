import { startDevice } from '../../../test/e2e/support/scenarios';
import {
  chooseRole,
  getVisibleText,
  listenToCamera,
  pressButtons,
} from '../../../test/e2e/support/uiActions';
import { addCamera, addViewer, unplugDevice } from '../support/arrangements';
import { captureState, captureVariants } from '../support/capture';
import { test } from '../support/fixtures';

test('Parent Device', async ({ addDevice }) => {
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  await addCamera(addDevice, parent, 'Nursery');
  await listenToCamera(parent, 'Nursery');
  await pressButtons(parent, 'Settings');
  await captureState(parent, 'settings-parent', 'This device');

  for (const [label, name, expectedText] of [
    ['Language', 'settings-language', 'Deutsch'],
    ['Sound alerts', 'settings-sound-alerts', 'Sensitivity'],
    ['Privacy', 'settings-privacy', 'Nothing is recorded'],
    ['Connection help', 'settings-connection-help', 'Cameras reached'],
    ['Night check', 'settings-night-check-passed', 'Ready for the night'],
  ] as const) {
    await getVisibleText(parent, label).click();
    await captureState(parent, name, expectedText);
    await pressButtons(parent, 'Back');
  }

  await parent.evaluate(() => {
    const { lifecycle, systemSettings } = window.device.platform;
    lifecycle.setForeground(false);
    systemSettings.isBatteryOptimized = true;
    lifecycle.setForeground(true);
  });
  await unplugDevice(parent, 0.6);
  await getVisibleText(parent, 'Night check').click();
  await captureVariants(parent, 'settings-night-check', '2 things to fix');
  await pressButtons(parent, 'Back');
  await getVisibleText(parent, 'Role').click();
  await captureState(parent, 'role-choice-from-settings', 'Current role');
  await chooseRole(parent, 'Baby Device');
  await captureState(parent, 'role-choice-parent-confirmation', 'Stop monitoring?');
});

test('Baby Device', async ({ addDevice }) => {
  const baby = await startDevice(addDevice, 'baby', 'Nursery');
  await pressButtons(baby, 'Settings');
  await getVisibleText(baby, 'Paired parents').click();
  await captureState(baby, 'settings-paired-parents-empty', 'No parents yet');
  await addViewer(addDevice, baby, 'Bedroom phone');
  await captureState(baby, 'settings-paired-parents', 'Connected now');
  await pressButtons(baby, 'Unpair Bedroom phone');
  await captureState(baby, 'settings-unpair', 'The alarm will sound');
  await pressButtons(baby, 'Cancel', 'Back');
  await captureState(baby, 'settings-baby', 'This device');
  await getVisibleText(baby, 'Role').click();
  await chooseRole(baby, 'Parent Device');
  await captureState(baby, 'role-choice-baby-confirmation', 'Stop this camera?');
});
