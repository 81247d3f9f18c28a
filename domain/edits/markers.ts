import isMatch from 'lodash/isMatch';

import { type ChangeSet, updateRecord } from '@/domain/changeSet';
import { getRecordById, type IdGenerator, type Marker } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';

type MarkerInput = Pick<Marker, 'kind' | 'frame' | 'length' | 'text'>;

export function addMarker(
  sheet: Sheet,
  { kind, frame, length, text }: MarkerInput,
  createId: IdGenerator,
): ChangeSet {
  const marker = {
    id: createId(),
    sceneId: sheet.scene.id,
    kind,
    frame,
    length,
    text,
    beatGroupId: null,
  };
  return { markers: { inserted: [marker] } };
}

/** A generated beat that changes leaves its group, so that replacing the group keeps it. */
export function updateMarker(sheet: Sheet, markerId: string, input: MarkerInput): ChangeSet {
  const marker = getRecordById(sheet.markers, markerId);
  return isMatch(marker, input)
    ? {}
    : { markers: updateRecord(marker, { ...input, beatGroupId: null }) };
}

export function deleteMarker(sheet: Sheet, markerId: string): ChangeSet {
  return { markers: { deleted: [getRecordById(sheet.markers, markerId)] } };
}

/** Adds the action marker `Mark n` at `frame`, numbered after the highest one in the scene. */
export function addNumberedMarker(sheet: Sheet, frame: number, createId: IdGenerator): ChangeSet {
  const highestNumber = sheet.markers.reduce(
    (highest, { text }) => Math.max(highest, Number(/^Mark (\d{1,9})$/.exec(text)?.[1] ?? 0)),
    0,
  );
  return addMarker(
    sheet,
    { kind: 'action', frame, length: 1, text: `Mark ${highestNumber + 1}` },
    createId,
  );
}
