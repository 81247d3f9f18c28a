// The grid's inputs are split by how often they change, so that an edit or a moved cursor renders
// only the views that show it.
import { createContext, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Column, FrameRate } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import { createRequiredContext } from '@/state/requiredContext';

import type { GridLayout } from './gridLayout';
import type { ScrollTracker } from './scrollTracker';

/** What a screen reader can do with a row. */
export interface RowAction {
  name: string;
  label: string;
}

export interface GridContextValue {
  fps: FrameRate;
  lengthFrames: number;
  columns: readonly Column[];
  layout: GridLayout;
  scrollX: SharedValue<number>;
  scrollTracker: ScrollTracker;
  /** The columns in or near the viewport. The others are not rendered. */
  renderedColumns: readonly { column: Column; left: number }[];
  rowActions?: readonly RowAction[];
  onRowAction?: (frame: number, actionName: string) => void;
}

export interface GridOverlays {
  /** Drawn over the rows and scrolled with them. Its origin is the top of frame 1. */
  rowOverlay?: ReactNode;
  /** Like `rowOverlay`, but also scrolled and clipped with the columns. */
  columnOverlay?: ReactNode;
  /** Fixed over the rows' viewport. Unlike the others, it can take touches. */
  viewportOverlay?: ReactNode;
}

export const [GridContext, useGridContext] = createRequiredContext<GridContextValue>('GridContext');
export const [GridSheetContext, useGridSheet] = createRequiredContext<Sheet>('GridSheetContext');
export const GridOverlaysContext = createContext<GridOverlays>({});
