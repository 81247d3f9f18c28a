import type { Segment } from '@/domain/selection';
import { readLibrary } from '@/services/database/queries';
import { openRepository } from '@/services/database/repository';
import type { Services } from '@/services/services';

import { createEditPipeline } from './editPipeline';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createObservableValue, type ObservableValue } from './observableValue';
import { createOverlayStore, type OverlayStore } from './overlayStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSheetStore, type SheetStore } from './sheetStore';
import { createToastStore, type ToastStore } from './toastStore';

export interface Stores {
  libraryStore: LibraryStore;
  sheetStore: SheetStore;
  settingsStore: SettingsStore;
  overlayStore: OverlayStore;
  toastStore: ToastStore;
  /** Copied timing, which can be pasted into any column or scene. */
  clipboard$: ObservableValue<readonly Segment[]>;
}

/** Opens the database and loads what the first screen needs. Rejects if the database is unusable. */
export async function createStores(services: Services): Promise<Stores> {
  const toastStore = createToastStore();
  const settingsStore = createSettingsStore(services.settingsStorage, toastStore);
  const [driver] = await Promise.all([services.openDatabase(), settingsStore.loadSettings()]);
  const repository = await openRepository(driver);

  const pipeline = createEditPipeline(
    repository,
    await readLibrary(repository),
    services.clock,
    toastStore,
  );
  const sheetStore = createSheetStore(repository, pipeline, services.createId, toastStore);
  const libraryStore = createLibraryStore(repository, pipeline, sheetStore.sheet$, services);
  return {
    libraryStore,
    sheetStore,
    settingsStore,
    overlayStore: createOverlayStore(),
    toastStore,
    clipboard$: createObservableValue<readonly Segment[]>([]),
  };
}
