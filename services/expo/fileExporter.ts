import type { Directory, File } from 'expo-file-system';
import type * as Sharing from 'expo-sharing';
import get from 'lodash/get';

import type { IdGenerator } from '@/domain/records';
import type { FileExporter, OutputFile } from '@/services/services';

import { deleteEntry, type FileSystemModule } from './fileSystem';

interface FileExporterOptions {
  fileSystem: FileSystemModule;
  sharing: Pick<typeof Sharing, 'isAvailableAsync' | 'shareAsync'>;
  /** True on Android. iOS saves through the share sheet's "Save to Files" action. */
  hasDirectoryPicker: boolean;
  createId: IdGenerator;
}

/** Call once per launch: it deletes the cache files of earlier launches. */
export function createFileExporter({
  fileSystem,
  sharing,
  hasDirectoryPicker,
  createId,
}: FileExporterOptions): FileExporter {
  const exportsDirectory = new fileSystem.Directory(fileSystem.Paths.cache, 'exports');
  deleteEntry(exportsDirectory);

  async function writeCacheFile({ name, writeContents }: OutputFile): Promise<File> {
    const cacheFile = new fileSystem.File(exportsDirectory, createId(), name);
    try {
      cacheFile.create({ intermediates: true });
      // On iOS a handle throws when the disk is full, whereas `write` with `append` crashes.
      const handle = cacheFile.open();
      await writeContents((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
      return cacheFile;
    } catch (error) {
      deleteEntry(cacheFile);
      throw error;
    }
  }

  /** The cache file outlives this call, because the receiving app may read it later. */
  async function shareFile(file: OutputFile): Promise<void> {
    const { uri } = await writeCacheFile(file);
    await sharing.shareAsync(uri, { mimeType: file.mimeType });
  }

  async function pickDirectory(): Promise<Directory | null> {
    try {
      return await fileSystem.Directory.pickDirectoryAsync();
    } catch (error) {
      if (get(error, 'code') === 'ERR_PICKER_CANCELLED') return null;
      throw error;
    }
  }

  async function saveToDirectory(file: OutputFile): Promise<boolean> {
    const cacheFile = await writeCacheFile(file);
    let targetFile: File | undefined;
    try {
      const outputDirectory = await pickDirectory();
      if (!outputDirectory) return false;
      // `File.create` and `File.copy` do not work on Storage Access Framework documents.
      targetFile = outputDirectory.createFile(file.name, file.mimeType);
      targetFile.write(await cacheFile.bytes());
      return true;
    } catch (error) {
      if (targetFile) deleteEntry(targetFile);
      throw error;
    } finally {
      deleteEntry(cacheFile);
    }
  }

  async function saveThroughShareSheet(file: OutputFile): Promise<boolean> {
    await shareFile(file);
    return false;
  }

  return {
    hasDirectoryPicker,
    isSharingAvailable: sharing.isAvailableAsync,
    saveFile: hasDirectoryPicker ? saveToDirectory : saveThroughShareSheet,
    shareFile,
  };
}
