/** A string, which may be unterminated, an empty array, or one punctuation character. */
const TOKEN_PATTERN = /"(?:[^"\\]|\\.)*"?|\[\]|[{}[\],:]/g;

/** Indents compact JSON. `text` may end anywhere, so it cannot be parsed. */
export function indentJson(text: string): string {
  let depth = 0;
  function startLine(depthChange: number): string {
    depth += depthChange;
    return `\n${' '.repeat(depth)}`;
  }
  return text.replace(TOKEN_PATTERN, (token) => {
    if (token === '{' || token === '[') return token + startLine(1);
    if (token === '}' || token === ']') return startLine(-1) + token;
    if (token === ',') return token + startLine(0);
    return token === ':' ? ': ' : token;
  });
}
