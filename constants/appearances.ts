import type { ColorName } from '@catppuccin/palette';

import type { DiagnosticType } from '@/domain/diagnostics';
import type { ColumnType, MarkerKind } from '@/domain/records';

interface Appearance {
  label: string;
  icon: string;
  colourName: ColorName;
}

export const COLUMN_TYPE_APPEARANCES: Record<ColumnType, Omit<Appearance, 'colourName'>> = {
  character: { label: 'Character', icon: 'user' },
  effects: { label: 'Effects', icon: 'wand-magic-sparkles' },
  camera: { label: 'Camera', icon: 'video' },
  background: { label: 'Background', icon: 'image' },
  custom: { label: 'Custom', icon: 'shapes' },
};

export const MARKER_APPEARANCES: Record<MarkerKind, Appearance> = {
  action: { label: 'Action', icon: 'person-running', colourName: 'green' },
  dialogue: { label: 'Dialogue', icon: 'comment', colourName: 'blue' },
  sound: { label: 'Sound', icon: 'volume-high', colourName: 'teal' },
  camera: { label: 'Camera', icon: 'video', colourName: 'mauve' },
  beat: { label: 'Beat', icon: 'music', colourName: 'pink' },
  note: { label: 'Note', icon: 'note-sticky', colourName: 'overlay2' },
};

export const DIAGNOSTIC_APPEARANCES: Record<DiagnosticType, Appearance> = {
  gap: { label: 'Gaps', icon: 'expand', colourName: 'yellow' },
  overlap: { label: 'Overlaps', icon: 'clone', colourName: 'red' },
  outOfRange: { label: 'Out of range', icon: 'arrows-down-to-line', colourName: 'red' },
  longHold: { label: 'Long holds', icon: 'hourglass-half', colourName: 'blue' },
};
