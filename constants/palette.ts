import type { AccentName } from '@catppuccin/palette';

/** Catppuccin's accent colours, in the order of the swatch grid. */
export const ACCENT_NAMES: readonly AccentName[] = [
  'rosewater',
  'flamingo',
  'pink',
  'mauve',
  'red',
  'maroon',
  'peach',
  'yellow',
  'green',
  'teal',
  'sky',
  'sapphire',
  'blue',
  'lavender',
];
