import { insertProjects } from '@/domain/edits/copyRecords';
import type { ProjectContents } from '@/domain/sheet';
import { commitChangeSet } from '@/services/database/commitChangeSet';
import { openRepository } from '@/services/database/repository';
import { createId } from '@/test/builders';

import { createFakeClock } from './fakeClock';
import { createFakeExportServices } from './fakeExportServices';
import { createMemoryDatabase } from './memoryDatabase';

function createMemoryStorage() {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: jest.fn(async (key: string) => valuesByKey.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void valuesByKey.set(key, value)),
  };
}

function createFakeBackButton() {
  const listeners = new Set<() => void>();
  return {
    addBackButtonListener(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    pressBackButton: () => [...listeners].at(-1)?.(),
  };
}

/** A `PickedFile` that holds `text`, for `filePicker.pickFile.mockResolvedValue`. */
export function createPickedFile(text: string, name = 'backup.json') {
  const bytes = new TextEncoder().encode(text);
  return {
    name,
    byteCount: bytes.length,
    readBytes: jest.fn(async () => bytes),
    releaseCopy: jest.fn(),
  };
}

/** Fake `Services` whose database already holds `projects`, plus `database` and `repository` for assertions. */
export async function createFakeServices(projects: readonly ProjectContents[] = []) {
  const database = await createMemoryDatabase();
  const repository = await openRepository(database);
  await commitChangeSet(repository, insertProjects(projects));
  return {
    database,
    repository,
    openDatabase: jest.fn(async () => database),
    settingsStorage: createMemoryStorage(),
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    ...createFakeExportServices(),
    haptics: { playTick: jest.fn(), playLongPress: jest.fn() },
    screenReader: { isEnabled: () => false, announceMessage: jest.fn(), focusView: jest.fn() },
    ...createFakeBackButton(),
    acquireWakeLock: jest.fn(() => jest.fn()),
    setNativeAppearance: jest.fn(),
    clock: createFakeClock(),
    createId,
  };
}
