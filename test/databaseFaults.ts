// Fault injection for the database that `createMemoryDatabase` returns.

export const STORAGE_FULL_MESSAGE = 'Storage is full. That change wasn’t saved.';
export const WRITE_FAILURE_MESSAGE = 'That change couldn’t be saved. Please try again.';

const OVERSIZED_PROJECT_VALUES = `hex(zeroblob(500000)), 24, 24, 'false', '', ''`;

function executeWithoutFreePages(database, sql) {
  database.limitStorage();
  try {
    database.connection.exec(sql);
  } finally {
    database.removeStorageLimit();
  }
}

/** Raises a real SQLITE_FULL from a single-row insert, after which SQLite ends the transaction. */
export function raiseFullEndingTransaction(database) {
  executeWithoutFreePages(
    database,
    `INSERT INTO projects VALUES ('1', ${OVERSIZED_PROJECT_VALUES})`,
  );
}

/** Raises a real SQLITE_FULL from a multi-row insert, which leaves the transaction open. */
export function raiseFullKeepingTransaction(database) {
  executeWithoutFreePages(
    database,
    `INSERT INTO projects SELECT value, ${OVERSIZED_PROJECT_VALUES} FROM json_each('["1", "2"]')`,
  );
}

export function raiseIoError() {
  throw new Error('disk I/O error');
}

export const WRITE_FAULTS = [
  {
    faultName: 'SQLITE_FULL that ends the transaction',
    raiseFault: raiseFullEndingTransaction,
    expectedMessage: STORAGE_FULL_MESSAGE,
  },
  {
    faultName: 'SQLITE_FULL that keeps the transaction',
    raiseFault: raiseFullKeepingTransaction,
    expectedMessage: STORAGE_FULL_MESSAGE,
  },
  { faultName: 'an I/O error', raiseFault: raiseIoError, expectedMessage: WRITE_FAILURE_MESSAGE },
];

/** Runs `interceptCall` once, before the first later call for which `isTarget` returns true. */
export function interceptOnce(database, isTarget, interceptCall) {
  let callIndex = -1;
  database.setCallInterceptor(async (sql) => {
    callIndex += 1;
    if (!isTarget(sql, callIndex)) return;
    database.setCallInterceptor(null);
    await interceptCall(database);
  });
}

export function failNextCommit(database, raiseFault = raiseIoError) {
  interceptOnce(database, (sql) => sql === 'COMMIT', raiseFault);
}

/** Suspends a later call. `suspension` resolves once it is reached, and `resumeCall` lets it run. */
export function suspendCall(database, isTarget) {
  let resumeCall;
  const resumption = new Promise((resolve) => {
    resumeCall = resolve;
  });
  const suspension = new Promise<void>((resolve) => {
    interceptOnce(database, isTarget, () => {
      resolve();
      return resumption;
    });
  });
  return { suspension, resumeCall };
}

export function suspendNextCommit(database) {
  return suspendCall(database, (sql) => sql === 'COMMIT');
}

/** Returns the SQL of each driver call that `runOperation` makes. */
export async function recordCalls(database, runOperation) {
  const calls = [];
  database.setCallInterceptor((sql) => void calls.push(sql));
  await runOperation();
  database.setCallInterceptor(null);
  return calls;
}
