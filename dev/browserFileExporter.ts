import type { FileExporter, OutputFile } from '@/services/services';

/** The browser may start reading a download after `click` has returned. */
const URL_LIFETIME_MS = 60_000;

async function downloadFile({ name, mimeType, writeContents }: OutputFile): Promise<void> {
  const parts: BlobPart[] = [];
  await writeContents((bytes) => parts.push(bytes.slice()));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}

/** Saving and sharing both download the file. */
export const browserFileExporter: FileExporter = {
  hasDirectoryPicker: false,
  isSharingAvailable: () => Promise.resolve(true),
  saveFile: (file) => downloadFile(file).then(() => true),
  shareFile: downloadFile,
};
