import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { Database, DatabaseConnection, SqlValue } from '../../../src/core/platform/Database';
import type { FakeProcess } from '../FakeProcess';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP)\b/i;
const QUERY_PATTERN = /^\s*(SELECT|PRAGMA)\b/i;
const DAMAGED_BYTE = 0xff;
const DAMAGED_FILE = new Uint8Array(4_096).fill(DAMAGED_BYTE);

/** Real SQLite in memory. */
export class FakeDatabase implements Database {
  /** The number of writing statements that succeed before every further one fails. */
  remainingWriteCount = Infinity;
  private sqlite: SqlJsDatabase | null = null;

  /** `file` is updated when the connection closes and when the process is killed. */
  constructor(
    private readonly process: FakeProcess,
    private readonly loadSqlJs: () => Promise<SqlJsStatic>,
    public file: Uint8Array | null = null,
  ) {
    process.onExit(() => this.saveFile());
  }

  get isOpen(): boolean {
    return this.sqlite !== null;
  }

  async open(): Promise<DatabaseConnection> {
    const sqlJs = await this.loadSqlJs();
    this.sqlite ??= new sqlJs.Database(this.file?.slice());
    return { execute: (sql, parameters) => this.execute(sql, parameters), close: () => this.close() };
  }

  erase(): Promise<void> {
    return this.process.runEffect(() => {
      if (this.isOpen) throw new Error('the database cannot be erased while a connection is open');
      this.file = null;
    });
  }

  /** Closes the connection and overwrites the file with bytes that SQLite rejects. */
  damageFile(): void {
    if (this.process.isAlive) this.close();
    this.file = DAMAGED_FILE;
  }

  /** Runs a statement on the open connection. */
  execute(sql: string, parameters: SqlValue[] = []): Record<string, unknown>[] {
    if (!this.sqlite) throw new Error(`the database is closed: ${sql}`);
    if (!this.process.isAlive && !QUERY_PATTERN.test(sql)) return [];
    if (WRITE_STATEMENT_PATTERN.test(sql)) {
      if (this.remainingWriteCount <= 0) throw new Error(`database or disk is full: ${sql}`);
      this.remainingWriteCount -= 1;
    }
    const statement = this.sqlite.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  private close(): void {
    if (this.process.isAlive) this.saveFile();
    this.sqlite?.close();
    this.sqlite = null;
  }

  private saveFile(): void {
    if (!this.sqlite || this.file?.[0] === DAMAGED_BYTE) return;
    // Discards an unfinished transaction, as a crash does. The savepoint makes ROLLBACK valid without one.
    this.sqlite.run('SAVEPOINT unfinished; ROLLBACK');
    this.file = this.sqlite.export();
  }
}
