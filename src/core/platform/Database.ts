export type SqlValue = string | number | null;

export interface DatabaseConnection {
  /** Runs one statement and returns its rows, keyed by column name. Throws when it fails. */
  execute(sql: string, parameters?: SqlValue[]): Record<string, unknown>[];
  close(): void;
}

/** The app's one SQLite file. */
export interface Database {
  /** Creates the file when it does not exist. */
  open(): Promise<DatabaseConnection>;
  /** Deletes the file, also a damaged one. No connection is open at that time. */
  erase(): Promise<void>;
}
