import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { expectMagnification } from './support/media';
import { createPairedDevices, startDevice } from './support/scenarios';
import {
  chooseRole,
  getCameraRow,
  getCameraVideo,
  getViewerIndicator,
  getVisibleText,
  nameCamera,
  openAddCamera,
  openCamera,
  openPairingSheet,
  pairByPin,
  pressButtons,
} from './support/uiActions';

test("typing the Baby Device's PIN pairs two new devices", async ({ addDevice }) => {
  const [baby, parent] = await Promise.all([addDevice(), addDevice()]);
  await chooseRole(baby, 'Baby Device');
  await chooseRole(parent, 'Parent Device');

  await pairByPin(baby, parent, 'Crib');

  await expect(getVisibleText(parent, '1/16 paired')).toBeVisible();
  await expect(getCameraRow(parent, 'Crib')).toContainText('Online');
});

test("the QR code on the Baby Device's screen decodes and pairs", async ({ addDevice }) => {
  const [baby, parent] = await Promise.all([
    startDevice(addDevice, 'baby', 'Nursery'),
    startDevice(addDevice, 'parent', 'Kitchen'),
  ]);
  await openPairingSheet(baby);

  await openAddCamera(parent, 'Scan QR');
  await nameCamera(parent, 'Crib');

  await expect(getCameraRow(parent, 'Crib')).toContainText('Online');
});

test('a pairing survives a restart of both devices', async ({ addDevice }) => {
  const { baby, parent } = await createPairedDevices(addDevice, { hasUi: true });

  await Promise.all([baby.reload(), parent.reload()]);
  await openCamera(parent, 'Nursery');

  await expectMagnification(getCameraVideo(parent), 1);
  await expect(getViewerIndicator(baby)).toHaveText('1 watching · Kitchen');
});

test("the Rename sheet's field takes the focus", async ({ addDevice }) => {
  const { parent } = await createPairedDevices(addDevice);

  await pressButtons(parent, 'Options for Nursery', 'Rename');

  await expect(parent.getByRole('textbox', { name: 'Name' })).toBeFocused();
});
