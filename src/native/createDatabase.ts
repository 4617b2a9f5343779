import { openAsync } from '@op-engineering/op-sqlite';
import type { Database } from '../core/platform/Database';

const DATABASE_FILE_NAME = 'monitor.sqlite';

export function createDatabase(): Database {
  return {
    async open() {
      const connection = await openAsync({ name: DATABASE_FILE_NAME });
      return {
        execute: (sql, parameters = []) => connection.executeSync(sql, parameters).rows,
        close: () => connection.close(),
      };
    },
    async erase() {
      // op-sqlite deletes only through a connection. SQLite opens a damaged file too, since it reads nothing yet.
      const connection = await openAsync({ name: DATABASE_FILE_NAME });
      connection.delete();
    },
  };
}
