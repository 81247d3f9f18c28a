// Fails when an exported native bundle contains a module from a development-only directory.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|e2e|bench|node_modules\/react-native-web)\//;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join('dist', '_expo', 'static', 'js', platform);
  const sourcePaths = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );

  assert.ok(
    sourcePaths.some((sourcePath) => /^\/?app\/App\.tsx$/.test(sourcePath)),
    `The ${platform} source map does not list app/App.tsx`,
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => DEVELOPMENT_MODULE_PATTERN.test(sourcePath)),
    [],
  );
  console.log(`${platform}: ${sourcePaths.length} modules, none development-only`);
}
