import type { GridLayout } from '../models/gridLayout';
import type { DeviceProfile, PairedCamera, PairedParent } from '../models/records';
import type { DatabaseConnection } from '../platform/Database';
import type { Platform } from '../platform/Platform';
import { migrateDatabase } from './migrations';
import { PairingStore } from './PairingStore';
import { Preferences } from './Preferences';
import { Repository } from './Repository';
import {
  CAMERA_TABLE,
  GRID_TABLE,
  PARENT_TABLE,
  PREFERENCE_TABLE,
  PROFILE_TABLE,
  type Singleton,
} from './tables';

export interface Storage {
  profiles: Repository<Singleton<DeviceProfile>>;
  cameras: PairingStore<PairedCamera>;
  parents: PairingStore<PairedParent>;
  gridLayouts: Repository<Singleton<GridLayout>>;
  preferences: Preferences;
  dispose(): void;
}

/** Opens, migrates and reads the whole database, so that damage shows at start-up and not during the night. */
export async function openStorage(
  { database, secretStore }: Pick<Platform, 'database' | 'secretStore'>,
  onWriteError: (error: unknown) => void,
): Promise<Storage> {
  const connection = await database.open();
  try {
    assertIntegrity(connection);
    // Writes block the JavaScript thread, and a write-ahead log needs one disk sync for each instead of several.
    connection.execute('PRAGMA journal_mode = WAL');
    migrateDatabase(connection);
    const gridLayouts = new Repository(connection, GRID_TABLE, onWriteError);
    // An invalid row must throw here, not when the Parent role first reads it.
    gridLayouts.list();
    return {
      profiles: new Repository(connection, PROFILE_TABLE, onWriteError),
      cameras: new PairingStore(
        new Repository(connection, CAMERA_TABLE, onWriteError),
        secretStore,
        onWriteError,
      ),
      parents: new PairingStore(
        new Repository(connection, PARENT_TABLE, onWriteError),
        secretStore,
        onWriteError,
      ),
      gridLayouts,
      preferences: new Preferences(new Repository(connection, PREFERENCE_TABLE, onWriteError)),
      dispose: () => connection.close(),
    };
  } catch (error) {
    connection.close();
    throw error;
  }
}

function assertIntegrity(connection: DatabaseConnection): void {
  const result = connection.execute('PRAGMA quick_check')[0]?.quick_check;
  if (result !== 'ok') throw new Error(`PRAGMA quick_check returned ${JSON.stringify(result)}`);
}
