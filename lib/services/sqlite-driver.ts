export type SqlValue = string | number | Uint8Array | null;

/** iOS binds every number as REAL, so integer arithmetic needs `CAST(? AS INTEGER)`. */
export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns the number of changed rows. */
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  closeConnection(): Promise<void>;
}

export interface SqliteDriver {
  /** Opens the user's database, creating an empty file on first launch. */
  openUserDatabase(): Promise<SqlConnection>;
  /** Opens the bundled, read-only `assets/lexicon/lexicon.db`. */
  openLexiconDatabase(): Promise<SqlConnection>;
}
