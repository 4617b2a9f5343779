import type { Role } from '../../../src/core/models/role';
import { pairDevices, startRole } from './coreActions';
import type { AddDevice, TestDeviceOptions } from './fixtures';
import { openCamera } from './uiActions';

export async function startDevice(
  addDevice: AddDevice,
  role: Role,
  name: string,
  options?: TestDeviceOptions,
) {
  const device = await addDevice(options);
  await startRole(device, role, name);
  return device;
}

/** Pairs "Nursery", which has no UI by default, with a parent that shows its Camera List. */
export async function createPairedDevices(addDevice: AddDevice, babyOptions?: TestDeviceOptions) {
  const [baby, parent] = await Promise.all([
    startDevice(addDevice, 'baby', 'Nursery', { hasUi: false, ...babyOptions }),
    startDevice(addDevice, 'parent', 'Kitchen'),
  ]);
  await pairDevices(baby, parent);
  return { baby, parent };
}

/** Like `createPairedDevices`, and the parent then opens Single View. */
export async function createLiveDevices(addDevice: AddDevice, babyOptions?: TestDeviceOptions) {
  const devices = await createPairedDevices(addDevice, babyOptions);
  await openCamera(devices.parent, 'Nursery');
  return devices;
}
