import licenceJson from '@/assets/licences.json';

export interface LicenceEntry {
  /** The name of a font or a package. */
  name: string;
  /** An SPDX expression. */
  licenceId: string;
  paragraphIndexes: number[];
}

/** Written by `npm run generate:licences`. Entries share the paragraphs that they have in common. */
export interface LicenceData {
  entries: LicenceEntry[];
  paragraphs: string[];
}

export const LICENCE_DATA: LicenceData = licenceJson;
