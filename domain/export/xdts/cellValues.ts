import chunk from 'lodash/chunk';

import type { ProgressCounter } from '@/domain/export/progressCounter';

/** OpenToonz and Tahoma2D load any other value as an empty cell. */
const LOADABLE_VALUE_PATTERN = /^\d{1,9}[A-Za-z]?$/;
const MAX_CELL_NUMBER = 999_999_999;
const LABELS_PER_BATCH = 500;

/** Returns the longest prefix without digits that all `labels` share. */
function findSharedPrefix(labels: readonly string[]): string {
  let prefix = labels[0]?.replace(/\d.*/s, '') ?? '';
  for (const label of labels) {
    while (!label.startsWith(prefix)) prefix = prefix.slice(0, -1);
  }
  return prefix;
}

/**
 * Maps each of one column's distinct `labels` to a cell value that loads as a drawing of its own.
 * Labels that cannot be retained are numbered upward from the highest one that can.
 */
export async function assignCellValues(
  labels: readonly string[],
  advanceProgress: ProgressCounter,
): Promise<Map<string, string>> {
  const prefixLength = findSharedPrefix(labels).length;
  const valuesByLabel = new Map<string, string>();
  const loadedValues = new Set<string>();
  let cellNumber = 0;

  function retainLoadableLabel(label: string): void {
    const value = label.slice(prefixLength);
    // `002` and `2` load as the same drawing.
    const loadedValue = value.replace(/^0+(?=\d)/, '');
    if (!LOADABLE_VALUE_PATTERN.test(value) || loadedValues.has(loadedValue)) return;
    loadedValues.add(loadedValue);
    valuesByLabel.set(label, value);
    cellNumber = Math.max(cellNumber, parseInt(value, 10));
  }

  function numberRemainingLabel(label: string): void {
    if (valuesByLabel.has(label)) return;
    do cellNumber = (cellNumber % MAX_CELL_NUMBER) + 1;
    while (loadedValues.has(String(cellNumber)));
    valuesByLabel.set(label, String(cellNumber));
  }

  const passes = [retainLoadableLabel, numberRemainingLabel];
  for (const assignLabel of passes) {
    for (const batch of chunk(labels, LABELS_PER_BATCH)) {
      batch.forEach(assignLabel);
      await advanceProgress(batch.length / passes.length);
    }
  }
  return valuesByLabel;
}
