import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';
import { waitForNewFrame } from './media';

// These do what a user does, and find controls by their English labels.

/** A device's own page, or its frame on the dev page. */
type DeviceScreen = Page | FrameLocator;

export function getButton(device: DeviceScreen, name: string) {
  return device.getByRole('button', { name, exact: true });
}

/** Ignores the screens beneath the top one, which stay mounted. */
export function getVisibleText(device: DeviceScreen, text: string) {
  return device.getByText(text, { exact: true }).filter({ visible: true });
}

/** Matches the video of Single View, or that of each tile in the grid. */
export function getCameraVideo(parent: DeviceScreen) {
  return parent.getByTestId(/^camera-video-/).filter({ visible: true });
}

/** Returns Baby Home's indicator. The Pairing Sheet has another, also while it fades out. */
export function getViewerIndicator(baby: DeviceScreen) {
  return baby.getByTestId('viewer-indicator').first();
}

/** Only the page in front draws at the full frame rate, and a click waits for frames. */
export async function pressControl(control: Locator, position?: { x: number; y: number }) {
  await control.page().bringToFront();
  await control.click({ position });
}

export async function pressButtons(device: DeviceScreen, ...names: string[]) {
  for (const name of names) await pressControl(getButton(device, name));
}

/** A device that lacks a permission shows the Permissions Gate next. */
export function chooseRole(device: DeviceScreen, roleName: 'Baby Device' | 'Parent Device') {
  return pressButtons(device, roleName);
}

/** Opens the Pairing Sheet from Baby Home, and returns the PIN that it shows. */
export async function openPairingSheet(baby: DeviceScreen) {
  await pressButtons(baby, 'Pair');
  const pinText = await baby.getByTestId('pairing-pin').filter({ visible: true }).innerText();
  return pinText.replace(/\s/g, '');
}

export async function openAddCamera(parent: DeviceScreen, tabName?: 'Nearby' | 'Scan QR') {
  await pressButtons(parent, 'Add camera');
  if (tabName) await pressControl(parent.getByRole('tab', { name: tabName }));
}

export function typePin(parent: DeviceScreen, digits: string) {
  return parent.getByRole('textbox', { name: '6-digit PIN' }).pressSequentially(digits);
}

/** Ends the step that follows a pairing, and returns to the Camera List. */
export async function nameCamera(parent: DeviceScreen, cameraName: string) {
  await parent.getByRole('textbox', { name: 'Name' }).fill(cameraName);
  await pressButtons(parent, 'Done');
}

/** Starts on Baby Home and the Camera List, and leaves `parent` on the Camera List. */
export async function pairByPin(baby: DeviceScreen, parent: DeviceScreen, cameraName: string) {
  const pin = await openPairingSheet(baby);
  await openAddCamera(parent);
  await expect(parent.getByText('is ready to pair')).toBeVisible();
  await typePin(parent, pin);
  await nameCamera(parent, cameraName);
}

export function getCameraRow(parent: DeviceScreen, cameraName: string) {
  return parent.getByTestId('camera-row').filter({ has: parent.getByText(cameraName, { exact: true }) });
}

/** Opens Single View from the Camera List, and waits for its sound and picture. */
export async function openCamera(parent: DeviceScreen, cameraName: string) {
  await pressControl(getCameraRow(parent, cameraName));
  await expect(getVisibleText(parent, 'Live')).toBeVisible();
  await waitForNewFrame(getCameraVideo(parent));
}

/** Opens the grid from the Camera List, and waits until `liveTileCount` tiles are live. */
export async function openGrid(parent: DeviceScreen, liveTileCount: number) {
  await pressButtons(parent, 'Monitor');
  await expect(getCameraVideo(parent)).toHaveCount(liveTileCount);
  await Promise.all((await getCameraVideo(parent).all()).map(waitForNewFrame));
}

/** Starts a camera's sound from its row menu on the Camera List. */
export async function listenToCamera(parent: DeviceScreen, cameraName: string) {
  await pressButtons(parent, `Options for ${cameraName}`);
  await pressControl(parent.getByRole('dialog', { name: cameraName, exact: true }).getByText('Listen'));
}

/** Chooses a lens ("2×"), a quality ("Low") or a layout ("9 views"), and waits for the confirmation. */
export async function selectOption(device: DeviceScreen, name: string) {
  const option = device.getByRole('radio', { name, exact: true });
  await pressControl(option);
  await expect(option).toBeChecked();
}

/** Presses the zoom slider at `fraction` of its length. */
export async function moveZoomSlider(device: DeviceScreen, fraction: number) {
  const slider = device.getByRole('slider', { name: 'Zoom' });
  const position = await slider.evaluate(
    ({ clientWidth, clientHeight }, fraction) => ({ x: clientWidth * fraction, y: clientHeight / 2 }),
    fraction,
  );
  await pressControl(slider, position);
}

export async function holdTalk(parent: Page) {
  await parent.bringToFront();
  await getButton(parent, 'Talk').hover();
  await parent.mouse.down();
  await expect(getButton(parent, 'Talking…')).toBeVisible();
}

export async function releaseTalk(parent: Page) {
  await parent.mouse.up();
  await expect(getButton(parent, 'Talk')).toBeVisible();
}
