import splitArray from 'lodash/chunk';

import type { ProgressReporter } from '@/domain/progress';
import { truncateText } from '@/domain/text';

/** Literal text, or a function that computes a bounded amount of it. */
type TextChunk = string | (() => string);

/** A text file as chunks, so that a preview computes only the first and an export can yield. */
export type LazyText = readonly TextChunk[];

/** The beginning of a text file. */
export interface TextExcerpt {
  text: string;
  isComplete: boolean;
}

/** Appends `bytes` to an output. */
export type ByteWriter = (bytes: Uint8Array) => void;

const RECORDS_PER_BATCH = 250;
const WRITE_BUFFER_LENGTH = 64 * 1024;

/** Splits `records` into batches, and defers `convertBatch` for each until its function is called. */
export function deferBatches<T, Result>(
  records: readonly T[],
  convertBatch: (batch: T[]) => Result,
): (() => Result)[] {
  return splitArray(records, RECORDS_PER_BATCH).map((batch) => () => convertBatch(batch));
}

function evaluateChunk(chunk: TextChunk): string {
  return typeof chunk === 'string' ? chunk : chunk();
}

/** Returns the first `maxLength` code units of `text`, without evaluating the chunks after them. */
export function readExcerpt(text: LazyText, maxLength: number): TextExcerpt {
  let excerpt = '';
  for (const chunk of text) {
    excerpt += evaluateChunk(chunk);
    if (excerpt.length > maxLength)
      return { text: truncateText(excerpt, maxLength), isComplete: false };
  }
  return { text: excerpt, isComplete: true };
}

/** Writes `text` as UTF-8, holding only one buffer of it in memory. */
export async function writeText(
  text: LazyText,
  writeBytes: ByteWriter,
  reportProgress: ProgressReporter,
): Promise<void> {
  const encoder = new TextEncoder();
  let buffer = '';
  for (const [chunkIndex, chunk] of text.entries()) {
    await reportProgress(chunkIndex, text.length);
    buffer += evaluateChunk(chunk);
    if (buffer.length >= WRITE_BUFFER_LENGTH || chunkIndex === text.length - 1) {
      writeBytes(encoder.encode(buffer));
      buffer = '';
    }
  }
}
