// Writes the data of the Licences screen. With --check, fails if the committed file is outdated.
import { readFileSync, writeFileSync } from 'node:fs';

import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqWith from 'lodash/uniqWith';

import type { LicenceData } from '@/app/settings/licences';

import { type Notice, readFontNotices, readPackageNotice } from './notices';
import { findShippedPackages } from './shippedPackages';

const OUTPUT_PATH = 'assets/licences.json';
const HORIZONTAL_RULE_PATTERN = /^\s*[-=]{3,}\s*$/gm;

/** Removes the hard line breaks within paragraphs, so that they wrap to the screen's width. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(HORIZONTAL_RULE_PATTERN, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function createLicenceData(notices: readonly Notice[]): LicenceData {
  const paragraphs = uniq(notices.flatMap(({ text }) => splitParagraphs(text)));
  const entries = notices.map(({ name, licenceId, text }) => ({
    name,
    licenceId,
    paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  // Two versions of a package usually have the same notice.
  return { entries: uniqWith(entries, isEqual), paragraphs };
}

const packageNotices = sortBy(findShippedPackages().map(readPackageNotice), 'name');
const licenceData = createLicenceData([...readFontNotices(), ...packageNotices]);
const json = `${JSON.stringify(licenceData, null, 2)}\n`;

if (!process.argv.includes('--check')) writeFileSync(OUTPUT_PATH, json);
else if (readFileSync(OUTPUT_PATH, 'utf8') !== json)
  throw new Error(`${OUTPUT_PATH} is outdated; run "npm run generate:licences"`);
console.log(`${OUTPUT_PATH} is current: ${licenceData.entries.length} entries`);
