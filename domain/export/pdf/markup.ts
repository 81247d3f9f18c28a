// Each page is one SVG drawing that scales to the paper's width, because iOS and Android print a CSS
// pixel at different sizes. Lines are strokes, which print even where backgrounds are dropped.
import escape from 'lodash/escape';

import type { PageGeometry } from './pageGeometry';
import type { FittedText } from './textFitting';

const STYLE_SHEET = `
@page { margin: 0 }
body { margin: 0; background: #fff }
svg { display: block; width: 100%; font-family: Helvetica, Roboto, Arial, sans-serif }
svg + svg { break-before: page; page-break-before: always }
text { white-space: pre; text-rendering: geometricPrecision }
path, rect { fill: none; stroke: #000 }
.mono { font-family: Menlo, 'Droid Sans Mono', 'DejaVu Sans Mono', monospace }
.bold { font-weight: bold }
.muted { fill: #555 }
.centre { text-anchor: middle }
.right { text-anchor: end }
.light { stroke: #c4c4c4; stroke-width: 0.5 }
.divider { stroke: #999; stroke-width: 0.5 }
.medium { stroke-width: 0.6 }
.heavy { stroke-width: 1.4; stroke-linecap: square }
.hold { stroke-width: 1.1 }
.blank, .key, .breakdown { stroke-width: 0.8 }
`;

const LINE_HEIGHT_EM = 1.25;
/** The distance from the vertical centre of a line of text to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

export interface TextPosition {
  x: number;
  centreY: number;
  className: string;
}

export function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

/** Renders one line whose `content` is already markup. */
export function renderTextElement(
  content: string,
  fontSize: number,
  { x, centreY, className }: TextPosition,
): string {
  const y = roundLength(centreY + fontSize * BASELINE_OFFSET_EM);
  return `<text class="${className}" x="${roundLength(x)}" y="${y}" font-size="${roundLength(fontSize)}">${content}</text>`;
}

export function renderText(text: string, fontSize: number, position: TextPosition): string {
  return renderTextElement(escape(text), fontSize, position);
}

export function renderFittedText({ lines, fontSize }: FittedText, position: TextPosition): string {
  return lines
    .map((line, lineIndex) => {
      const offset = (lineIndex - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT_EM;
      return renderText(line, fontSize, { ...position, centreY: position.centreY + offset });
    })
    .join('');
}

export function traceHorizontalLine(y: number, left: number, right: number): string {
  return `M${roundLength(left)} ${roundLength(y)}H${roundLength(right)}`;
}

export function traceVerticalLine(x: number, top: number, bottom: number): string {
  return `M${roundLength(x)} ${roundLength(top)}V${roundLength(bottom)}`;
}

export function renderPath(className: string, segments: readonly string[]): string {
  return segments.length > 0 ? `<path class="${className}" d="${segments.join('')}"/>` : '';
}

export function renderPage({ width, height }: PageGeometry, content: string): string {
  return `<svg viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

export function renderHtmlDocument(title: string, pages: readonly string[]): string {
  return (
    '<!DOCTYPE html><html><head><meta charset="utf-8">' +
    '<meta name="viewport" content="width=device-width, initial-scale=1">' +
    `<title>${escape(title)}</title><style>${STYLE_SHEET}</style></head>` +
    `<body>${pages.join('')}</body></html>`
  );
}
