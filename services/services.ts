import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { ReadableFile } from '@/domain/backup/readBackup';
import type { FileDescriptor } from '@/domain/export/fileNames';
import type { ByteWriter } from '@/domain/export/lazyText';
import type { HtmlPrinter } from '@/domain/export/pdf/printPdf';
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

export interface OutputFile extends FileDescriptor {
  writeContents: (writeBytes: ByteWriter) => Promise<void>;
}

/** If `writeContents` or a write fails, the call rejects, no file remains and no share sheet opens. */
export interface FileExporter {
  /** True where `saveFile` asks the user for a directory. */
  hasDirectoryPicker: boolean;
  isSharingAvailable: () => Promise<boolean>;
  /** Resolves with true only if the file is known to have been saved. */
  saveFile: (file: OutputFile) => Promise<boolean>;
  /** Resolves in the same way whether the user shares or cancels. */
  shareFile: (file: OutputFile) => Promise<void>;
}

export interface HtmlPreviewProps {
  html: string;
}

/** Feedback is best effort: these functions never throw. */
export interface Haptics {
  playTick: () => void;
  playLongPress: () => void;
}

export interface ScreenReader {
  isEnabled: () => boolean;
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
  fileExporter: FileExporter;
  printHtml: HtmlPrinter;
  /** Fills its parent with a static HTML document. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  haptics: Haptics;
  screenReader: ScreenReader;
  /** Routes Android's back button to `listener`, newest first. Returns the function that removes it. */
  addBackButtonListener: (listener: () => void) => () => void;
  /** Prevents the screen from sleeping until the returned function is called. */
  acquireWakeLock: () => () => void;
  /** Themes the system's own UI, such as scroll indicators and the navigation bar. */
  setNativeAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  clock: Clock;
  createId: IdGenerator;
}
