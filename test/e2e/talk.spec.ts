import { expect, type Page } from '@playwright/test';
import {
  listAudioDirections,
  MAX_ROOM_NOISE_DB,
  MAX_SILENCE_DB,
  measureSpeakerLevelDb,
} from './support/audio';
import { setWifiEnabled } from './support/coreActions';
import { test } from './support/fixtures';
import { getReceptionStats } from './support/media';
import { createLiveDevices } from './support/scenarios';
import { getButton, getVisibleText, holdTalk, releaseTalk } from './support/uiActions';

/** The Baby Device plays the voice, and the parent plays nothing. */
async function expectTalking(baby: Page, parent: Page) {
  await expect.poll(() => measureSpeakerLevelDb(baby)).toBeGreaterThan(MAX_ROOM_NOISE_DB);
  expect(await measureSpeakerLevelDb(parent)).toBeLessThan(MAX_SILENCE_DB);
}

/** The parent plays the room, and the Baby Device plays nothing. */
async function expectListening(baby: Page, parent: Page) {
  await expect.poll(() => measureSpeakerLevelDb(parent)).toBeGreaterThan(MAX_SILENCE_DB);
  await expect.poll(() => measureSpeakerLevelDb(baby)).toBeLessThan(MAX_SILENCE_DB);
  await expect.poll(() => countVoicePackets(baby, parent)).toBe(0);
}

/** Counts the audio packets that reach `baby` while 10 reach `parent`. */
async function countVoicePackets(baby: Page, parent: Page) {
  const getPacketCount = async (device: Page) => (await getReceptionStats(device)).audioPacketCount;
  const initialVoiceCount = await getPacketCount(baby);
  const initialRoomCount = await getPacketCount(parent);
  await expect.poll(() => getPacketCount(parent)).toBeGreaterThanOrEqual(initialRoomCount + 10);
  return (await getPacketCount(baby)) - initialVoiceCount;
}

test('a parent who has never talked negotiates receive-only audio', async ({ addDevice }) => {
  const { parent } = await createLiveDevices(addDevice);

  expect(await listAudioDirections(parent)).toEqual(['recvonly']);
});

test("the parent's voice arrives only while Talk is held", async ({ addDevice }) => {
  const { baby, parent } = await createLiveDevices(addDevice);
  await expectListening(baby, parent);

  await holdTalk(parent);
  await expectTalking(baby, parent);

  await releaseTalk(parent);
  await expectListening(baby, parent);
});

test('a lost connection ends Talk and restores listening', async ({ addDevice }) => {
  const { baby, parent } = await createLiveDevices(addDevice);
  await holdTalk(parent);
  await expectTalking(baby, parent);

  await setWifiEnabled(baby, false);
  await expect(getVisibleText(parent, 'Reconnecting…')).toBeVisible();
  await setWifiEnabled(baby, true);

  await expect(getButton(parent, 'Talk')).toBeEnabled();
  await expectListening(baby, parent);
});

test('leaving the app ends Talk and restores listening', async ({ addDevice }) => {
  const { baby, parent } = await createLiveDevices(addDevice);
  await holdTalk(parent);
  await expectTalking(baby, parent);

  await parent.evaluate(() => window.device.platform.lifecycle.setForeground(false));

  await expectListening(baby, parent);
});
