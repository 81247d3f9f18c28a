import { createFileExporter } from '@/services/expo/fileExporter';
import { createId } from '@/test/builders';

import { createFakeFileSystem } from './fakeFileSystem';
import { printTaggedPages } from './fakePrinter';

/** Emulates expo-sharing, which accepts only file URIs and does not report a cancelled share. */
function createFakeSharing() {
  return {
    isAvailableAsync: jest.fn(async () => true),
    shareAsync: jest.fn(async (uri: string) => {
      if (!uri.startsWith('file://')) throw new Error(`uri must be a file URI, received ${uri}`);
    }),
  };
}

/** The phone's file exporter on fake native modules, plus `fileSystem` and `sharing` for assertions. */
export function createFakeExportServices({
  hasDirectoryPicker = true,
  fileSystem = createFakeFileSystem(),
} = {}) {
  const sharing = createFakeSharing();
  return {
    fileSystem,
    sharing,
    fileExporter: createFileExporter({ fileSystem, sharing, hasDirectoryPicker, createId }),
    printHtml: jest.fn(printTaggedPages),
    HtmlPreview: jest.fn(() => null),
  };
}
