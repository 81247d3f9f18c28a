import { useValue } from '@legendapp/state/react';
import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';

import { PanelHeader } from '@/app/sheet/PanelHeader';
import { KeyRow, PanelKey } from '@/app/sheet/PanelKey';
import { AppText } from '@/components/AppText';
import { DockedPanel } from '@/components/DockedPanel';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { Icon } from '@/components/Icon';
import { useTheme } from '@/components/themeContext';
import { RUN_STEPS } from '@/domain/edits/runs';
import * as commands from '@/domain/edits/selectionCommands';
import { countFrames } from '@/domain/frameRange';
import {
  containsOverlap,
  countDrawings,
  listSegments,
  listSelectedExposures,
} from '@/domain/selection';
import type { Sheet } from '@/domain/sheet';
import { formatCount, formatFrameRange } from '@/domain/text';
import { useStores } from '@/state/contexts';
import type { SelectionTool } from '@/state/selectionTool';

import { FitForm, RepeatForm } from './SelectionForms';

const KEYS_PER_ROW = 5;

interface CommandKeyProps {
  label: string;
  icon?: string;
  iconColour?: string;
  isDisabled: boolean;
  onPress: () => void;
}

function CommandKey({ icon, iconColour, ...keyProps }: CommandKeyProps): ReactElement {
  const { colours } = useTheme();
  const { isNarrow } = useScreenShape();
  return (
    <PanelKey {...keyProps} isTall={icon !== undefined}>
      {icon !== undefined && <Icon name={icon} colour={iconColour ?? colours.strongText} />}
      <AppText
        variant={icon || isNarrow ? 'caption' : 'smallButton'}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {keyProps.label}
      </AppText>
    </PanelKey>
  );
}

export function SelectionPanel({
  sheet,
  fps,
  tool,
}: {
  sheet: Sheet;
  fps: number;
  tool: SelectionTool;
}): ReactElement | null {
  const { colours } = useTheme();
  const { clipboard$, overlayStore, toastStore } = useStores();
  const clipboard = useValue(clipboard$.get);
  const selection = useValue(tool.selection$.get);
  const column = sheet.columns.find(({ id }) => id === selection?.columnId);
  if (!selection || !column) return null;

  const drawings = formatCount(listSelectedExposures(sheet, selection).length, 'drawing');
  const frames = formatCount(countFrames(selection.range), 'frame');
  const formProps = { sheet, fps, selection, tool };
  const isEditable = commands.hasEditableExposures(sheet, selection);

  const bindCommand = (
    command: commands.SelectionCommand,
    undoMessage?: string,
  ): Pick<CommandKeyProps, 'isDisabled' | 'onPress'> => ({
    isDisabled: !commands.canApplyCommand(command, sheet, selection),
    onPress: () => void tool.applyCommand(command, undoMessage),
  });
  const copySelection = (): void => {
    clipboard$.set(listSegments(sheet, selection));
    toastStore.showToast({ message: `Copied ${drawings}` });
  };

  const keys: CommandKeyProps[] = [
    ...RUN_STEPS.map((step) => ({
      label: `On ${step}s`,
      ...bindCommand(commands.createReframeCommand(step)),
    })),
    { label: '−1f each', ...bindCommand(commands.createAdjustLengthsCommand(-1)) },
    { label: '+1f each', ...bindCommand(commands.createAdjustLengthsCommand(1)) },
    {
      label: 'Repeat',
      icon: 'repeat',
      isDisabled: !isEditable,
      onPress: () => overlayStore.openOverlay(<RepeatForm {...formProps} />),
    },
    {
      label: 'Reverse',
      icon: 'arrow-down-up-across-line',
      ...bindCommand(commands.REVERSE_COMMAND),
    },
    {
      label: 'Fit to',
      icon: 'arrows-up-to-line',
      isDisabled: !isEditable,
      onPress: () => overlayStore.openOverlay(<FitForm {...formProps} />),
    },
    { label: 'Earlier', icon: 'arrow-up', ...bindCommand(commands.createSlideCommand(-1)) },
    { label: 'Later', icon: 'arrow-down', ...bindCommand(commands.createSlideCommand(1)) },
    { label: 'Copy', icon: 'copy', isDisabled: !isEditable, onPress: copySelection },
    {
      label: 'Paste',
      icon: 'paste',
      ...bindCommand(
        commands.createPasteCommand(clipboard),
        `Pasted ${formatCount(countDrawings(clipboard), 'drawing')}`,
      ),
    },
    { label: 'Fill gaps', icon: 'fill-drip', ...bindCommand(commands.FILL_GAPS_COMMAND) },
    {
      label: 'Clear',
      icon: 'eraser',
      ...bindCommand(commands.CLEAR_COMMAND, `Cleared ${drawings}`),
    },
    {
      label: 'Remove',
      icon: 'trash',
      iconColour: colours.dangerText,
      ...bindCommand(commands.REMOVE_COMMAND, `Removed ${frames}`),
    },
  ];

  return (
    <DockedPanel surface="bottomSheet">
      <PanelHeader
        columnName={column.name}
        position={formatFrameRange(selection.range)}
        subtitle={
          containsOverlap(sheet, selection)
            ? 'Clear the overlap to retime'
            : `${drawings} · ${frames}`
        }
        onDone={tool.clearSelection}
      />
      {chunk(keys, KEYS_PER_ROW).map((rowKeys, rowIndex) => (
        <KeyRow key={rowIndex}>
          {rowKeys.map((keyProps) => (
            <CommandKey key={keyProps.label} {...keyProps} />
          ))}
        </KeyRow>
      ))}
    </DockedPanel>
  );
}
