import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/fakeServices';
import { createMemoryDatabase } from '@/test/fakes/memoryDatabase';
import { pressControl, renderApp } from '@/test/renderApp';
import { createProjectContents } from '@/test/sheetBuilders';

const OPEN_FAILURE_TITLE = 'Your projects couldn’t be opened';

function createServicesWithProject() {
  return createFakeServices([createProjectContents([{ columns: [{ timing: '1 1 2' }] }])]);
}

describe('a database that cannot be used', () => {
  it('opens with its projects on Retry after it failed to open', async () => {
    const services = await createServicesWithProject();
    services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
    await renderApp(services);
    expect(screen.getByText(OPEN_FAILURE_TITLE)).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.getByText('Fox and Lantern')).toBeOnTheScreen();
  });

  it('asks for an update and keeps every byte when its schema is newer', async () => {
    const services = await createServicesWithProject();
    const { connection } = services.database;
    connection.exec('PRAGMA user_version = 99');
    const fileBytes = connection.export();

    await renderApp(services);
    await pressControl('Retry');

    expect(screen.getByText('Holdline needs an update')).toBeOnTheScreen();
    expect(Buffer.compare(connection.export(), fileBytes)).toBe(0);
  });

  it('keeps every byte when its file is corrupt', async () => {
    const services = await createServicesWithProject();
    // The second page is the root of the projects table.
    const pageSize = services.database.readPragma('page_size');
    const fileBytes = services.database.connection.export().fill(0xff, pageSize, 2 * pageSize);
    const corruptDatabase = await createMemoryDatabase(fileBytes.slice());
    services.openDatabase.mockResolvedValue(corruptDatabase);

    await renderApp(services);
    await pressControl('Retry');

    expect(screen.getByText(OPEN_FAILURE_TITLE)).toBeOnTheScreen();
    expect(Buffer.compare(corruptDatabase.connection.export(), fileBytes)).toBe(0);
  });

  it('reports full storage during the migration, and migrates on Retry', async () => {
    const services = await createFakeServices();
    const emptyDatabase = await createMemoryDatabase();
    emptyDatabase.limitStorage(4);
    services.openDatabase.mockResolvedValue(emptyDatabase);
    await renderApp(services);
    expect(screen.getByText('Storage is full')).toBeOnTheScreen();

    emptyDatabase.removeStorageLimit();
    await pressControl('Retry');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('a crash while rendering', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('offers Retry, which returns to the stored projects', async () => {
    const services = await createServicesWithProject();
    const initialContents = services.database.dumpContents();
    // A project's card reads the clock while it renders.
    const getDate = jest.spyOn(services.clock, 'getDate').mockImplementation(() => {
      throw new Error('getDate failed');
    });
    await renderApp(services);
    expect(screen.getByText('Everything you saved is still on this device.')).toBeOnTheScreen();

    getDate.mockRestore();
    await pressControl('Retry');

    expect(screen.getByText('Fox and Lantern')).toBeOnTheScreen();
    expect(services.database.dumpContents()).toEqual(initialContents);
  });
});
