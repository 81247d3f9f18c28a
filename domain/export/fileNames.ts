import { truncateText } from '@/domain/text';

const MIME_TYPES = {
  csv: 'text/csv',
  txt: 'text/plain',
  pdf: 'application/pdf',
  json: 'application/json',
  // With a text type, Android's document providers would append `.txt`.
  xdts: 'application/octet-stream',
  zip: 'application/zip',
};

/** An allow-list, because file systems, Android's URI parser and Windows each reject other symbols. */
const DISALLOWED_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}_.,()-]+/gu;
/** Two parts and an extension stay under the 255 bytes that file systems allow. */
const MAX_PART_BYTES = 100;

export interface FileDescriptor {
  name: string;
  mimeType: string;
}

function sanitizeNamePart(text: string): string {
  const encoder = new TextEncoder();
  let part = text.normalize().replace(DISALLOWED_CHARACTERS_PATTERN, ' ');
  while (encoder.encode(part).length > MAX_PART_BYTES) part = truncateText(part, part.length - 1);
  return part.replace(/^[\p{M} .]+|[ .]+$/gu, '') || 'Untitled';
}

/** `(['Fox', 'Shot [v2]'], 'csv')` is named `Fox - Shot v2.csv`. */
export function describeFile(
  nameParts: readonly string[],
  extension: keyof typeof MIME_TYPES,
): FileDescriptor {
  return {
    name: `${nameParts.map(sanitizeNamePart).join(' - ')}.${extension}`,
    mimeType: MIME_TYPES[extension],
  };
}
