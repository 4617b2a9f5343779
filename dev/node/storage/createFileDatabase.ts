import { existsSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import type { Database as SqlJsDatabase } from 'sql.js';
import type { Database, DatabaseConnection } from '../../../src/core/platform/Database';
import { loadSqlJsInNode } from '../../fakes/system/loadSqlJsInNode';
import { writeFileAtomically } from './writeFileAtomically';

/** SQLite in memory, written to `filePath` after each use so that it survives a killed process. */
export function createFileDatabase(filePath: string): Database {
  return {
    async open() {
      const sqlJs = await loadSqlJsInNode();
      return createConnection(
        new sqlJs.Database(existsSync(filePath) ? readFileSync(filePath) : null),
        filePath,
      );
    },
    erase: () => rm(filePath, { force: true }),
  };
}

function createConnection(sqlite: SqlJsDatabase, filePath: string): DatabaseConnection {
  let isSavePending = false;
  function saveFile(): void {
    if (isSavePending) writeFileAtomically(filePath, sqlite.export());
    isSavePending = false;
  }
  return {
    execute(sql, parameters) {
      // An export would abort an open transaction. Transactions are synchronous, so none spans a microtask.
      isSavePending = true;
      queueMicrotask(saveFile);
      return sqlite
        .exec(sql, parameters)
        .flatMap(({ columns, values }) =>
          values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]]))),
        );
    },
    close() {
      saveFile();
      sqlite.close();
    },
  };
}
