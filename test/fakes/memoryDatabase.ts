import initSqlJs from 'sql.js';

/** A `SqlDriver` on in-memory SQLite, optionally opened from the bytes of a database file. */
export async function createMemoryDatabase(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const connection = new Database(fileBytes);

  return {
    connection,

    async executeScript(sql: string) {
      connection.exec(sql);
    },

    async executeStatement(sql: string, parameters: readonly string[]) {
      const statement = connection.prepare(sql, [...parameters]);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },

    /** Makes SQLite raise SQLITE_FULL once a write needs more than `freePageCount` new pages. */
    limitStorage(freePageCount = 0) {
      const pageCount = Number(connection.exec('PRAGMA page_count')[0].values[0][0]);
      connection.exec(`PRAGMA max_page_count = ${pageCount + freePageCount}`);
    },
  };
}
