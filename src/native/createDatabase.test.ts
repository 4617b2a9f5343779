import { nativeStorageDirectory } from '../../test/support/native/localModules';
import { nativeSqlite, nativeSqliteConnection } from '../../test/support/native/nativeSqlite';
import { createDatabase } from './createDatabase';

afterEach(() => jest.clearAllMocks());

test.each(['open', 'erase'] as const)('%s uses the directory that backups exclude', async (method) => {
  nativeStorageDirectory.getPath.mockResolvedValueOnce('/app/Library/Storage');

  await createDatabase()[method]();

  expect(nativeSqlite.open).toHaveBeenCalledWith({
    name: 'monitor.sqlite',
    location: '/app/Library/Storage',
  });
});

test('passes values as bound parameters', async () => {
  const connection = await createDatabase().open();

  connection.execute('UPDATE profile SET name = ?', ["Mia's room"]);

  expect(nativeSqliteConnection.executeSync).toHaveBeenCalledWith('UPDATE profile SET name = ?', [
    "Mia's room",
  ]);
});

test('returns the rows of a query', async () => {
  nativeSqliteConnection.executeSync.mockReturnValueOnce({ rows: [{ name: 'Nursery' }] });
  const connection = await createDatabase().open();

  expect(connection.execute('SELECT name FROM profile')).toEqual([{ name: 'Nursery' }]);
});

test('rejects when the file cannot be opened', async () => {
  nativeSqlite.open.mockImplementationOnce(() => {
    throw new Error('could not open database');
  });

  await expect(createDatabase().open()).rejects.toThrow('could not open database');
});

test('erases the file without running a statement, which a damaged file would fail', async () => {
  await createDatabase().erase();

  expect(nativeSqliteConnection.delete).toHaveBeenCalledTimes(1);
  expect(nativeSqliteConnection.executeSync).not.toHaveBeenCalled();
});
