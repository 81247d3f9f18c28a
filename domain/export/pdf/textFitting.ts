// Pages are laid out without access to fonts, so each width is an upper estimate for the bold
// system fonts of iOS and Android.
import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';

export type Typeface = 'sans' | 'mono';

export interface TextStyle {
  typeface: Typeface;
  minFontSize: number;
  maxFontSize: number;
  /** Text wraps only when it does not fit one line at `minFontSize`. */
  maxLineCount: number;
}

export interface FittedText {
  lines: string[];
  fontSize: number;
  isTruncated: boolean;
}

const EMOJI_WIDTH: [RegExp, number] = [/[\u{2600}-\u{2bff}\u{1f000}-\u{1faff}]/u, 1.35];

/** Widths in em. The first pattern that matches a character applies. */
const CHARACTER_WIDTHS: Record<Typeface, [RegExp, number][]> = {
  mono: [[/[ -ÿ…]/, 0.61], EMOJI_WIDTH],
  sans: [
    [/[ ijlI.,'|]/, 0.3],
    [/[frt!:;()[\]/-]/, 0.4],
    [/[mwMW%@æœωжфшщыюљњ]/, 1],
    [/[A-Z&]/, 0.78],
    [/[!-~–]/, 0.62],
    [/\p{Ll}/u, 0.8],
    EMOJI_WIDTH,
  ],
};
const DEFAULT_CHARACTER_WIDTH = 1.05;

const ELLIPSIS = '…';
/** A character with its combining marks and joined emoji, which a line break must not separate. */
const GRAPHEME_PATTERN = /.(?:\p{M}|\u200d.)*/gsu;

function createWidthLookup(typeface: Typeface): (character: string) => number {
  return memoize(
    (character: string) =>
      CHARACTER_WIDTHS[typeface].find(([pattern]) => pattern.test(character))?.[1] ??
      DEFAULT_CHARACTER_WIDTH,
  );
}

const WIDTH_LOOKUPS = { sans: createWidthLookup('sans'), mono: createWidthLookup('mono') };

/** Estimates the width of `text` in em. */
export function measureText(text: string, typeface: Typeface): number {
  let emWidth = 0;
  for (const character of text) emWidth += WIDTH_LOOKUPS[typeface](character);
  return emWidth;
}

/** Returns the longest prefix of `text` that fits `emWidth`, and at least its first grapheme. */
function takeFittingPrefix(text: string, typeface: Typeface, emWidth: number): string {
  let prefix = '';
  let prefixWidth = 0;
  for (const [grapheme] of text.matchAll(GRAPHEME_PATTERN)) {
    prefixWidth += measureText(grapheme, typeface);
    if (prefixWidth > emWidth && prefix !== '') break;
    prefix += grapheme;
  }
  return prefix;
}

/** Cuts `text` so that it fits `emWidth` with an ellipsis after it. */
export function addEllipsis(text: string, typeface: Typeface, emWidth: number): string {
  const prefixWidth = emWidth - measureText(ELLIPSIS, typeface);
  return takeFittingPrefix(text, typeface, prefixWidth).trimEnd() + ELLIPSIS;
}

/** Breaks one paragraph into lines of at most `emWidth`, after a space where the line has one. */
export function wrapText(paragraph: string, typeface: Typeface, emWidth: number): string[] {
  const prefix = takeFittingPrefix(paragraph, typeface, emWidth);
  if (prefix === paragraph) return [paragraph];
  const breakIndex = prefix.lastIndexOf(' ') + 1 || prefix.length;
  return [
    paragraph.slice(0, breakIndex),
    ...wrapText(paragraph.slice(breakIndex), typeface, emWidth),
  ];
}

/** Fits `text` to `width` points by shrinking it, then wrapping it, then truncating it. */
export function fitText(text: string, width: number, style: TextStyle): FittedText {
  const { typeface, minFontSize, maxFontSize, maxLineCount } = style;
  const fittingFontSize = width / measureText(text, typeface);
  const fontSize = clamp(fittingFontSize, minFontSize, maxFontSize);
  const emWidth = width / fontSize;
  const lines = fittingFontSize >= minFontSize ? [text] : wrapText(text, typeface, emWidth);
  if (lines.length <= maxLineCount) return { lines, fontSize, isTruncated: false };
  const lastLine = addEllipsis(lines.slice(maxLineCount - 1).join(''), typeface, emWidth);
  return { lines: [...lines.slice(0, maxLineCount - 1), lastLine], fontSize, isTruncated: true };
}
