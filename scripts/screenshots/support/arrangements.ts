import type { Page } from '@playwright/test';
import { pairDevices, watchCamera } from '../../../test/e2e/support/coreActions';
import type { AddDevice } from '../../../test/e2e/support/fixtures';
import { startDevice } from '../../../test/e2e/support/scenarios';

/** Pairs `parent` with a new Baby Device that has no UI. */
export async function addCamera(addDevice: AddDevice, parent: Page, name: string): Promise<Page> {
  const baby = await startDevice(addDevice, 'baby', name, { hasUi: false });
  await pairDevices(baby, parent);
  await parent.bringToFront();
  return baby;
}

/** Makes a new Parent Device that has no UI watch `baby`. */
export async function addViewer(
  addDevice: AddDevice,
  baby: Page,
  name: string,
  { isPremium = true } = {},
): Promise<Page> {
  const parent = await startDevice(addDevice, 'parent', name, { hasUi: false, isPremium });
  await watchCamera(parent, await pairDevices(baby, parent));
  return parent;
}

/** Stores pairings with devices that do not exist, which costs far less than a page for each. */
export async function addOfflineCameras(parent: Page, names: string[]): Promise<void> {
  await parent.evaluate(async (names) => {
    const keys = { remotePublicKey: '11'.repeat(32), sharedSecret: new Uint8Array(32) };
    for (const name of names) {
      const pairing = { name, remoteDeviceId: crypto.randomUUID(), ...keys };
      await window.device.parent.cameras.savePairing(pairing, { host: '192.168.1.250', port: 50_000 });
    }
  }, names);
}

export async function unplugDevice(device: Page, batteryLevel: number): Promise<void> {
  await device.evaluate((batteryLevel) => {
    window.device.platform.power.battery = { batteryLevel, isCharging: false };
    return window.device.services.power.refreshStatus();
  }, batteryLevel);
}

export async function setTcpBlocked(device: Page, isBlocked: boolean): Promise<void> {
  await device.evaluate((isBlocked) => window.device.platform.host.setBlocked('tcp', isBlocked), isBlocked);
}
