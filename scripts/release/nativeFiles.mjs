import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUT_PATHS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/**
 * Generates the native project of `platform`, and returns its directory. Prebuild may rewrite
 * package.json, so it runs on a temporary copy that is deleted when the process exits.
 */
export function generateNativeProject(platform) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'holdline-prebuild-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true }));
  for (const inputPath of PREBUILD_INPUT_PATHS)
    cpSync(inputPath, path.join(outputDirectory, inputPath), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  execSync(`npx expo prebuild --no-install --platform ${platform}`, {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
  return path.join(outputDirectory, platform);
}

/** Returns the paths in node_modules that end with `suffix`. Throws if there are none. */
export function findLibraryFiles(suffix) {
  const filePaths = readdirSync('node_modules', { recursive: true })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join('node_modules', relativePath));
  if (filePaths.length === 0) throw new Error(`No path in node_modules ends with ${suffix}`);
  return filePaths;
}
