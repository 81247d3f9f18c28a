import clamp from 'lodash/clamp';

/** CJK characters and emoji, which are about 1 em wide. */
const WIDE_CHARACTER_PATTERN = /[\u{2e80}-\u{10ffff}]/u;

interface FontMetrics {
  /** The width of an ordinary character, in em. */
  characterWidth: number;
  minFontSize: number;
  maxFontSize: number;
}

/** Estimates the font size at which `text` fills `width`, without a layout pass per label. */
export function fitFontSize(
  text: string,
  width: number,
  { characterWidth, minFontSize, maxFontSize }: FontMetrics,
): number {
  let emWidth = 0;
  for (const character of text)
    emWidth += WIDE_CHARACTER_PATTERN.test(character) ? 1 : characterWidth;
  return clamp(Math.floor(width / emWidth), minFontSize, maxFontSize);
}

export const LABEL_METRICS: FontMetrics = { characterWidth: 0.62, minFontSize: 9, maxFontSize: 14 };
