import cloneDeepWith from 'lodash/cloneDeepWith';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Replaces each id by the index of its first use, so that copies with the same references are equal. */
export function normalizeIds(backupJson: { projects: unknown[] }) {
  const ids: string[] = [];
  const projects = cloneDeepWith(backupJson.projects, (value) => {
    if (typeof value !== 'string' || !UUID_PATTERN.test(value)) return undefined;
    if (!ids.includes(value)) ids.push(value);
    return ids.indexOf(value);
  });
  return { ids, projects };
}
