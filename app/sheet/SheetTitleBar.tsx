import { useValue } from '@legendapp/state/react';
import { memo, type ReactElement } from 'react';

import { useScreenShape } from '@/components/hooks/useScreenShape';
import { IconButton } from '@/components/IconButton';
import { TitleBar } from '@/components/TitleBar';
import { formatCount } from '@/domain/text';
import { useStores } from '@/state/contexts';

interface SheetTitleBarProps {
  name: string;
  lengthFrames: number;
  fps: number;
  onPressMore: () => void;
}

export const SheetTitleBar = memo(function SheetTitleBar({
  name,
  lengthFrames,
  fps,
  onPressMore,
}: SheetTitleBarProps): ReactElement {
  const { history$, undoEdit, redoEdit } = useStores().sheetStore;
  const canUndo = useValue(() => history$.get().undoStack.length > 0);
  const canRedo = useValue(() => history$.get().redoStack.length > 0);
  const { isNarrow } = useScreenShape();
  const length = formatCount(lengthFrames, 'frame');
  return (
    <TitleBar title={name} subtitle={isNarrow ? length : `${length} · ${fps} fps`} isFullWidth>
      <IconButton
        label="Undo"
        icon="arrow-rotate-left"
        isDisabled={!canUndo}
        onPress={() => void undoEdit()}
      />
      <IconButton
        label="Redo"
        icon="arrow-rotate-right"
        isDisabled={!canRedo}
        onPress={() => void redoEdit()}
      />
      <IconButton label="More" icon="ellipsis" onPress={onPressMore} />
    </TitleBar>
  );
});
