import { Zip, ZipDeflate } from 'fflate';
import sumBy from 'lodash/sumBy';

import type { ProgressReporter } from '@/domain/progress';

import { type ByteWriter, type LazyText, writeText } from './lazyText';
import { createProgressCounter } from './progressCounter';

export interface ZipEntry {
  name: string;
  text: LazyText;
  /** An ISO 8601 timestamp. */
  modifiedAt: string;
}

/** Compresses `entries` into one archive while they are being computed. */
export async function writeZip(
  entries: readonly ZipEntry[],
  writeBytes: ByteWriter,
  reportProgress: ProgressReporter,
): Promise<void> {
  const archive = new Zip((error, bytes) => {
    if (error) throw error;
    writeBytes(bytes);
  });
  const totalChunkCount = sumBy(entries, ({ text }) => text.length);
  const advanceProgress = createProgressCounter(totalChunkCount, reportProgress);
  for (const { name, text, modifiedAt } of entries) {
    const file = new ZipDeflate(name);
    file.mtime = modifiedAt;
    archive.add(file);
    await writeText(
      text,
      (bytes) => file.push(bytes),
      () => advanceProgress(1),
    );
    file.push(new Uint8Array(), true);
  }
  archive.end();
}
