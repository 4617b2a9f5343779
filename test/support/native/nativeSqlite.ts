import { NativeModules } from 'react-native';
import type { SqlValue } from '../../../src/core/platform/Database';

/** The connection that op-sqlite's native side returns. The library's JavaScript is real. */
export const nativeSqliteConnection = {
  executeSync: jest.fn<{ rows: object[] }, [sql: string, parameters: SqlValue[]]>(() => ({ rows: [] })),
  close: jest.fn(),
  delete: jest.fn(),
};

export const nativeSqlite = { open: jest.fn<object, [options: object]>(() => nativeSqliteConnection) };

NativeModules.OPSQLite = {};
Object.assign(globalThis, { __OPSQLiteProxy: nativeSqlite });
