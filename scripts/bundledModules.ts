import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Returns the modules in the exported bundle of `platform`, relative to the repository root. */
export function readBundledModulePaths(platform: Platform): string[] {
  const bundleDirectory = path.join('dist', '_expo', 'static', 'js', platform);
  if (!existsSync(bundleDirectory))
    throw new Error(`${bundleDirectory} does not exist; run "npm run build:native" first`);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .map((sourcePath) => sourcePath.replace(/^\//, ''));
}
