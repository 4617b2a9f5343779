import type { FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { loadSqlJsInNode } from '../../../dev/fakes/system/loadSqlJsInNode';

export async function executeOnFile({ database }: FakePlatform, sql: string) {
  const sqlite = new (await loadSqlJsInNode()).Database(database.file);
  sqlite.run(sql);
  database.file = sqlite.export();
  sqlite.close();
}
