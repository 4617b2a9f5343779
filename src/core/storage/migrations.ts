import * as z from 'zod';
import type { DatabaseConnection } from '../platform/Database';
import { StorageError } from './StorageError';

/** The statements of one schema version. A released migration never changes: append a new one. */
type Migration = readonly string[];

const MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE deviceProfile (
      id TEXT PRIMARY KEY, deviceId TEXT NOT NULL, role TEXT, name TEXT NOT NULL,
      hasCustomName INTEGER NOT NULL, identityKeyPublic TEXT NOT NULL, identityKeyPrivateRef TEXT NOT NULL,
      language TEXT, premium INTEGER NOT NULL, premiumCheckedAt INTEGER
    ) STRICT`,
    `CREATE TABLE pairedCamera (
      id TEXT PRIMARY KEY, remoteDeviceId TEXT NOT NULL, name TEXT NOT NULL, remotePublicKey TEXT NOT NULL,
      sharedSecretRef TEXT NOT NULL, lastHost TEXT, lastPort INTEGER, lastSeenAt INTEGER,
      settings TEXT NOT NULL, view TEXT NOT NULL, createdAt INTEGER NOT NULL,
      UNIQUE (remoteDeviceId, remotePublicKey)
    ) STRICT`,
    `CREATE TABLE pairedParent (
      id TEXT PRIMARY KEY, remoteDeviceId TEXT NOT NULL, name TEXT NOT NULL, remotePublicKey TEXT NOT NULL,
      sharedSecretRef TEXT NOT NULL, parentPremium INTEGER NOT NULL, createdAt INTEGER NOT NULL,
      UNIQUE (remoteDeviceId, remotePublicKey)
    ) STRICT`,
    'CREATE TABLE gridLayout (id TEXT PRIMARY KEY, size INTEGER NOT NULL, slots TEXT NOT NULL) STRICT',
    'CREATE TABLE preference (id TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
  ],
];

/** Applies each missing migration in its own transaction. SQLite's `user_version` counts the applied ones. */
export function migrateDatabase(connection: DatabaseConnection, migrations = MIGRATIONS): void {
  const storedVersion = z.int().parse(connection.execute('PRAGMA user_version')[0]?.user_version);
  if (storedVersion > migrations.length) {
    throw new StorageError('databaseTooNew', `user_version ${storedVersion} exceeds ${migrations.length}`);
  }
  migrations.slice(storedVersion).forEach((statements, index) => {
    connection.execute('BEGIN');
    try {
      for (const statement of statements) connection.execute(statement);
      connection.execute(`PRAGMA user_version = ${storedVersion + index + 1}`);
      connection.execute('COMMIT');
    } catch (error) {
      connection.execute('ROLLBACK');
      throw error;
    }
  });
}
