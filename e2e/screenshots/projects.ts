import { flavors } from '@catppuccin/palette';
import range from 'lodash/range';

import { ACCENT_NAMES } from '@/constants/palette';
import { COLUMN_TYPES } from '@/domain/records';
import type { ProjectContents } from '@/domain/sheet';
import { createBackupJson, createProjectContents, type SheetOptions } from '@/test/sheetBuilders';

const PRODUCTION_COLUMN_NAMES =
  'Aセル 湯気 カメラ 背景 A口パク Bセル 透過光 撮影指示 BOOK1 B目パチ Cセル 雨エフェクト PAN BOOK2 _LO修正 Dセル 影 フレーム';

/** Columns on 1s to 4s, with a single long hold in every fifth. */
function createColumns(names: string[], lengthFrames: number): SheetOptions['columns'] {
  const holdLengths = [2, 3, 1, lengthFrames, 4];
  return names.map((name, index) => {
    const length = holdLengths[index % holdLengths.length];
    return {
      name,
      type: COLUMN_TYPES[index % COLUMN_TYPES.length],
      colour: flavors.latte.colors[ACCENT_NAMES[(6 + index * 3) % ACCENT_NAMES.length]].hex,
      keyLabels: ['1', '7'],
      breakdownLabels: ['4'],
      exposures: range(1, lengthFrames + 1, length).map((startFrame, exposureIndex) => ({
        label: String((exposureIndex % 12) + 1),
        startFrame,
        length,
      })),
    };
  });
}

export const PRODUCTION_PROJECT = createProjectContents(
  [
    {
      name: 'カット012 駅のホーム',
      lengthFrames: 144,
      columns: createColumns(PRODUCTION_COLUMN_NAMES.split(' '), 144),
      markers: [
        { kind: 'camera', frame: 1, length: 72, text: 'PAN → T.U.' },
        { kind: 'dialogue', frame: 1, length: 30, text: 'もうすぐ最終電車が来るよ' },
        { kind: 'sound', frame: 6, length: 18, text: '発車ベル' },
        { kind: 'action', frame: 11, length: 8, text: '振り向く' },
      ],
    },
    ...range(13, 20).map((cutNumber) => ({
      name: `カット0${cutNumber}`,
      lengthFrames: (cutNumber - 11) * 12,
      columns: createColumns(['Aセル', '湯気', 'カメラ', '背景'], 24),
    })),
  ],
  { name: '夜行列車 第3話' },
);

/** Names, labels and frame numbers of the greatest length that the app accepts. */
export const LONG_NAMES_PROJECT = createProjectContents(
  [
    {
      name: 'The keeper climbs the spiral staircase while the storm breaks over the harbour 2',
      lengthFrames: 86_400,
      columns: [
        {
          name: 'Lighthouse keeper, oilskin coat and lamp',
          keyLabels: ['KEEPER_ROUGH_PASS_01'],
          exposures: [
            { label: 'KEEPER_ROUGH_PASS_01', startFrame: 1, length: 3 },
            { label: 'KEEPER_ROUGH_PASS_02', startFrame: 3, length: 2 },
            { label: 'KEEPER_ROUGH_PASS_03', startFrame: 7, length: 86_400 },
          ],
        },
        ...createColumns(['Rain on the lantern room’s curved window', 'Background'], 48),
      ],
      markers: [
        { kind: 'dialogue', length: 9, text: 'Who left the lamp unlit in this storm? '.repeat(5) },
        { kind: 'note', text: 'Check the handrail’s perspective against the layout' },
      ],
    },
  ],
  {
    name: 'The Extraordinarily Long Night of the Lighthouse Keeper and Her Clockwork Puffin',
    fps: 60,
  },
);

export function createBackupText(...projects: ProjectContents[]) {
  return JSON.stringify(createBackupJson(projects));
}
