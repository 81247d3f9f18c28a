/** One open SQLite connection. Calls must not overlap; the repository serialises them. */
export interface SqlDriver {
  /** Runs one or more statements that take no parameters. */
  executeScript: (sql: string) => Promise<void>;
  /**
   * Runs one statement and returns its rows. Parameters are strings only, because iOS binds every
   * number as a double.
   */
  executeStatement: <Row>(sql: string, parameters: readonly string[]) => Promise<Row[]>;
}
