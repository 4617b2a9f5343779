import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakePlatform, type FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { loadSqlJsInNode } from '../../../dev/fakes/system/loadSqlJsInNode';
import { AppStartup } from '../../../src/core/app/AppStartup';
import { loadProfile } from '../../../src/core/profile/loadProfile';
import { createKeyPair } from '../../../src/core/protocol/crypto/keyPair';
import { openStorage } from '../../../src/core/storage/openStorage';
import { advanceTime, createPairedDevices } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const SQLITE_PAGE_SIZE = 4_096;

const testbed = setUpTestbed();

async function executeOnFile({ database }: FakePlatform, sql: string) {
  const sqlite = new (await loadSqlJsInNode()).Database(database.file);
  sqlite.run(sql);
  database.file = sqlite.export();
  sqlite.close();
}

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

describe('a failed start', () => {
  /** Returns the next launch of a device that has one camera. */
  async function relaunchPairedParent() {
    const { parentDevice } = await createPairedDevices(testbed);
    parentDevice.kill();
    return parentDevice.platform.relaunch();
  }

  async function startApp(platform: FakePlatform) {
    const startup = new AppStartup(platform);
    await advanceTime(0);
    return startup;
  }

  function copyStoredData({ database, secretStore }: FakePlatform) {
    return { file: Buffer.from(database.file ?? []).toString('base64'), secrets: [...secretStore.entries] };
  }

  test.each<[string, string, (platform: FakePlatform) => unknown]>([
    ['a file that is no database', 'databaseUnreadable', ({ database }) => database.damageFile()],
    [
      'a damaged index page',
      'databaseUnreadable',
      ({ database }) => database.file?.fill(0xff, -SQLITE_PAGE_SIZE),
    ],
    [
      'an invalid row',
      'databaseUnreadable',
      (platform) => executeOnFile(platform, "UPDATE pairedCamera SET view = '{'"),
    ],
    ['a newer format', 'databaseTooNew', (platform) => executeOnFile(platform, 'PRAGMA user_version = 1000')],
    [
      'an unreadable identity key',
      'secretStoreUnavailable',
      ({ secretStore }) => (secretStore.isReadable = false),
    ],
  ])('reports %s as %s and changes no stored data', async (_description, reason, causeFailure) => {
    const platform = await relaunchPairedParent();
    await causeFailure(platform);
    const dataBefore = copyStoredData(platform);

    const startup = await startApp(platform);
    startup.retry();
    await advanceTime(0);

    expect(startup.state.phase).toEqual({ name: 'failed', reason });
    expect(copyStoredData(platform)).toEqual(dataBefore);
  });

  test('succeeds on retry once the secret store is readable', async () => {
    const platform = await relaunchPairedParent();
    platform.secretStore.isReadable = false;
    const startup = await startApp(platform);
    platform.secretStore.isReadable = true;

    startup.retry();
    await advanceTime(0);

    expect(startup.state.phase.name).toBe('ready');
    expect(platform.database.execute('SELECT name FROM pairedCamera')).toEqual([{ name: 'Nursery' }]);
  });

  test('erases a damaged database when the user asks', async () => {
    const platform = await relaunchPairedParent();
    platform.database.damageFile();
    const startup = await startApp(platform);

    startup.eraseAndRetry();
    await advanceTime(0);

    expect(startup.state.phase.name).toBe('ready');
    expect(platform.database.execute('SELECT role FROM deviceProfile')).toEqual([{ role: null }]);
  });

  test.each([0, 3, 5])(
    'after %i writes of the first launch leaves the next launch working',
    async (writeCount) => {
      await loadSqlJsInNode();
      const platform = createFakePlatform(testbed.network);
      platform.database.remainingWriteCount = writeCount;

      const startups = [await startApp(platform), await startApp(platform.relaunch())];

      expect(startups.map(({ state }) => state.phase.name)).toEqual(['failed', 'ready']);
    },
  );
});
