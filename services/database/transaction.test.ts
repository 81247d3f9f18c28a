import { createKitchenProject } from '@/test/backupFiles';
import {
  failNextCommit,
  interceptOnce,
  raiseFullEndingTransaction,
  raiseFullKeepingTransaction,
  raiseIoError,
} from '@/test/databaseFaults';
import { createFakeServices } from '@/test/fakes/fakeServices';

import { runInTransaction } from './transaction';

let database;
let initialContents;

const deleteMarkers = () => database.executeScript('DELETE FROM markers');

beforeEach(async () => {
  ({ database } = await createFakeServices([createKitchenProject()]));
  initialContents = database.dumpContents();
});

it('commits the writes of a task that resolves', async () => {
  await runInTransaction(database, deleteMarkers);

  expect(database.isInTransaction()).toBe(false);
  expect(database.dumpContents().tables.markers).toEqual([]);
});

it.each([
  ['has ended the transaction', raiseFullEndingTransaction, false],
  ['has left the transaction open', raiseFullKeepingTransaction, true],
])(
  'discards the writes and rethrows SQLITE_FULL when SQLite %s',
  async (_name, raiseFault, isOpenExpected) => {
    let isOpenAfterFault;

    const transaction = runInTransaction(database, async () => {
      await deleteMarkers();
      try {
        raiseFault(database);
      } finally {
        isOpenAfterFault = database.isInTransaction();
      }
    });

    await expect(transaction).rejects.toThrow('database or disk is full');
    expect(isOpenAfterFault).toBe(isOpenExpected);
    expect(database.dumpContents()).toEqual(initialContents);
  },
);

it('discards the writes when COMMIT fails', async () => {
  failNextCommit(database);

  await expect(runInTransaction(database, deleteMarkers)).rejects.toThrow('disk I/O error');

  expect(database.dumpContents()).toEqual(initialContents);
});

it('does not run the task when BEGIN fails', async () => {
  interceptOnce(database, (sql) => sql.startsWith('BEGIN'), raiseIoError);

  await expect(runInTransaction(database, deleteMarkers)).rejects.toThrow('disk I/O error');

  expect(database.dumpContents()).toEqual(initialContents);
});
