import { type AccentName, flavors } from '@catppuccin/palette';
import capitalize from 'lodash/capitalize';
import countBy from 'lodash/countBy';

import { MAX_TEXT_LENGTHS } from './limits';
import type { Column, ColumnType } from './records';
import { createNumberedName } from './uniqueNames';

/** The order in which new columns take colours; neighbours differ strongly in hue. */
const COLOUR_SEQUENCE: readonly AccentName[] = [
  'peach',
  'mauve',
  'teal',
  'blue',
  'green',
  'pink',
  'yellow',
  'sapphire',
  'red',
  'lavender',
  'flamingo',
  'sky',
  'maroon',
  'rosewater',
];

/** Returns the hex value that a column stores for a palette colour. */
export function getStoredColour(colourName: AccentName): string {
  return flavors.latte.colors[colourName].hex;
}

/** The inverse of `getStoredColour`; undefined for a colour outside the palette. */
export function findColourName(storedColour: string): AccentName | undefined {
  return COLOUR_SEQUENCE.find((name) => getStoredColour(name) === storedColour);
}

/** Returns the first of the palette colours that `columns` use least. */
export function getNextColumnColour(columns: readonly Column[]): string {
  const useCounts = countBy(columns, 'colour');
  return COLOUR_SEQUENCE.map(getStoredColour).reduce((leastUsed, colour) =>
    (useCounts[colour] ?? 0) < (useCounts[leastUsed] ?? 0) ? colour : leastUsed,
  );
}

/** Returns the name of `type`, numbered if `columns` already use it: `Effects`, then `Effects 2`. */
export function getDefaultColumnName(columns: readonly Column[], type: ColumnType): string {
  const usedNames = new Set(columns.map((column) => column.name));
  return createNumberedName(capitalize(type), usedNames, MAX_TEXT_LENGTHS.columnName);
}
