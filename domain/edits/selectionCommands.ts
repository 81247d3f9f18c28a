import sumBy from 'lodash/sumBy';

import type { ChangeSet } from '@/domain/changeSet';
import { type FrameRange, getFrameRange, spanRanges } from '@/domain/frameRange';
import type { IdGenerator } from '@/domain/records';
import {
  containsOverlap,
  listSegments,
  listSelectedExposures,
  type Segment,
  type Selection,
} from '@/domain/selection';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { getLastExposedFrame } from '@/domain/sheetQueries';

import { clearExposures, removeExposures } from './clearExposures';
import { fillGaps, findSelectedGaps } from './fillGaps';
import { fitExposures } from './fitExposures';
import type { OverwriteTarget } from './overwriteExposures';
import { getPasteTarget, pasteExposures, type PasteInput } from './pasteExposures';
import { adjustExposureLengths, reframeExposures } from './reframeExposures';
import { getRepeatTarget, repeatExposures } from './repeatExposures';
import type { Repeat } from './repeatPattern';
import { reverseExposures } from './reverseExposures';
import { canSlideExposures, slideExposures, type SlideOffset } from './slideExposures';

/** An edit of a selection, with what the editor must know about it. `sheet` is always the one before the edit. */
export interface SelectionCommand {
  hasEffect: (sheet: Sheet, selection: Selection) => boolean;
  buildChangeSet: (sheet: Sheet, selection: Selection, createId: IdGenerator) => ChangeSet;
  /** The frames to select afterwards. Omitted if they are the same. */
  getNextRange?: (sheet: Sheet, selection: Selection, changeSet: ChangeSet) => FrameRange;
  /** Present if the user must confirm replacing colliding exposures. */
  getOverwriteTarget?: (selection: Selection) => OverwriteTarget;
  acceptsOverlaps?: boolean;
}

export function canApplyCommand(
  command: SelectionCommand,
  sheet: Sheet,
  selection: Selection,
): boolean {
  return (
    (command.acceptsOverlaps === true || !containsOverlap(sheet, selection)) &&
    command.hasEffect(sheet, selection)
  );
}

/** True if the selection can be copied, repeated or fitted. */
export function hasEditableExposures(sheet: Sheet, selection: Selection): boolean {
  return hasSelectedExposures(sheet, selection) && !containsOverlap(sheet, selection);
}

function hasSelectedExposures(sheet: Sheet, selection: Selection): boolean {
  return listSelectedExposures(sheet, selection).length > 0;
}

function getResizedRange(_sheet: Sheet, { range }: Selection, changeSet: ChangeSet): FrameRange {
  return {
    ...range,
    endFrame:
      range.endFrame +
      sumBy(changeSet.exposures?.updated, ({ before, after }) => after.length - before.length),
  };
}

export function createReframeCommand(step: number): SelectionCommand {
  return {
    hasEffect: (sheet, selection) =>
      listSelectedExposures(sheet, selection).some(({ length }) => length !== step),
    buildChangeSet: (sheet, selection) => reframeExposures(sheet, selection, step),
    getNextRange: getResizedRange,
  };
}

export function createAdjustLengthsCommand(frameDelta: number): SelectionCommand {
  return {
    hasEffect: (sheet, selection) =>
      listSelectedExposures(sheet, selection).some(({ length }) => length + frameDelta >= 1),
    buildChangeSet: (sheet, selection) => adjustExposureLengths(sheet, selection, frameDelta),
    getNextRange: getResizedRange,
  };
}

export function createRepeatCommand(repeat: Repeat): SelectionCommand {
  return {
    hasEffect: (sheet, selection) =>
      hasSelectedExposures(sheet, selection) && repeat.endFrame > selection.range.endFrame,
    buildChangeSet: (sheet, selection, createId) =>
      repeatExposures(sheet, selection, repeat, createId),
    getOverwriteTarget: (selection) => getRepeatTarget(selection, repeat),
  };
}

export function createFitCommand(frameCount: number): SelectionCommand {
  return {
    hasEffect: hasSelectedExposures,
    buildChangeSet: (sheet, selection) => fitExposures(sheet, selection, frameCount),
    getNextRange: (_sheet, { range }) =>
      getFrameRange({ startFrame: range.startFrame, length: frameCount }),
  };
}

export function createSlideCommand(offset: SlideOffset): SelectionCommand {
  return {
    hasEffect: (sheet, selection) => canSlideExposures(sheet, selection, offset),
    buildChangeSet: (sheet, selection) => slideExposures(sheet, selection, offset),
    getNextRange: (sheet, selection) =>
      listSelectedExposures(sheet, selection)
        .map(({ startFrame, length }) => getFrameRange({ startFrame: startFrame + offset, length }))
        .reduce(spanRanges),
  };
}

export function createPasteCommand(segments: readonly Segment[]): SelectionCommand {
  const getInput = ({ columnId, range }: Selection): PasteInput => ({
    columnId,
    startFrame: range.startFrame,
    segments,
  });
  return {
    hasEffect: () => segments.length > 0,
    buildChangeSet: (sheet, selection, createId) =>
      pasteExposures(sheet, getInput(selection), createId),
    getNextRange: (_sheet, selection) => getPasteTarget(getInput(selection)).range,
    getOverwriteTarget: (selection) => getPasteTarget(getInput(selection)),
  };
}

export const REVERSE_COMMAND: SelectionCommand = {
  hasEffect: (sheet, selection) => listSegments(sheet, selection).length > 1,
  buildChangeSet: reverseExposures,
};

export const FILL_GAPS_COMMAND: SelectionCommand = {
  hasEffect: (sheet, selection) => findSelectedGaps(sheet, selection).length > 0,
  buildChangeSet: (sheet, selection) => fillGaps(findSelectedGaps(sheet, selection)),
};

export const CLEAR_COMMAND: SelectionCommand = {
  hasEffect: hasSelectedExposures,
  buildChangeSet: clearExposures,
  acceptsOverlaps: true,
};

export const REMOVE_COMMAND: SelectionCommand = {
  hasEffect: (sheet, { columnId, range }) =>
    getLastExposedFrame(getColumnExposures(sheet, columnId)) >= range.startFrame,
  buildChangeSet: removeExposures,
  getNextRange: (_sheet, { range: { startFrame } }) => ({ startFrame, endFrame: startFrame }),
};
