import * as fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import isObject from 'lodash/isObject';
import sumBy from 'lodash/sumBy';

import { readBackup } from '@/domain/backup/readBackup';
import {
  createKitchenProject,
  normalizeIds,
  readBackupJson,
  restoreIntoEmptyDatabase,
} from '@/test/backupFiles';
import { ignoreProgress } from '@/test/builders';
import { getPropertyParameters } from '@/test/propertyParameters';
import { createBackupJson } from '@/test/sheetBuilders';

const VALID_JSON = createBackupJson([createKitchenProject()]);
const encodeJson = (json) => new TextEncoder().encode(JSON.stringify(json));
const VALID_BYTES = encodeJson(VALID_JSON);

/** Text that comes from yup's default messages or from JavaScript's string conversion. */
const TECHNICAL_TEXT_PATTERN = /`|\$\{|\[object|undefined|NaN|null|required field|must match/;

const REPLACEMENT_VALUES = [
  ...[null, true, false, [], {}, [null], ['1'], [[]], [{}], { toString: 1 }, { length: 1 }],
  ...[0, -1, 1, 2, 1.5, 24, 29, 86_400, 100_000, 100_001, 1e9, -1e9, 2 ** 53, 1e308],
  ...['', ' ', '12', '１２', '1e2', '0x10', 'true', '__proto__', 'constructor', "'; --", '["1"]'],
  ...['a\0b', 'a\tb', 'a\r\nb', '\ud83d', '🦊'.repeat(10), 'x'.repeat(80), 'x'.repeat(201)],
  ...['#ABC', 'beat', 'run', '2027-13-01T00:00:00Z', '2027-01-08T09:00:00+05:30'],
];

function listPaths(value) {
  if (!isObject(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Each function changes the member `key` of the object or array `parent`. */
const MUTATORS = {
  replaceValue(parent, key, value) {
    parent[key] = value;
  },
  deleteValue(parent, key) {
    if (Array.isArray(parent)) parent.splice(key, 1);
    else delete parent[key];
  },
  duplicateValue(parent, key) {
    if (Array.isArray(parent)) parent.push(cloneDeep(parent[key]));
    else parent[`${key}Copy`] = cloneDeep(parent[key]);
  },
  wrapInArray(parent, key) {
    parent[key] = [parent[key]];
  },
};

const pathArbitrary = fc.constantFrom(...listPaths(VALID_JSON));
const mutationArbitrary = fc.record({
  mutatorName: fc.oneof(fc.constant('replaceValue'), fc.constantFrom(...Object.keys(MUTATORS))),
  path: pathArbitrary,
  value: fc.oneof(
    fc.constantFrom(...REPLACEMENT_VALUES),
    pathArbitrary.map((path) => get(VALID_JSON, path)),
  ),
});
const byteIndexArbitrary = fc.nat(VALID_BYTES.length - 1);

function applyMutations(mutations) {
  const json = cloneDeep(VALID_JSON);
  for (const { mutatorName, path, value } of mutations) {
    const parent = path.length === 1 ? json : get(json, path.slice(0, -1));
    // An earlier mutation may have removed the member.
    if (isObject(parent) && Object.keys(parent).includes(path.at(-1)))
      MUTATORS[mutatorName](parent, path.at(-1), cloneDeep(value));
  }
  return json;
}

function countRecords({ projects }) {
  const countSceneRecords = ({ columns, markers, beatGroups }) =>
    1 +
    markers.length +
    beatGroups.length +
    sumBy(columns, ({ exposures }) => 1 + exposures.length);
  return sumBy(projects, ({ scenes }) => 1 + sumBy(scenes, countSceneRecords));
}

function expectReadableProblems(problems) {
  expect(problems.length).toBeGreaterThan(0);
  for (const { message, detail } of problems) {
    expect(message).toMatch(/^[A-Z“].*\.$/);
    expect(message).not.toMatch(TECHNICAL_TEXT_PATTERN);
    expect(`${message} ${detail}`).not.toMatch(/[\p{Cc}\p{Cs}]/u);
    expect(detail).not.toBe('');
  }
}

async function expectWholeRestore(backup, bytes) {
  const storedProjects = await restoreIntoEmptyDatabase(backup);
  const nextBackupJson = createBackupJson(storedProjects);

  expect(countRecords(nextBackupJson)).toBe(
    countRecords(JSON.parse(new TextDecoder().decode(bytes))),
  );
  expect(normalizeIds(storedProjects)).toEqual(normalizeIds(backup.projects));
  expect(await readBackupJson(nextBackupJson)).toMatchObject({ isValid: true });
}

async function expectRestoreOrRejection(bytes) {
  const validation = await readBackup(
    { byteCount: null, readBytes: async () => bytes },
    ignoreProgress,
  );
  if (validation.isValid) await expectWholeRestore(validation.backup, bytes);
  else expectReadableProblems(validation.problems);
}

describe('a backup is restored whole or rejected with listed problems', () => {
  it('after its values are replaced, deleted, duplicated or nested', () =>
    fc.assert(
      fc.asyncProperty(fc.array(mutationArbitrary, { minLength: 1, maxLength: 2 }), (mutations) =>
        expectRestoreOrRejection(encodeJson(applyMutations(mutations))),
      ),
      getPropertyParameters(500),
    ));

  it('after one of its bytes changes', () =>
    fc.assert(
      fc.asyncProperty(byteIndexArbitrary, fc.nat(255), (byteIndex, byte) =>
        expectRestoreOrRejection(VALID_BYTES.with(byteIndex, byte)),
      ),
      getPropertyParameters(200),
    ));

  it('after it is truncated', () =>
    fc.assert(
      fc.asyncProperty(byteIndexArbitrary, (byteCount) =>
        expectRestoreOrRejection(VALID_BYTES.slice(0, byteCount)),
      ),
      getPropertyParameters(50),
    ));
});
