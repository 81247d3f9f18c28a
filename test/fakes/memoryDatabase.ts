import initSqlJs from 'sql.js';

/** Runs before each driver call, which it can delay or fail. */
type CallInterceptor = (sql: string) => void | Promise<void>;

const UNLIMITED_PAGE_COUNT = 2 ** 30;

/** A `SqlDriver` on in-memory SQLite, optionally opened from the bytes of a database file. */
export async function createMemoryDatabase(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const connection = new Database(fileBytes);
  let interceptCall: CallInterceptor | null = null;

  const selectRows = (sql: string) => connection.exec(sql)[0]?.values ?? [];
  const readPragma = (name: string) => Number(selectRows(`PRAGMA ${name}`)[0][0]);

  return {
    connection,
    readPragma,

    async executeScript(sql: string) {
      await interceptCall?.(sql);
      connection.exec(sql);
    },

    async executeStatement(sql: string, parameters: readonly string[]) {
      await interceptCall?.(sql);
      const statement = connection.prepare(sql, [...parameters]);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },

    setCallInterceptor(interceptor: CallInterceptor | null) {
      interceptCall = interceptor;
    },

    isInTransaction() {
      try {
        connection.exec('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },

    /** Makes SQLite raise SQLITE_FULL once a write needs more than `freePageCount` new pages. */
    limitStorage(freePageCount = 0) {
      connection.exec(`PRAGMA max_page_count = ${readPragma('page_count') + freePageCount}`);
    },

    removeStorageLimit() {
      connection.exec(`PRAGMA max_page_count = ${UNLIMITED_PAGE_COUNT}`);
    },

    /** Returns the schema version, the schema and every row, without using the repository. */
    dumpContents() {
      const schemaRows = selectRows('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
      const tableEntries = schemaRows
        .filter(([type]) => type === 'table')
        .map(([, name]) => [name, selectRows(`SELECT * FROM ${name} ORDER BY 1`)]);
      return {
        userVersion: readPragma('user_version'),
        schemaRows,
        tables: Object.fromEntries(tableEntries),
      };
    },
  };
}
