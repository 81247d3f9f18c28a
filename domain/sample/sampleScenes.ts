import type { AccentName } from '@catppuccin/palette';

import type { Column, Marker } from '@/domain/records';

interface SampleColumn
  extends Pick<Column, 'name' | 'type'>, Partial<Pick<Column, 'keyLabels' | 'breakdownLabels'>> {
  colourName: AccentName;
  /** Consecutive `label:length` pairs from frame 1. A pair without a label leaves its frames empty. */
  timing: string;
}

export interface SampleScene {
  name: string;
  lengthFrames: number;
  columns: readonly SampleColumn[];
  markers: readonly Pick<Marker, 'kind' | 'frame' | 'length' | 'text'>[];
  bpm?: number;
}

const FOX = { name: 'Fox', type: 'character', colourName: 'peach' } as const;
const DUST = { name: 'Dust', type: 'effects', colourName: 'teal' } as const;
const BACKGROUND = { name: 'BG', type: 'background', colourName: 'blue' } as const;

export const SAMPLE_SCENES: readonly SampleScene[] = [
  {
    name: 'Through the woods',
    lengthFrames: 72,
    columns: [
      { ...FOX, keyLabels: ['1', '4'], timing: '1:2 2:2 3:2 4:2 5:2 6:2 '.repeat(6) },
      { name: 'Lantern', type: 'effects', colourName: 'green', timing: ':12 L1:20 ×:6 L2:22' },
      { ...BACKGROUND, timing: 'BG1:24 BG2:24 BG3:24' },
    ],
    markers: [
      { kind: 'camera', frame: 1, length: 48, text: 'Track right' },
      { kind: 'sound', frame: 7, length: 1, text: 'Twig snaps' },
      { kind: 'note', frame: 33, length: 6, text: 'Lantern passes behind a tree' },
    ],
  },
  {
    name: 'The leap',
    lengthFrames: 96,
    bpm: 120,
    columns: [
      {
        ...FOX,
        keyLabels: ['1', '10', '20'],
        breakdownLabels: ['6'],
        timing:
          '1:4 2:3 3:2 4:2 5:1 6:1 7:1 8:2 9:2 10:6 11:2 12:2 13:2 14:1 15:1 16:2 17:2 18:3 19:3 ' +
          '20:12 21:2 22:2 23:2 24:2 25:4 26:8 27:4 28:18',
      },
      {
        name: 'Tail',
        type: 'character',
        colourName: 'mauve',
        timing:
          'T1:6 T2:2 T3:2 T4:2 :2 T5:2 T6:2 T7:3 T8:3 T9:3 T10:3 T11:2 T12:2 T13:2 T14:8 T15:12 T16:3 T17:3 T18:18',
      },
      { ...DUST, timing: ':12 D1:1 D2:1 D3:2 D4:2 D5:3 D6:3 D7:3 D8:3 D9:3 D10:4' },
      { ...BACKGROUND, timing: 'BG1:18 BG2:24 BG3:54' },
    ],
    markers: [
      { kind: 'dialogue', frame: 3, length: 5, text: 'Ready?' },
      { kind: 'action', frame: 9, length: 3, text: 'Crouch' },
      { kind: 'sound', frame: 13, length: 1, text: 'Thud' },
      { kind: 'camera', frame: 16, length: 8, text: 'Pan up' },
      { kind: 'action', frame: 27, length: 6, text: 'Airborne' },
      { kind: 'note', frame: 34, length: 1, text: 'Ease in' },
    ],
  },
  {
    name: 'Landing',
    lengthFrames: 60,
    columns: [
      {
        ...FOX,
        keyLabels: ['4', '10'],
        breakdownLabels: ['7'],
        timing: '1:1 2:1 3:1 4:2 5:8 6:2 7:3 8:5 9:4 10:16 11:3 12:14',
      },
      { ...DUST, timing: ':4 D1:2 D2:2 D3:2 D4:2 D5:2 D6:2 D7:2 D8:2 D9:2 D10:2' },
    ],
    markers: [
      { kind: 'sound', frame: 4, length: 1, text: 'Thump' },
      { kind: 'dialogue', frame: 28, length: 16, text: 'Made it!' },
    ],
  },
];
