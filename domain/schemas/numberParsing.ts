// Each parser accepts surrounding spaces and full-width characters, and returns NaN for any other
// notation. Number() and yup's own cast would accept `0x10`, `1e2` and `1 2`.

function normalizeDigits(text: string): string {
  // Only the full-width block is normalised: NFKC on the whole text would turn `2²` into `22`.
  return text.replace(/[！-～]/g, (character) => character.normalize('NFKC')).trim();
}

export function parseInteger(text: string): number {
  const normalizedText = normalizeDigits(text);
  return /^-?\d+$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Accepts a point or a comma as the decimal separator. */
export function parseDecimal(text: string): number {
  const normalizedText = normalizeDigits(text).replace(',', '.');
  return /^-?\d+\.?\d*$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Accepts a number of frames, or seconds+frames: `3+12` is 84 at 24 fps. */
export function parseFrameCount(text: string, fps: number): number {
  const match = /^(\d+) *\+ *(\d+)$/.exec(normalizeDigits(text));
  return match ? Number(match[1]) * fps + Number(match[2]) : parseInteger(text);
}
