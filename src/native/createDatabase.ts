import { openAsync, type DB } from '@op-engineering/op-sqlite';
import { storageDirectoryModule } from '../../modules/storage-directory';
import type { Database } from '../core/platform/Database';

const DATABASE_FILE_NAME = 'monitor.sqlite';

async function openConnection(): Promise<DB> {
  // iOS backups include op-sqlite's default directory.
  return openAsync({ name: DATABASE_FILE_NAME, location: await storageDirectoryModule.getPath() });
}

export function createDatabase(): Database {
  return {
    async open() {
      const connection = await openConnection();
      return {
        execute: (sql, parameters = []) => connection.executeSync(sql, parameters).rows,
        close: () => connection.close(),
      };
    },
    async erase() {
      // op-sqlite deletes only through a connection. SQLite opens a damaged file too, since it reads nothing yet.
      const connection = await openConnection();
      connection.delete();
    },
  };
}
