import { type ChangeSet, countChangedRecords } from './changeSet';

const MAX_STEP_COUNT = 100;
/** Bounds the history's memory: one step can list 90,000 records. */
const MAX_RECORD_COUNT = 200_000;

/** The top of each stack is its last element. Both hold change sets as they were first applied. */
export type History = Readonly<{
  undoStack: readonly ChangeSet[];
  redoStack: readonly ChangeSet[];
}>;

export const EMPTY_HISTORY: History = { undoStack: [], redoStack: [] };

/** Adds `step`, clears the redo stack, and drops the oldest steps that exceed either cap. */
export function recordStep(history: History, step: ChangeSet): History {
  const undoStack = [step];
  let recordCount = countChangedRecords(step);
  for (const earlierStep of history.undoStack.toReversed()) {
    recordCount += countChangedRecords(earlierStep);
    if (undoStack.length === MAX_STEP_COUNT || recordCount > MAX_RECORD_COUNT) break;
    undoStack.unshift(earlierStep);
  }
  return { undoStack, redoStack: [] };
}

export function recordUndo({ undoStack, redoStack }: History): History {
  return { undoStack: undoStack.slice(0, -1), redoStack: redoStack.concat(undoStack.slice(-1)) };
}

export function recordRedo({ undoStack, redoStack }: History): History {
  return { undoStack: undoStack.concat(redoStack.slice(-1)), redoStack: redoStack.slice(0, -1) };
}
