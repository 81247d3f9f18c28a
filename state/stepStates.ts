import type { ChangeSet } from '@/domain/changeSet';

import type { SheetStore } from './sheetStore';

/** The state of an editing tool on either side of each history step that the tool computed. */
export type StepStates<State> = WeakMap<ChangeSet, { before: State; after: State }>;

/**
 * Calls `listener` whenever a step is committed, undone or redone, with the tool's state for the
 * resulting sheet, or undefined if the step is not the tool's. Returns the unsubscribe function.
 */
export function subscribeToStepStates<State>(
  { history$, waitForPendingEdits }: SheetStore,
  stepStates: StepStates<State>,
  listener: (state: State | undefined) => void,
): () => void {
  let previousRedoCount = history$.peek().redoStack.length;
  const removeListener = history$.onChange(({ undoStack, redoStack }) => {
    const isUndo = redoStack.length > previousRedoCount;
    const step = (isUndo ? redoStack : undoStack).at(-1);
    previousRedoCount = redoStack.length;
    listener(step && stepStates.get(step)?.[isUndo ? 'before' : 'after']);
  });
  // Inputs that are still queued when the user leaves the screen need the tool's state to advance.
  return () => void waitForPendingEdits().then(removeListener);
}
