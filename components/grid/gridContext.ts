import { createContext, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Column, FrameRate } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import { createRequiredContext } from '@/state/requiredContext';

import type { GridLayout } from './gridLayout';

/** What a screen reader can do with a row. */
export interface RowAction {
  name: string;
  label: string;
}

export interface GridContextValue {
  sheet: Sheet;
  fps: FrameRate;
  layout: GridLayout;
  scrollX: SharedValue<number>;
  /** The columns in or near the viewport. The others are not rendered. */
  renderedColumns: readonly { column: Column; left: number }[];
  rowActions?: readonly RowAction[];
  onRowAction?: (frame: number, actionName: string) => void;
}

/** Blocks read the sheet from here, so that an edit does not re-render the list that holds them. */
export const [GridContext, useGridContext] = createRequiredContext<GridContextValue>('GridContext');

/** Separate from `GridContext`, so that moving a cursor re-renders no block. */
export const RowOverlayContext = createContext<ReactNode>(null);
