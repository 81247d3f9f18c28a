import * as fc from 'fast-check';

import { fitText, wrapText } from './textFitting';

const STYLE = { typeface: 'mono', minFontSize: 5, maxFontSize: 10, maxLineCount: 2 };
const WIDTH_OF_FOUR_CHARACTERS = 13;

it.each([
  ['a', ['a'], false],
  ['abcd', ['abcd'], false],
  ['ab cdef', ['ab ', 'cdef'], false],
  ['abcdefghi', ['abcd', 'efg…'], true],
])('fits %s as %j', (text, lines, isTruncated) => {
  expect(fitText(text, WIDTH_OF_FOUR_CHARACTERS, STYLE)).toMatchObject({ lines, isTruncated });
});

it('does not wrap inside a joined emoji or before a combining mark', () => {
  expect(wrapText('👩‍🎨e\u0301', 'sans', 0.1)).toEqual(['👩‍🎨', 'e\u0301']);
});

it('loses no character when it wraps', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), fc.nat(8), (text, emWidth) => {
    expect(wrapText(text, 'sans', emWidth).join('')).toBe(text);
  });
  fc.assert(property, { seed: 24 });
});
