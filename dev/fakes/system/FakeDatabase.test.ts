import { createFakePlatform } from '../createFakePlatform';
import { FakeNetwork } from '../FakeNetwork';

beforeEach(() => jest.useFakeTimers());

test('opens without real time passing', async () => {
  const { database } = createFakePlatform(new FakeNetwork());

  void database.open();
  await jest.advanceTimersByTimeAsync(0);

  expect(database.isOpen).toBe(true);
});

test('keeps only the committed rows of a killed process', async () => {
  const platform = createFakePlatform(new FakeNetwork());
  const connection = await platform.database.open();
  connection.execute('CREATE TABLE names (name TEXT)');
  connection.execute('INSERT INTO names VALUES (?)', ['committed']);
  connection.execute('BEGIN');
  connection.execute('INSERT INTO names VALUES (?)', ['uncommitted']);

  platform.kill();
  connection.execute('INSERT INTO names VALUES (?)', ['after kill']);
  connection.close();
  const nextConnection = await platform.relaunch().database.open();

  expect(nextConnection.execute('SELECT name FROM names')).toEqual([{ name: 'committed' }]);
});

test('fails to read a damaged file', async () => {
  const { database } = createFakePlatform(new FakeNetwork());

  database.damageFile();
  const connection = await database.open();

  expect(() => connection.execute('PRAGMA user_version')).toThrow('file is not a database');
});

test('opens an empty database after a copy of a damaged file is erased', async () => {
  const { database } = createFakePlatform(new FakeNetwork());
  database.damageFile();
  database.file = database.file?.slice() ?? null;
  (await database.open()).close();

  await database.erase();

  expect((await database.open()).execute('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});
