import type { FrameRange } from './frameRange';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** `86400` → `86,400` */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `(1, 'frame')` → `1 frame`; `(1440, 'frame')` → `1,440 frames` */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Rounds up to one decimal place, so that a size over a limit never reads as equal to it. */
export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10} MB`;
}

/** `frame 5` or `frames 5–8` */
export function formatFrameRange({ startFrame, endFrame }: FrameRange): string {
  return startFrame === endFrame ? `frame ${startFrame}` : `frames ${startFrame}–${endFrame}`;
}

/** `(['a', 'b', 'c'], 'and')` → `a, b and c` */
export function formatList(items: readonly (string | number)[], conjunction: 'and' | 'or'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Orders strings by UTF-16 code unit, independently of the device's locale. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Cuts `text` to `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}
