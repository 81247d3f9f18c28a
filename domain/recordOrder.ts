// Each comparator uses ids only as the last tie-breaker, so a restored copy keeps its order.
import type { BeatGroup, Exposure, Marker, Project } from './records';
import { compareText } from './text';

export type OrderedRecord = Readonly<{ id: string; order: number }>;

/** Most recently edited first. */
export function compareProjects(left: Project, right: Project): number {
  return (
    Date.parse(right.updatedAt) - Date.parse(left.updatedAt) ||
    compareText(left.name, right.name) ||
    compareText(left.id, right.id)
  );
}

export function compareByOrder(left: OrderedRecord, right: OrderedRecord): number {
  return left.order - right.order || compareText(left.id, right.id);
}

/** By start frame, then longest first, so that a nested exposure is drawn on top. */
export function compareExposures(left: Exposure, right: Exposure): number {
  return (
    left.startFrame - right.startFrame ||
    right.length - left.length ||
    compareText(left.label, right.label) ||
    compareText(left.id, right.id)
  );
}

export function compareMarkers(left: Marker, right: Marker): number {
  return (
    left.frame - right.frame ||
    compareText(left.kind, right.kind) ||
    compareText(left.text, right.text) ||
    left.length - right.length ||
    compareText(left.id, right.id)
  );
}

export function compareBeatGroups(left: BeatGroup, right: BeatGroup): number {
  return (
    left.startFrame - right.startFrame ||
    left.endFrame - right.endFrame ||
    left.bpm - right.bpm ||
    compareText(left.id, right.id)
  );
}
