import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface Notice {
  name: string;
  licenceId: string;
  text: string;
}

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

const LICENCE_FILE_PATTERN = /^(licen[cs]e(-\w+)?|copying|notice)(\.md|\.txt)?$/i;
const INTER_LICENCE_PATH = 'node_modules/@expo-google-fonts/inter/LICENSE_FONT';
const SPACE_MONO_LICENCE_PATH = 'node_modules/@expo-google-fonts/space-mono/LICENSE_FONT';

/** Installed copies of the standard terms, for works that name a licence without including it. */
const STANDARD_TERMS: Record<string, { filePath: string; prefix: string }> = {
  'Apache-2.0': { filePath: 'node_modules/typescript/LICENSE.txt', prefix: 'Apache License' },
  MIT: { filePath: 'node_modules/react/LICENSE', prefix: 'Permission is hereby granted' },
  'OFL-1.1': { filePath: INTER_LICENCE_PATH, prefix: 'This Font Software is licensed' },
};

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

function createStandardText(licenceId: string, copyrightHolder: string): string {
  const source = STANDARD_TERMS[licenceId];
  if (!source) throw new Error(`STANDARD_TERMS has no entry for licenceId ${licenceId}`);
  const text = readText(source.filePath);
  const startIndex = text.indexOf(source.prefix);
  if (startIndex < 0) throw new Error(`${source.filePath} does not contain "${source.prefix}"`);
  return `Copyright (c) ${copyrightHolder}\n\n${text.slice(startIndex)}`;
}

/** Returns the licence files of `directory`, then those of the code vendored below it. */
function findLicenceFiles(directory: string): string[] {
  const entries = readdirSync(directory, { withFileTypes: true });
  return [
    ...entries
      .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
      .map((entry) => path.join(directory, entry.name)),
    ...entries
      .filter((entry) => entry.isDirectory() && entry.name !== 'node_modules')
      .flatMap((entry) => findLicenceFiles(path.join(directory, entry.name))),
  ];
}

export function readPackageNotice(directory: string): Notice {
  const manifestPath = path.join(directory, 'package.json');
  const {
    name,
    license: licenceId,
    author,
  } = JSON.parse(readText(manifestPath)) as PackageManifest;
  if (!licenceId) throw new Error(`${manifestPath} has no license field`);

  // The packages of React Native's repository share its licence file.
  const filePaths = findLicenceFiles(
    name.startsWith('@react-native/') ? 'node_modules/react-native' : directory,
  );
  if (filePaths.length > 0) return { name, licenceId, text: filePaths.map(readText).join('\n\n') };

  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  if (!authorName) throw new Error(`${directory} has neither a licence file nor an author`);
  return { name, licenceId, text: createStandardText(licenceId, authorName) };
}

export function readFontNotices(): Notice[] {
  const licenceId = 'OFL-1.1';
  return [
    { name: 'Font Awesome 6 Free', licenceId, text: createStandardText(licenceId, 'Font Awesome') },
    { name: 'Inter', licenceId, text: readText(INTER_LICENCE_PATH) },
    { name: 'Space Mono', licenceId, text: readText(SPACE_MONO_LICENCE_PATH) },
  ];
}
