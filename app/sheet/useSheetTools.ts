import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';

import { useBackButton } from '@/components/hooks/useBackButton';
import { useStores } from '@/state/contexts';
import { createKeypadTool, type KeypadTool } from '@/state/keypadTool';
import { createSelectionTool, type SelectionTool } from '@/state/selectionTool';

import { useOverwriteConfirmation } from './exposures/useOverwriteConfirmation';

export interface SheetTools {
  keypadTool: KeypadTool;
  selectionTool: SelectionTool;
  /** The tool whose panel is docked, and which receives taps on cells. */
  activeTool: 'keypad' | 'selection' | null;
  /** Closes the keypad and selects the exposure or empty cell at `frame`. */
  startSelection: (columnId: string, frame: number) => void;
}

export function useSheetTools(): SheetTools {
  const { sheetStore, toastStore } = useStores();
  const confirmOverwrite = useOverwriteConfirmation();
  const [keypadTool] = useState(() => createKeypadTool(sheetStore, toastStore, confirmOverwrite));
  const [selectionTool] = useState(() => createSelectionTool(sheetStore, confirmOverwrite));
  useEffect(() => keypadTool.subscribeToSheet(), [keypadTool]);
  useEffect(() => selectionTool.subscribeToSheet(), [selectionTool]);

  const activeTool = useValue((): SheetTools['activeTool'] => {
    if (selectionTool.selection$.get()) return 'selection';
    return keypadTool.keypad$.get() ? 'keypad' : null;
  });
  useBackButton(
    activeTool !== null,
    activeTool === 'keypad' ? keypadTool.closeKeypad : selectionTool.clearSelection,
  );

  function startSelection(columnId: string, frame: number): void {
    selectionTool.selectFrames(columnId, frame, frame);
    keypadTool.closeKeypad();
  }

  return { keypadTool, selectionTool, activeTool, startSelection };
}
