import type { ReactElement } from 'react';

import { RowCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useTheme } from '@/components/themeContext';

import { BottomSheet } from './BottomSheet';
import { BottomSheetScrollView } from './BottomSheetScrollView';
import { useCurrentOverlay } from './overlayContext';

export interface MenuAction {
  label: string;
  icon: string;
  /** Runs as the menu closes. Its result is ignored. */
  onSelect: () => unknown;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

export function ActionMenu({
  title,
  actions,
}: {
  title: string;
  actions: readonly MenuAction[];
}): ReactElement {
  const { colours, getPaletteTone } = useTheme();
  const { closeOverlay } = useCurrentOverlay();
  return (
    <BottomSheet title={title}>
      <BottomSheetScrollView>
        <RowCard>
          {actions.map(({ label, icon, onSelect, isDisabled, isDestructive }) => (
            <ListRow
              key={label}
              title={label}
              titleColour={isDestructive ? colours.dangerText : undefined}
              icon={icon}
              tone={isDestructive ? getPaletteTone('red') : undefined}
              isDisabled={isDisabled}
              onPress={() => {
                closeOverlay();
                onSelect();
              }}
            />
          ))}
        </RowCard>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
