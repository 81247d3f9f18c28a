import type { ReactElement } from 'react';

import { RowCard } from '@/components/Card';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { BottomSheetScrollView } from '@/components/overlays/BottomSheetScrollView';
import { TitledSection } from '@/components/TitledSection';

import { NotationLegend } from './NotationLegend';

const GESTURE_SECTIONS: readonly { title: string; gestures: readonly ListRowProps[] }[] = [
  {
    title: 'Set the timing',
    gestures: [
      {
        icon: 'hand-pointer',
        title: 'Tap a cell',
        subtitle: 'Add a hold or a run, or edit what’s there.',
      },
      {
        icon: 'keyboard',
        title: 'Open the keypad',
        subtitle: 'Each tap on a length key adds the next drawing and moves on.',
      },
      {
        icon: 'up-down',
        title: 'Long-press a cell',
        subtitle: 'Drag to select drawings, then retime, repeat, copy or remove them.',
      },
      {
        icon: 'hashtag',
        title: 'Tap a frame number',
        subtitle: 'Insert or remove frames in all columns.',
      },
    ],
  },
  {
    title: 'Columns and markers',
    gestures: [
      {
        icon: 'table-columns',
        title: 'Tap a column’s name',
        subtitle: 'Edit, move, duplicate or delete the column, or fill its gaps.',
      },
      {
        icon: 'location-dot',
        title: 'Long-press the marker strip',
        subtitle: 'Add a marker at that frame. The strip runs down the right edge.',
      },
      {
        icon: 'comment',
        title: 'Tap the marker strip',
        subtitle: 'Tap a marker to edit it, or empty space to widen or narrow the strip.',
      },
    ],
  },
  {
    title: 'Move around',
    gestures: [
      { icon: 'left-right', title: 'Drag sideways', subtitle: 'Bring more columns into view.' },
      {
        icon: 'bars-staggered',
        title: 'Drag the overview',
        subtitle: 'The bar above the sheet scrolls through the whole scene.',
      },
    ],
  },
];

export function SheetGuide(): ReactElement {
  return (
    <BottomSheet title="How to use the sheet">
      <BottomSheetScrollView>
        <NotationLegend />
        {GESTURE_SECTIONS.map(({ title, gestures }) => (
          <TitledSection key={title} title={title}>
            <RowCard>
              {gestures.map((gesture) => (
                <ListRow key={gesture.title} {...gesture} />
              ))}
            </RowCard>
          </TitledSection>
        ))}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
