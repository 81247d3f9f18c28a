import { truncateText } from './text';

/**
 * Returns `baseName` plus the first of `getSuffix(1)`, `getSuffix(2)`, … that gives a name outside
 * `usedNames`. `baseName` is cut so that the result fits in `maxLength`.
 */
export function createUniqueName(
  baseName: string,
  usedNames: ReadonlySet<string>,
  maxLength: number,
  getSuffix: (attemptNumber: number) => string,
): string {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    const suffix = getSuffix(attemptNumber);
    const name = truncateText(baseName, maxLength - suffix.length).trimEnd() + suffix;
    if (!usedNames.has(name)) return name;
  }
}

/** `Walk` → `Walk copy`, then `Walk copy 2` */
export function createCopyName(
  name: string,
  siblings: readonly { name: string }[],
  maxLength: number,
): string {
  const usedNames = new Set(siblings.map((sibling) => sibling.name));
  return createUniqueName(name, usedNames, maxLength, (attemptNumber) =>
    attemptNumber === 1 ? ' copy' : ` copy ${attemptNumber}`,
  );
}

/** `Effects`, then `Effects 2` */
export function createNumberedName(
  name: string,
  usedNames: ReadonlySet<string>,
  maxLength: number,
): string {
  return createUniqueName(name, usedNames, maxLength, (attemptNumber) =>
    attemptNumber === 1 ? '' : ` ${attemptNumber}`,
  );
}
