import { NewerSchemaError } from './databaseErrors';
import type { SqlDriver } from './sqlDriver';
import { runInTransaction } from './transaction';

/** The script at index n upgrades `user_version` n to n + 1. Never edit a released script. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    fps INTEGER NOT NULL,
    longHoldThreshold INTEGER NOT NULL,
    skipStaticColumns TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE scenes (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    lengthFrames INTEGER NOT NULL CHECK (lengthFrames >= 1),
    "order" INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX scenesByProject ON scenes (projectId);

  CREATE TABLE columns (
    id TEXT PRIMARY KEY,
    sceneId TEXT NOT NULL REFERENCES scenes (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    name TEXT NOT NULL,
    colour TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    keyLabels TEXT NOT NULL,
    breakdownLabels TEXT NOT NULL
  ) STRICT;
  CREATE INDEX columnsByScene ON columns (sceneId);

  CREATE TABLE beatGroups (
    id TEXT PRIMARY KEY,
    sceneId TEXT NOT NULL REFERENCES scenes (id) ON DELETE CASCADE,
    bpm REAL NOT NULL,
    startFrame INTEGER NOT NULL,
    endFrame INTEGER NOT NULL,
    labelPattern TEXT NOT NULL,
    beatsPerBar INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX beatGroupsByScene ON beatGroups (sceneId);

  CREATE TABLE exposures (
    id TEXT PRIMARY KEY,
    columnId TEXT NOT NULL REFERENCES columns (id) ON DELETE CASCADE,
    startFrame INTEGER NOT NULL CHECK (startFrame >= 1),
    length INTEGER NOT NULL CHECK (length >= 1),
    label TEXT NOT NULL,
    source TEXT NOT NULL,
    runId TEXT
  ) STRICT;
  CREATE INDEX exposuresByColumn ON exposures (columnId);

  CREATE TABLE markers (
    id TEXT PRIMARY KEY,
    sceneId TEXT NOT NULL REFERENCES scenes (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    frame INTEGER NOT NULL CHECK (frame >= 1),
    length INTEGER NOT NULL CHECK (length >= 1),
    text TEXT NOT NULL,
    beatGroupId TEXT REFERENCES beatGroups (id) DEFERRABLE INITIALLY DEFERRED
  ) STRICT;
  CREATE INDEX markersByScene ON markers (sceneId);
  CREATE INDEX markersByBeatGroup ON markers (beatGroupId);
  `,
];

/** Applies the pending `migrations` in one transaction. A newer database is left untouched. */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await driver.executeStatement<{ user_version: number }>(
    'SELECT user_version FROM pragma_user_version',
    [],
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length)
    throw new NewerSchemaError(storedVersion, migrations.length);
  if (storedVersion === migrations.length) return;

  await runInTransaction(driver, async () => {
    for (const script of migrations.slice(storedVersion)) await driver.executeScript(script);
    await driver.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
