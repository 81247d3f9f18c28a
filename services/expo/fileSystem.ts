import type * as FileSystem from 'expo-file-system';
import attempt from 'lodash/attempt';

export type FileSystemModule = Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;

/** Never throws, because the entry may be missing and cleanup must not replace an earlier error. */
export function deleteEntry(entry: FileSystem.File | FileSystem.Directory): void {
  attempt(() => entry.delete());
}
