import { act, within } from '@testing-library/react-native';
import { playCry } from '../playCry';
import {
  createHousehold,
  createLiveDevices,
  createPairedDevices,
  pairDevices,
  type PairOptions,
} from '../scenarios';
import type { DeviceOptions } from '../Testbed';
import type { TestDevice } from '../TestDevice';
import { advanceScreens } from './advanceScreens';
import type { RenderedDevice } from './RenderedDevice';
import type { ScreenTestbed } from './ScreenTestbed';

/** Long enough for picture, sound and the first sound level to arrive. */
export const CONNECTION_MS = 1_000;
/** Long enough without audio for the alarm to ring. */
export const ALARM_DELAY_MS = 10_500;
/** Holds markup, i18next syntax, a replacement pattern and an SQL quote. */
export const MARKUP_NAME = "<b>{{name}}$t(common.back)$&'👶";

export async function openBabyHome(testbed: ScreenTestbed, options?: DeviceOptions) {
  return testbed.relaunchApp(await testbed.headless.startBaby(options));
}

export async function openPairingSheet(testbed: ScreenTestbed) {
  const baby = await openBabyHome(testbed);
  await baby.pressButtons('Pair');
  return baby;
}

export async function openEmptyCameraList(testbed: ScreenTestbed, options?: DeviceOptions) {
  return testbed.relaunchApp(await testbed.headless.startParent(options));
}

export async function openAddCamera(testbed: ScreenTestbed, options?: DeviceOptions) {
  const parent = await openEmptyCameraList(testbed, options);
  await parent.pressButtons('Add camera');
  return parent;
}

/** Renders a parent that is paired with the headless Baby Device "Nursery". */
export async function openCameraList(testbed: ScreenTestbed, options?: PairOptions) {
  const { babyDevice, parentDevice } = await createPairedDevices(testbed.headless, options);
  return { babyDevice, parent: await testbed.relaunchApp(parentDevice) };
}

/** Presses the button that opens a live view, and waits for the connection. */
export async function startWatching(parent: RenderedDevice, buttonName = 'Nursery') {
  await parent.pressButtons(buttonName);
  await advanceScreens(CONNECTION_MS);
}

export async function openLiveView(testbed: ScreenTestbed, options?: PairOptions) {
  const devices = await openCameraList(testbed, options);
  await startWatching(devices.parent);
  return devices;
}

/** Renders the grid of a parent that is paired with the headless Baby Devices "Room 1", "Room 2" and so on. */
export async function openLiveGrid(testbed: ScreenTestbed, cameraCount: number, options?: DeviceOptions) {
  const { parentDevice, ...household } = await createHousehold(testbed.headless, cameraCount, options);
  const parent = await testbed.relaunchApp(parentDevice);
  await startWatching(parent, 'Monitor');
  function listAudibleStates() {
    return household.cameras.map(
      ({ babyDevice }) => parent.platform.webRtc.getReception(babyDevice.platform).isAudible,
    );
  }
  return { parent, getCamera: household.getCamera, listAudibleStates };
}

/** Renders Baby Home and the Camera List of two paired devices. */
export async function openBothApps(testbed: ScreenTestbed, options?: PairOptions) {
  const { babyDevice, parentDevice } = await createPairedDevices(testbed.headless, options);
  return { baby: await testbed.relaunchApp(babyDevice), parent: await testbed.relaunchApp(parentDevice) };
}

/** Renders the Single View of a free parent, for a camera that a headless free parent is watching. */
export async function openRefusedView(testbed: ScreenTestbed) {
  const { babyDevice, parentDevice: firstParent } = await createLiveDevices(testbed.headless);
  const secondDevice = await testbed.headless.startParent({ name: 'Kitchen tablet' });
  await pairDevices(babyDevice, secondDevice);
  const secondParent = await testbed.relaunchApp(secondDevice);
  await startWatching(secondParent);
  return { firstParent, secondParent };
}

/** Plays a cry that is long enough to raise a sound alert. */
export async function playSound(babyDevice: TestDevice) {
  await act(() => playCry(babyDevice, 2_000));
}

/** Returns the queries for the grid tile at `tileIndex`. */
export function getTile(parent: RenderedDevice, tileIndex: number) {
  return within(parent.screen.getByTestId(`tile-${tileIndex}`));
}
