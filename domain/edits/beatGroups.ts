import { countBeats, formatBeatLabel, generateBeatFrames } from '@/domain/beats';
import type { ChangeSet } from '@/domain/changeSet';
import { assertWithinLimit } from '@/domain/limits';
import type { BeatGroup, IdGenerator, Marker } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import { assertEntryCapacity } from '@/domain/sheetLimits';

export type BeatGroupInput = Omit<BeatGroup, 'id' | 'sceneId'> & {
  replacedGroupIds: readonly string[];
};

function buildBeatMarkers(group: BeatGroup, fps: number, createId: IdGenerator): Marker[] {
  return generateBeatFrames(group, fps).map((frame, beatIndex) => ({
    id: createId(),
    sceneId: group.sceneId,
    kind: 'beat',
    frame,
    length: 1,
    text: formatBeatLabel(group, beatIndex),
    beatGroupId: group.id,
  }));
}

export function listGroupMarkers(sheet: Sheet, groupIds: readonly string[]): Marker[] {
  return sheet.markers.filter(
    ({ beatGroupId }) => beatGroupId !== null && groupIds.includes(beatGroupId),
  );
}

/** Deletes groups and their beats. A beat that was edited has left its group, and stays. */
export function deleteBeatGroups(sheet: Sheet, groupIds: readonly string[]): ChangeSet {
  return {
    beatGroups: { deleted: sheet.beatGroups.filter(({ id }) => groupIds.includes(id)) },
    markers: { deleted: listGroupMarkers(sheet, groupIds) },
  };
}

/** Generates a group of beats, and deletes the groups in `replacedGroupIds`. */
export function addBeatGroup(
  sheet: Sheet,
  { replacedGroupIds, ...fields }: BeatGroupInput,
  fps: number,
  createId: IdGenerator,
): ChangeSet {
  const beatCount = countBeats(fields, fps);
  assertWithinLimit('beatsPerGroup', beatCount);
  assertEntryCapacity(sheet, beatCount - listGroupMarkers(sheet, replacedGroupIds).length);

  const group: BeatGroup = { id: createId(), sceneId: sheet.scene.id, ...fields };
  const deletion = deleteBeatGroups(sheet, replacedGroupIds);
  return {
    beatGroups: { ...deletion.beatGroups, inserted: [group] },
    markers: { ...deletion.markers, inserted: buildBeatMarkers(group, fps, createId) },
  };
}

/** Replaces the beats of every group in `sheets` with beats of the same tempo at `fps`. */
export function regenerateBeats(
  sheets: readonly Sheet[],
  fps: number,
  createId: IdGenerator,
): ChangeSet {
  const sheetChanges = sheets.map((sheet) => {
    const deleted = sheet.markers.filter(({ beatGroupId }) => beatGroupId !== null);
    const beatCount = sheet.beatGroups.reduce((sum, group) => sum + countBeats(group, fps), 0);
    assertEntryCapacity(sheet, beatCount - deleted.length);
    return {
      deleted,
      inserted: sheet.beatGroups.flatMap((group) => buildBeatMarkers(group, fps, createId)),
    };
  });
  return {
    markers: {
      deleted: sheetChanges.flatMap(({ deleted }) => deleted),
      inserted: sheetChanges.flatMap(({ inserted }) => inserted),
    },
  };
}
