import { expect, type Frame, type Page } from '@playwright/test';
import type { Role } from '../../../src/core/models/role';

// These drive a device's services directly, to arrange a test or to operate a device without UI.

/** `waitForFunction` polls on each frame by default, and a page in the background draws few. */
export const TIMER_POLLING = { polling: 20 };

export async function startRole(device: Page | Frame, role: Role, name: string) {
  await device.evaluate(({ role, name }) => window.device.services.profile.setRole(role, name), {
    role,
    name,
  });
  await device.waitForFunction(
    (role) => window.device.services.roles.state.phase.name === role,
    role,
    TIMER_POLLING,
  );
}

/** Pairs by PIN, and returns the id of the camera on `parent`. */
export async function pairDevices(baby: Page | Frame, parent: Page) {
  const offer = await baby.evaluate(() => ({
    pin: window.device.baby.pairing.openOffer().pin,
    deviceId: window.device.services.profile.state.deviceId,
  }));
  await parent.waitForFunction(
    ({ deviceId }) =>
      window.device.parent.discovery.state.devices.some((found) => found.deviceId === deviceId),
    offer,
    TIMER_POLLING,
  );
  const result = await parent.evaluate(
    ({ pin, deviceId }) => window.device.parent.pairing.pairWithPin(pin, deviceId),
    offer,
  );
  if (result.status !== 'paired') throw new Error(`pairing ended with ${JSON.stringify(result)}`);
  await baby.evaluate(() => window.device.baby.pairing.closeOffer());
  return result.cameraId;
}

/** Lists the status of each camera that `parent` monitors. */
export function listCameraStatuses(parent: Page) {
  return parent.evaluate(() => window.device.parent.monitoring.state.monitors.map(({ link }) => link.status));
}

/** Does for a parent without UI what opening Single View does, and waits until the camera is live. */
export async function watchCamera(parent: Page, cameraId: string) {
  await parent.evaluate(
    (singleCameraId) =>
      window.device.parent.liveView.setScreens({ isGridOpen: false, singleCameraId, isCovered: false }),
    cameraId,
  );
  await expect.poll(() => listCameraStatuses(parent)).toEqual(['live']);
}

export function setWifiEnabled(device: Page, isEnabled: boolean) {
  return device.evaluate((isEnabled) => window.device.platform.host.setWifiEnabled(isEnabled), isEnabled);
}

export function startCrying(baby: Page) {
  return baby.evaluate(() => window.device.platform.capture.setCrying(true));
}
