import { expect, type Page } from '@playwright/test';
import { listCameraStatuses, pairDevices, startRole, watchCamera } from './support/coreActions';
import { test } from './support/fixtures';
import { getReceptionStats } from './support/media';

let baby: Page;
let parent: Page;

test.beforeEach(async ({ addDevice }) => {
  [baby, parent] = await Promise.all([addDevice({ hasUi: false }), addDevice({ hasUi: false })]);
  await startRole(baby, 'baby', 'Nursery');
  await startRole(parent, 'parent', 'Kitchen');
  await watchCamera(parent, await pairDevices(baby, parent));
});

test('a live camera delivers video frames over real WebRTC', async () => {
  await expect.poll(async () => (await getReceptionStats(parent)).decodedFrameCount).toBeGreaterThan(5);
});

test("a camera is live again after the Baby Device's Wi-Fi returns", async () => {
  await baby.evaluate(() => window.device.platform.host.setWifiEnabled(false));
  await expect.poll(() => listCameraStatuses(parent)).toEqual(['reconnecting']);

  await baby.evaluate(() => window.device.platform.host.setWifiEnabled(true));

  await expect.poll(() => listCameraStatuses(parent)).toEqual(['live']);
});

test('a camera is reconnecting when its media stops and its socket still works', async () => {
  await parent.evaluate(() => window.device.platform.host.setBlocked('udp', true));

  await expect.poll(() => listCameraStatuses(parent)).toEqual(['reconnecting']);
});

test('real WebRTC statistics reveal digital silence', async () => {
  await baby.evaluate(() => window.device.platform.capture.setMicrophoneCondition('silent'));

  await expect.poll(() => listCameraStatuses(parent)).toEqual(['microphoneSilent']);
});

test('real WebRTC statistics reveal a microphone that delivers no samples', async () => {
  await baby.evaluate(() => window.device.platform.capture.setMicrophoneCondition('taken'));

  await expect.poll(() => listCameraStatuses(parent)).toEqual(['microphoneUnavailable']);
});
