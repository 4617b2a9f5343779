import { createFakePlatform, type FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { loadSqlJsInNode } from '../../../dev/fakes/system/loadSqlJsInNode';
import { AppStartup } from '../../../src/core/app/AppStartup';
import { advanceTime, createPairedDevices } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import { executeOnFile } from './executeOnFile';

const SQLITE_PAGE_SIZE = 4_096;

const testbed = setUpTestbed();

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
