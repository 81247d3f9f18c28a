import { createSqliteDriver } from './sqliteDriver';

const SQL = 'SELECT ? AS value';
const STORAGE_FULL_ERROR = new Error('Error code 13: database or disk is full');

/** Emulates expo-sqlite, whose statements throw once they are finalized. */
function createFakeStatement() {
  const statement = {
    executeAsync: jest.fn(async (parameters) => {
      if (statement.finalizeAsync.mock.calls.length > 0)
        throw new Error('Access to closed resource');
      return { getAllAsync: async () => parameters.map((value) => ({ value })) };
    }),
    finalizeAsync: jest.fn(async () => {}),
  };
  return statement;
}

/** expo-sqlite also fails to finalize a statement whose last execution failed. */
function createFailingStatement() {
  const statement = createFakeStatement();
  statement.executeAsync.mockRejectedValueOnce(STORAGE_FULL_ERROR);
  statement.finalizeAsync.mockRejectedValueOnce(new Error('Error finalizing statement'));
  return statement;
}

function createTestDriver() {
  const database = {
    execAsync: jest.fn(),
    prepareAsync: jest.fn(async () => createFakeStatement()),
  };
  return { database, driver: createSqliteDriver(database) };
}

it('passes a script to the connection, and its error to the caller', async () => {
  const { database, driver } = createTestDriver();
  database.execAsync.mockRejectedValue(STORAGE_FULL_ERROR);

  await expect(driver.executeScript('COMMIT')).rejects.toBe(STORAGE_FULL_ERROR);

  expect(database.execAsync).toHaveBeenCalledWith('COMMIT');
});

it('prepares a statement once, and binds new parameters on each call', async () => {
  const { database, driver } = createTestDriver();

  expect(await driver.executeStatement(SQL, ['1'])).toEqual([{ value: '1' }]);
  expect(await driver.executeStatement(SQL, ['2'])).toEqual([{ value: '2' }]);

  expect(database.prepareAsync.mock.calls).toEqual([[SQL]]);
});

it('finalizes a failed statement, and rethrows the error from executing it', async () => {
  const { database, driver } = createTestDriver();
  const statement = createFailingStatement();
  database.prepareAsync.mockResolvedValueOnce(statement);

  await expect(driver.executeStatement(SQL, ['1'])).rejects.toBe(STORAGE_FULL_ERROR);

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it.each([
  ['prepare', () => Promise.reject(STORAGE_FULL_ERROR)],
  ['execute', async () => createFailingStatement()],
])('runs a statement again after it failed to %s', async (_name, prepareStatement) => {
  const { database, driver } = createTestDriver();
  database.prepareAsync.mockImplementationOnce(prepareStatement);
  await expect(driver.executeStatement(SQL, ['1'])).rejects.toBe(STORAGE_FULL_ERROR);

  expect(await driver.executeStatement(SQL, ['2'])).toEqual([{ value: '2' }]);
});
