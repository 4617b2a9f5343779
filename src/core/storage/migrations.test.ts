import { FakeProcess } from '../../../dev/fakes/FakeProcess';
import { FakeDatabase } from '../../../dev/fakes/system/FakeDatabase';
import { loadSqlJsInNode } from '../../../dev/fakes/system/loadSqlJsInNode';
import type { DatabaseConnection } from '../platform/Database';
import { migrateDatabase } from './migrations';

const VERSION_1 = ['CREATE TABLE item (name TEXT)', "INSERT INTO item VALUES ('first')"];
const VERSION_2 = ['ALTER TABLE item ADD COLUMN size INTEGER DEFAULT 1'];
const FAILING_VERSION = ['DELETE FROM item', 'ALTER TABLE missing ADD COLUMN size INTEGER'];

function openConnection() {
  return new FakeDatabase(new FakeProcess(), loadSqlJsInNode).open();
}

function readContents(connection: DatabaseConnection) {
  const version = connection.execute('PRAGMA user_version')[0]?.user_version;
  return { version, rows: connection.execute('SELECT * FROM item') };
}

test.each([0, 1, 2])('applies each migration after version %i exactly once', async (storedVersion) => {
  const connection = await openConnection();
  migrateDatabase(connection, [VERSION_1, VERSION_2].slice(0, storedVersion));

  migrateDatabase(connection, [VERSION_1, VERSION_2]);

  expect(readContents(connection)).toEqual({ version: 2, rows: [{ name: 'first', size: 1 }] });
});

test('rolls back a failing migration and keeps the earlier ones', async () => {
  const connection = await openConnection();

  expect(() => migrateDatabase(connection, [VERSION_1, FAILING_VERSION])).toThrow('no such table: missing');

  expect(readContents(connection)).toEqual({ version: 1, rows: [{ name: 'first' }] });
});

test('refuses a database of a newer version', async () => {
  const connection = await openConnection();
  migrateDatabase(connection, [VERSION_1, VERSION_2]);

  expect(() => migrateDatabase(connection, [VERSION_1])).toThrow('databaseTooNew');
});
