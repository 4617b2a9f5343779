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

export function getMonitor(parentDevice: TestDevice, cameraId: string) {
  const monitor = parentDevice.parent.monitoring.findMonitor(cameraId);
  if (!monitor) throw new Error(`camera ${cameraId} is not monitored`);
  return monitor;
}

export async function openSingleView(parentDevice: TestDevice, cameraId: string) {
  parentDevice.parent.liveView.setScreens({ isGridOpen: false, singleCameraId: cameraId, isCovered: false });
  await advanceTime(STABLE_CONNECTION_MS);
}

interface PairOptions {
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
