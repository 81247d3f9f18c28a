import mapValues from 'lodash/mapValues';
import { boolean, type InferType, number, object, type Schema, string } from 'yup';

import { ACCENT_NAMES } from '@/constants/palette';
import { RUN_STEPS, type RunStep } from '@/domain/edits/runs';
import type { KeyValueStorage } from '@/services/services';

import { createObservableValue, type ReadonlyObservableValue } from './observableValue';
import type { ToastStore } from './toastStore';

const STORAGE_KEY = 'settings';

const settingSchemas = {
  appearance: string()
    .oneOf(['system', 'light', 'dark'] as const)
    .default('system'),
  accent: string().oneOf(ACCENT_NAMES).default('peach'),
  // Multiples of 8 keep row offsets exact in the float32 layout of the longest scene.
  rowHeight: number().oneOf([24, 32, 40]).default(32),
  isBeatHapticsEnabled: boolean().default(true),
  paperSize: string()
    .oneOf(['a4', 'letter'] as const)
    .default('a4'),
  runStep: number<RunStep>().oneOf(RUN_STEPS).default(2),
  hasSeenSheetHint: boolean().default(false),
};

const settingsSchema = object(settingSchemas);

export type Settings = Readonly<InferType<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.cast({});

export interface SettingsStore {
  settings$: ReadonlyObservableValue<Settings>;
  /** Reads the stored settings. Each one that is missing, invalid or unreadable keeps its default. */
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => void;
}

async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const stored = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') as Record<
    string,
    unknown
  >;
  const validValues = mapValues(settingSchemas, (schema: Schema<unknown>, name) =>
    schema.isValidSync(stored[name], { strict: true }) ? stored[name] : undefined,
  );
  return settingsSchema.cast(validValues);
}

export function createSettingsStore(
  storage: KeyValueStorage,
  toastStore: ToastStore,
): SettingsStore {
  const settings$ = createObservableValue(DEFAULT_SETTINGS);
  return {
    settings$,
    loadSettings: async () =>
      settings$.set(await readSettings(storage).catch(() => DEFAULT_SETTINGS)),
    updateSettings: (changes) => {
      const settings = { ...settings$.peek(), ...changes };
      settings$.set(settings);
      storage
        .setItem(STORAGE_KEY, JSON.stringify(settings))
        .catch(() => toastStore.showError('That setting couldn’t be saved for next time.'));
    },
  };
}
