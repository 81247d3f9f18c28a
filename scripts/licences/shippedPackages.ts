import { execSync } from 'node:child_process';
import path from 'node:path';

import uniq from 'lodash/uniq';

import { type Platform, PLATFORMS, readBundledModulePaths } from '@/scripts/bundledModules';

/** Matches up to the innermost package of a module path. */
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;

function runAutolinking<Output>(command: string): Output {
  const json = execSync(`npx --no expo-modules-autolinking ${command} --json`, {
    encoding: 'utf8',
  });
  return JSON.parse(json) as Output;
}

function findBundledPackages(platform: Platform): string[] {
  return readBundledModulePaths(platform).flatMap(
    (modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? [],
  );
}

function findLinkedExpoModules(): string[] {
  const modulesByName = runAutolinking<Record<string, { path: string }>>('search');
  return Object.values(modulesByName).map((expoModule) => expoModule.path);
}

function findLinkedReactNativeModules(platform: Platform): string[] {
  const { dependencies } = runAutolinking<{ dependencies: Record<string, { root: string }> }>(
    `react-native-config --platform ${platform}`,
  );
  return Object.values(dependencies).map((dependency) => dependency.root);
}

/** Returns the directory of each package that adds JavaScript, fonts or native code to the app. */
export function findShippedPackages(): string[] {
  const directories = [
    ...PLATFORMS.flatMap(findBundledPackages),
    ...findLinkedExpoModules(),
    ...PLATFORMS.flatMap(findLinkedReactNativeModules),
  ];
  return uniq(directories.map((directory) => path.resolve(directory))).sort();
}
