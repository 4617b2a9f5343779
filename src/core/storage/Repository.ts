import * as z from 'zod';
import type { DatabaseConnection, SqlValue } from '../platform/Database';

export interface TableDefinition<Item> {
  name: string;
  /** Decodes a row into an item, and encodes an item into a row. Its keys are the column names. */
  rowSchema: z.ZodType<Item, Record<string, SqlValue>>;
}

/** Stores one kind of record. A failed write goes to `onWriteError` and returns false. */
export class Repository<Item extends { id: string }> {
  constructor(
    private readonly connection: DatabaseConnection,
    private readonly table: TableDefinition<Item>,
    private readonly onWriteError: (error: unknown) => void,
  ) {}

  /** Lists the records in the order of their first save. */
  list(): Item[] {
    const rows = this.connection.execute(`SELECT * FROM ${this.table.name} ORDER BY rowid`);
    return rows.map((row) => this.table.rowSchema.parse(row));
  }

  save(item: Item): boolean {
    const row = z.encode(this.table.rowSchema, item);
    const columns = Object.keys(row);
    const placeholders = columns.map(() => '?');
    const assignments = columns.map((column) => `${column} = excluded.${column}`);
    return this.executeWrite(
      `INSERT INTO ${this.table.name} (${columns.join()}) VALUES (${placeholders.join()})
       ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
      Object.values(row),
    );
  }

  delete(id: string): boolean {
    return this.executeWrite(`DELETE FROM ${this.table.name} WHERE id = ?`, [id]);
  }

  private executeWrite(sql: string, parameters: SqlValue[]): boolean {
    try {
      this.connection.execute(sql, parameters);
      return true;
    } catch (error) {
      this.onWriteError(error);
      return false;
    }
  }
}
