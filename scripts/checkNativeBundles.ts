// Fails when an exported native bundle contains a module from a development-only directory.
import assert from 'node:assert/strict';

import { PLATFORMS, readBundledModulePaths } from './bundledModules';

const DEVELOPMENT_MODULE_PATTERN = /^(dev|test|e2e|bench|scripts|node_modules\/react-native-web)\//;

for (const platform of PLATFORMS) {
  const modulePaths = readBundledModulePaths(platform);
  assert.ok(
    modulePaths.includes('app/App.tsx'),
    `The ${platform} source map does not list app/App.tsx`,
  );
  assert.deepEqual(
    modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    [],
  );
  console.log(`${platform}: ${modulePaths.length} modules, none development-only`);
}
