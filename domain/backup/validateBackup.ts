import sortBy from 'lodash/sortBy';

import { LIMIT_MESSAGES } from '@/domain/limitMessages';
import { LIMITS, type LimitName } from '@/domain/limits';
import type { ProgressReporter } from '@/domain/progress';
import type { OrderedRecord } from '@/domain/recordOrder';
import { assembleSheet, type ProjectContents, type Sheet } from '@/domain/sheet';

import { BACKUP_FORMAT_VERSION, type BackupValidation, rejectBackup } from './backupFormat';
import { type BackupNode, countNodes, createRootNode, listChildNodes, readId } from './backupNodes';
import * as schemas from './recordSchemas';
import { createRecordValidator, type RecordValidator } from './recordValidator';

/**
 * Sorts `records` by `order`, with ties in the file's order, and numbers them from 0. An `order` at
 * the schema's maximum would otherwise give the next record one that no restore accepts.
 */
function normalizeOrder<T extends OrderedRecord>(records: readonly T[]): T[] {
  return sortBy(records, (record) => record.order).map((record, order) => ({ ...record, order }));
}

function checkLimit(
  validator: RecordValidator,
  node: BackupNode,
  limitName: LimitName,
  count: number,
): void {
  if (count > LIMITS[limitName]) validator.addProblem(node, LIMIT_MESSAGES[limitName]);
}

function checkBeatGroupMembers(
  validator: RecordValidator,
  groupNodes: readonly BackupNode[],
  markerNodes: readonly BackupNode[],
): void {
  const groupsById = new Map(
    groupNodes.map((node) => [readId(node, 'id'), { node, beatCount: 0 }]),
  );
  for (const markerNode of markerNodes) {
    const beatGroupId = readId(markerNode, 'beatGroupId');
    if (beatGroupId === undefined) continue;
    const group = groupsById.get(beatGroupId);
    if (group) group.beatCount += 1;
    else
      validator.addProblem(markerNode, 'A marker points to a beat group that isn’t in its scene.');
  }
  for (const { node, beatCount } of groupsById.values())
    checkLimit(validator, node, 'beatsPerGroup', beatCount);
}

async function validateScene(
  validator: RecordValidator,
  node: BackupNode,
): Promise<Sheet | undefined> {
  const columnNodes = listChildNodes(node, 'columns');
  const exposureNodes = columnNodes.flatMap((columnNode) =>
    listChildNodes(columnNode, 'exposures'),
  );
  const groupNodes = listChildNodes(node, 'beatGroups');
  const markerNodes = listChildNodes(node, 'markers');

  const [scene] = await validator.validateRecords([node], schemas.sceneSchema);
  checkLimit(validator, node, 'columnsPerScene', columnNodes.length);
  checkLimit(validator, node, 'entriesPerScene', exposureNodes.length + markerNodes.length);
  const columns = await validator.validateRecords(columnNodes, schemas.columnSchema);
  const exposures = await validator.validateRecords(exposureNodes, schemas.exposureSchema);
  const beatGroups = await validator.validateRecords(groupNodes, schemas.beatGroupSchema);
  const markers = await validator.validateRecords(markerNodes, schemas.markerSchema);
  checkBeatGroupMembers(validator, groupNodes, markerNodes);

  return (
    scene &&
    assembleSheet({ scene, columns: normalizeOrder(columns), exposures, beatGroups, markers })
  );
}

async function validateProject(
  validator: RecordValidator,
  node: BackupNode,
): Promise<ProjectContents | undefined> {
  const [project] = await validator.validateRecords([node], schemas.projectSchema);
  const sceneEntries: (OrderedRecord & { sheet: Sheet })[] = [];
  for (const sceneNode of listChildNodes(node, 'scenes')) {
    const sheet = await validateScene(validator, sceneNode);
    if (sheet) sceneEntries.push({ id: sheet.scene.id, order: sheet.scene.order, sheet });
  }
  const sheets = normalizeOrder(sceneEntries).map(({ sheet, order }) => ({
    ...sheet,
    scene: { ...sheet.scene, order },
  }));
  return project && { project, sheets };
}

/** Returns the single rejection that applies to the whole file, if there is one. */
function checkFileFormat({
  fields: { formatVersion, projects },
}: BackupNode): BackupValidation | undefined {
  if (typeof formatVersion === 'number' && formatVersion > BACKUP_FORMAT_VERSION) {
    return rejectBackup(
      'This backup is from a newer version of Holdline.',
      `It uses format ${formatVersion}. Update the app, then try again.`,
    );
  }
  if (formatVersion === undefined || !Array.isArray(projects)) {
    return rejectBackup(
      'This file isn’t a Holdline backup.',
      'Choose a JSON file exported from Holdline.',
    );
  }
  if (formatVersion !== BACKUP_FORMAT_VERSION) {
    return rejectBackup(
      'This backup has an unknown format version.',
      `Its formatVersion must be the number ${BACKUP_FORMAT_VERSION}.`,
    );
  }
  if (projects.length === 0)
    return rejectBackup('This backup has no projects.', 'There is nothing to restore.');
  return undefined;
}

/** Checks parsed JSON against the backup format, and returns its contents or every problem. */
export async function validateBackup(
  json: unknown,
  reportProgress: ProgressReporter,
): Promise<BackupValidation> {
  const root = createRootNode(json);
  const fileRejection = checkFileFormat(root);
  if (fileRejection) return fileRejection;

  const validator = createRecordValidator(countNodes(root), reportProgress);
  const [header] = await validator.validateRecords([root], schemas.headerSchema);
  const projects: ProjectContents[] = [];
  for (const projectNode of listChildNodes(root, 'projects')) {
    const contents = await validateProject(validator, projectNode);
    if (contents) projects.push(contents);
  }
  if (!header || validator.problems.length > 0)
    return { isValid: false, problems: validator.problems };
  return { isValid: true, backup: { exportedAt: header.exportedAt, projects } };
}
