import type { HoldInput } from './edits/holds';
import { suggestLabel } from './exposureDefaults';
import { getEndFrame } from './frameRange';
import { BLANK_LABEL, incrementLabel, splitLabel } from './labels';
import { MAX_TEXT_LENGTHS } from './limits';
import type { Exposure } from './records';
import { getColumnExposures, type Sheet } from './sheet';
import { countExposuresBefore, findTopExposure, getLastExposedFrame } from './sheetQueries';

export const KEYPAD_LENGTHS = [1, 2, 3, 4, 6, 8, 12] as const;

type CountStep = 1 | 2 | -1 | 0;
const NEXT_COUNT_STEPS: Record<CountStep, CountStep> = { 1: 2, 2: -1, [-1]: 0, 0: 1 };

const MAX_RECENT_LABEL_COUNT = 12;
/** How many exposures on each side of the cursor are searched for recent labels. */
const RECENT_LABEL_RADIUS = 100;

export type KeypadState = Readonly<{
  /** The cursor. */
  columnId: string;
  frame: number;
  /** The label of the next drawing. */
  label: string;
  /** False while `label` is a suggestion, whose number the first typed digit replaces. */
  isLabelTyped: boolean;
  countStep: CountStep;
  isBlankNext: boolean;
  /** True from the user's Replace until the cursor is moved. */
  isReplaceConfirmed: boolean;
}>;

/** A hold to save, and the keypad's state once it has been saved. */
export interface KeypadEntry {
  hold: HoldInput;
  nextState: KeypadState;
}

/** Puts the cursor on the frame after the column's last exposure. */
export function createKeypadState(sheet: Sheet, columnId: string): KeypadState {
  const exposures = getColumnExposures(sheet, columnId);
  const frame = getLastExposedFrame(exposures) + 1;
  return {
    columnId,
    frame,
    label: suggestLabel(exposures, frame),
    isLabelTyped: false,
    countStep: 1,
    isBlankNext: false,
    isReplaceConfirmed: false,
  };
}

/** Within a column the count continues. Another column suggests its own next label. */
export function moveCursor(
  state: KeypadState,
  sheet: Sheet,
  columnId: string,
  frame: number,
): KeypadState {
  const keepsLabel = state.isLabelTyped || columnId === state.columnId;
  const label = keepsLabel
    ? state.label
    : suggestLabel(getColumnExposures(sheet, columnId), frame, state.countStep);
  return { ...state, columnId, frame, label, isReplaceConfirmed: false };
}

export function typeLabel(state: KeypadState, label: string): KeypadState {
  return label.length > MAX_TEXT_LENGTHS.label
    ? state
    : { ...state, label, isLabelTyped: true, isBlankNext: false };
}

/** The first digit replaces a suggestion's number, or all of a suggestion that has none. */
export function typeDigit(state: KeypadState, digit: string): KeypadState {
  const prefix = state.isLabelTyped ? state.label : (splitLabel(state.label)?.prefix ?? '');
  return typeLabel(state, prefix + digit);
}

export function deleteLastCharacter(state: KeypadState): KeypadState {
  return typeLabel(state, [...state.label].slice(0, -1).join(''));
}

export function stepLabel(state: KeypadState, step: number): KeypadState {
  return {
    ...state,
    label: incrementLabel(state.label, step),
    isLabelTyped: false,
    isBlankNext: false,
  };
}

export function cycleCountStep(state: KeypadState): KeypadState {
  return { ...state, countStep: NEXT_COUNT_STEPS[state.countStep] };
}

export function toggleBlank(state: KeypadState): KeypadState {
  return { ...state, isBlankNext: !state.isBlankNext };
}

export function getShownLabel(state: KeypadState): string {
  return state.isBlankNext ? BLANK_LABEL : state.label;
}

/** Exposes the shown label at the cursor, then advances the cursor and, unless blank, the count. */
export function createDrawingEntry(state: KeypadState, length: number): KeypadEntry {
  const label = getShownLabel(state).trim();
  const nextLabel = state.isBlankNext ? state.label : incrementLabel(label, state.countStep);
  return {
    hold: { columnId: state.columnId, startFrame: state.frame, length, label },
    nextState: {
      ...state,
      frame: state.frame + length,
      label: nextLabel,
      isLabelTyped: false,
      isBlankNext: false,
    },
  };
}

/** Lengthens the drawing that ends just before the cursor by one frame. Null if there is none. */
export function createExtensionEntry(state: KeypadState, sheet: Sheet): KeypadEntry | null {
  const exposure = findTopExposure(getColumnExposures(sheet, state.columnId), state.frame - 1);
  if (!exposure || getEndFrame(exposure) !== state.frame - 1) return null;
  const { id: exposureId, columnId, startFrame, length, label } = exposure;
  return {
    hold: { columnId, exposureId, startFrame, length: length + 1, label },
    nextState: { ...state, frame: state.frame + 1 },
  };
}

/** Returns a column's distinct labels, nearest before `frame` first, then those after it. */
export function listRecentLabels(exposures: readonly Exposure[], frame: number): string[] {
  const index = countExposuresBefore(exposures, frame);
  const nearbyExposures = [
    ...exposures.slice(Math.max(index - RECENT_LABEL_RADIUS, 0), index).reverse(),
    ...exposures.slice(index, index + RECENT_LABEL_RADIUS),
  ];
  const labels = new Set(nearbyExposures.map(({ label }) => label));
  labels.delete(BLANK_LABEL);
  return [...labels].slice(0, MAX_RECENT_LABEL_COUNT);
}
