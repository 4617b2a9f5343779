import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { loadProfile } from '../../../src/core/profile/loadProfile';
import { createKeyPair } from '../../../src/core/protocol/crypto/keyPair';
import { openStorage } from '../../../src/core/storage/openStorage';
import { setUpTestbed } from '../../support/Testbed';
import { executeOnFile } from './executeOnFile';

const testbed = setUpTestbed();

describe('format version 1', () => {
  const deviceId = '3f0c9a52-7d41-4b6e-9c18-5e2a7b904d13';
  const cameraId = 'a81d44e0-2c6b-4f37-8b59-0d7e3c1f6a24';
  const parentId = '6e92f0b8-14d5-4a7c-b3e1-9f08c2d57a46';

  async function openVersion1() {
    const platform = createFakePlatform(testbed.network);
    await executeOnFile(platform, readFileSync(path.join(__dirname, 'version1.sql'), 'utf8'));
    await platform.secretStore.set(`identity.${deviceId}`, '01'.repeat(32));
    await platform.secretStore.set(`pairing.${cameraId}`, '02'.repeat(32));
    await platform.secretStore.set(`pairing.${parentId}`, '03'.repeat(32));
    const storage = await openStorage(platform, jest.fn());
    return { ...storage, profile: await loadProfile(storage.profiles, platform.secretStore) };
  }

  test('keeps its profile', async () => {
    const { profile } = await openVersion1();

    expect(profile.state).toMatchObject({
      deviceId,
      role: 'parent',
      name: 'Bedroom phone',
      hasCustomName: true,
      language: 'de',
      premium: true,
      premiumCheckedAt: 1_790_000_000_000,
    });
  });

  test('keeps its cameras', async () => {
    const { cameras } = await openVersion1();

    expect(cameras.findById(cameraId)).toMatchObject({
      remoteDeviceId: 'c5b7e219-90af-4d02-a6c3-71f48e5d2b90',
      name: '子供部屋 🧸',
      remotePublicKey: 'ca'.repeat(32),
      lastHost: '192.168.1.23',
      lastPort: 49_152,
      lastSeenAt: 1_790_000_001_000,
      settings: { lens: '0.5', zoom: 1.5, quality: 'high' },
      view: { rotation: 270, fit: 'fill', mirrored: true, muted: true },
      createdAt: 1_790_000_002_000,
    });
  });

  test('keeps its parents', async () => {
    const { parents } = await openVersion1();

    expect(parents.findById(parentId)).toMatchObject({
      remoteDeviceId: '0b4d8c73-e6a1-4592-8f20-d3a915c7e68b',
      name: 'Kitchen tablet',
      remotePublicKey: 'be'.repeat(32),
      parentPremium: true,
      createdAt: 1_790_000_003_000,
    });
  });

  test('keeps its secrets', async () => {
    const { profile, cameras, parents } = await openVersion1();

    const sharedSecrets = await Promise.all([
      ...cameras.state.devices.map((camera) => cameras.getSecret(camera)),
      ...parents.state.devices.map((parent) => parents.getSecret(parent)),
    ]);

    expect(profile.getIdentity().keyPair).toEqual(createKeyPair(new Uint8Array(32).fill(1)));
    expect(sharedSecrets).toEqual([new Uint8Array(32).fill(2), new Uint8Array(32).fill(3)]);
  });

  test('keeps its grid layout', async () => {
    const { gridLayouts } = await openVersion1();

    expect(gridLayouts.list()).toMatchObject([{ size: 2, slots: [null, cameraId] }]);
  });

  test.each([
    [
      'alertPreferences',
      {
        areSoundAlertsEnabled: false,
        sensitivity: 'high',
        isSoundGateEnabled: true,
        isVibrationEnabled: false,
      },
    ],
    ['cameraSettings', { lens: '2', zoom: 3, quality: 'low' }],
    ['listenerPort', 50_123],
    ['localNetworkPermission', 'granted'],
    ['lockedView', { isGridOpen: true, singleCameraId: null, isNightMode: true }],
    ['monitoredCameraIds', [cameraId]],
    ['nightCheckSeenRoles', ['parent']],
  ] as const)('keeps the preference %s', async (key, expected) => {
    const { preferences } = await openVersion1();

    expect(preferences.get(key)).toEqual(expected);
  });
});
