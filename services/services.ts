import type { View } from 'react-native';

import type { ReadableFile } from '@/domain/backup/readBackup';
import type { IdGenerator } from '@/domain/records';

import type { SqlDriver } from './database/sqlDriver';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface PickedFile extends ReadableFile {
  name: string;
  /** Deletes the temporary copy that picking made, if any. Never throws. */
  releaseCopy: () => void;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

/** Feedback is best effort: these functions never throw. */
export interface Haptics {
  playTick: () => void;
  playLongPress: () => void;
}

export interface ScreenReader {
  announceMessage: (message: string) => void;
  focusView: (view: View) => void;
}

export interface Clock {
  getDate: () => Date;
  /** Milliseconds on the monotonic clock that `requestFrame` timestamps use. */
  getMonotonicTime: () => number;
  requestFrame: (callback: (timestamp: number) => void) => number;
  cancelFrame: (requestId: number) => void;
}

/** Everything that the app needs from the device. Each entry point supplies its own set. */
export interface Services {
  openDatabase: () => Promise<SqlDriver>;
  settingsStorage: KeyValueStorage;
  filePicker: FilePicker;
  haptics: Haptics;
  screenReader: ScreenReader;
  /** Routes Android's back button to `listener`, newest first. Returns the function that removes it. */
  addBackButtonListener: (listener: () => void) => () => void;
  /** Prevents the screen from sleeping until the returned function is called. */
  acquireWakeLock: () => () => void;
  clock: Clock;
  createId: IdGenerator;
}
