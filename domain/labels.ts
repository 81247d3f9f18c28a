import { MAX_TEXT_LENGTHS } from './limits';
import type { Column } from './records';
import { compareText } from './text';

/** The label of a deliberately empty exposure (U+00D7, not the letter X). */
export const BLANK_LABEL = '×';

export const DRAWING_MARKS = ['inbetween', 'breakdown', 'key'] as const;
export type DrawingMark = (typeof DRAWING_MARKS)[number];

export function getDrawingMark(column: Column, label: string): DrawingMark {
  if (column.keyLabels.includes(label)) return 'key';
  return column.breakdownLabels.includes(label) ? 'breakdown' : 'inbetween';
}

/** Splits `A009` into `A` and `009`. Returns null if `label` does not end in a digit. */
export function splitLabel(label: string): { prefix: string; digits: string } | null {
  const digits = /\d+$/.exec(label)?.[0];
  return digits === undefined ? null : { prefix: label.slice(0, -digits.length), digits };
}

/**
 * Adds `step` to the trailing digits of `label`, keeping its prefix and zero padding and stopping
 * at 1: `A009` + 1 is `A010`. Returns `label` unchanged if it has no trailing digits or the result
 * would be too long.
 */
export function incrementLabel(label: string, step: number): string {
  const parts = splitLabel(label);
  if (!parts || step === 0) return label;
  const { prefix, digits } = parts;
  // A label holds up to 20 digits, which exceeds Number.MAX_SAFE_INTEGER.
  const sum = BigInt(digits) + BigInt(step);
  const paddedLength = digits.startsWith('0') ? digits.length : 0;
  const nextLabel = prefix + String(sum < 1 ? 1 : sum).padStart(paddedLength, '0');
  return nextLabel.length <= MAX_TEXT_LENGTHS.label ? nextLabel : label;
}

/** Orders labels by prefix, then by number: `D2` comes before `D10`. */
export function compareLabels(left: string, right: string): number {
  const getSortKey = (label: string): string => {
    const parts = splitLabel(label);
    return parts ? parts.prefix + parts.digits.padStart(MAX_TEXT_LENGTHS.label, '0') : label;
  };
  return compareText(getSortKey(left), getSortKey(right));
}
