import type { Notice } from '../../src/core/models/events';
import type { DeviceOptions, Testbed } from './Testbed';
import type { TestDevice } from './TestDevice';

/** Long enough to connect, and for the audio to count as stable. */
const STABLE_CONNECTION_MS = 6_000;

export function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Pairs by PIN and returns the id of the parent's camera record. */
export async function pairDevices(babyDevice: TestDevice, parentDevice: TestDevice) {
  const { pin } = babyDevice.baby.pairing.openOffer();
  const result = await parentDevice.parent.pairing.pairWithPin(pin, babyDevice.app.profile.state.deviceId);
  if (result.status !== 'paired') throw new Error(`pairing failed with ${JSON.stringify(result)}`);
  babyDevice.baby.pairing.closeOffer();
  return result.cameraId;
}

export async function unpairAllParents({ baby }: TestDevice) {
  for (const { id } of baby.pairedParents.state.devices) await baby.viewers.unpairParent(id);
  await advanceTime(0);
}

export function getMonitor(parentDevice: TestDevice, cameraId: string) {
  const monitor = parentDevice.parent.monitoring.findMonitor(cameraId);
  if (!monitor) throw new Error(`camera ${cameraId} is not monitored`);
  return monitor;
}

export async function openSingleView(parentDevice: TestDevice, cameraId: string) {
  parentDevice.parent.liveView.setScreens({ isGridOpen: false, singleCameraId: cameraId, isCovered: false });
  await advanceTime(STABLE_CONNECTION_MS);
}

export interface PairOptions {
  baby?: DeviceOptions;
  parent?: DeviceOptions;
}

export async function createPairedDevices(testbed: Testbed, options: PairOptions = {}) {
  const babyDevice = await testbed.startBaby(options.baby);
  const parentDevice = await testbed.startParent(options.parent);
  return { babyDevice, parentDevice, cameraId: await pairDevices(babyDevice, parentDevice) };
}

/** Returns two paired devices, with the parent live in Single View. */
export async function createLiveDevices(testbed: Testbed, options: PairOptions = {}) {
  const devices = await createPairedDevices(testbed, options);
  await openSingleView(devices.parentDevice, devices.cameraId);
  return { ...devices, monitor: getMonitor(devices.parentDevice, devices.cameraId) };
}

/** Returns one parent that is paired with `cameraCount` Baby Devices, named "Room 1", "Room 2" and so on. */
export async function createHousehold(testbed: Testbed, cameraCount: number, parent: DeviceOptions = {}) {
  const parentDevice = await testbed.startParent(parent);
  const cameras: { babyDevice: TestDevice; cameraId: string }[] = [];
  while (cameras.length < cameraCount) {
    const babyDevice = await testbed.startBaby({ name: `Room ${cameras.length + 1}` });
    cameras.push({ babyDevice, cameraId: await pairDevices(babyDevice, parentDevice) });
  }
  function getCamera(index: number) {
    const camera = cameras[index];
    if (!camera) throw new Error(`index ${index} exceeds cameraCount ${cameraCount}`);
    return camera;
  }
  function listReceptions() {
    return cameras.map(({ babyDevice }) => parentDevice.platform.webRtc.getReception(babyDevice.platform));
  }
  return { parentDevice, cameras, getCamera, listReceptions };
}

export async function openGrid(parentDevice: TestDevice) {
  parentDevice.parent.liveView.setScreens({ isGridOpen: true, singleCameraId: null, isCovered: false });
  await advanceTime(STABLE_CONNECTION_MS);
}

export async function closeLiveViews(parentDevice: TestDevice) {
  parentDevice.parent.liveView.setScreens({ isGridOpen: false, singleCameraId: null, isCovered: false });
  await advanceTime(0);
}

export async function setForeground(device: TestDevice, isForeground: boolean) {
  device.platform.lifecycle.setForeground(isForeground);
  await advanceTime(0);
}

export async function returnFromSystemSettings(device: TestDevice) {
  await setForeground(device, false);
  await setForeground(device, true);
}

/** Returns a list to which every later notice of the device's current launch is appended. */
export function recordNotices(device: TestDevice) {
  const notices: Notice[] = [];
  device.app.events.on('notice', (notice) => notices.push(notice));
  return notices;
}
