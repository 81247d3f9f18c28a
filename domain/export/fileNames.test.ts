import { describeFile } from './fileNames';

it.each([
  ['C#10/C#11', 'Fox - C 10 C 11.csv'],
  ['Shot [v2]', 'Fox - Shot v2.csv'],
  ['a|b\\c:50%?', 'Fox - a b c 50.csv'],
  ['インサート (2)', 'Fox - インサート (2).csv'],
  ['दृश्य', 'Fox - दृश्य.csv'],
  ['../..', 'Fox - Untitled.csv'],
  ['❤️🦊', 'Fox - Untitled.csv'],
])('names the file of scene %s %s', (sceneName, expectedName) => {
  expect(describeFile(['Fox', sceneName], 'csv').name).toBe(expectedName);
});

it('keeps the longest names within 255 bytes, without splitting a character', () => {
  const { name } = describeFile(['絵'.repeat(80), `a${'𠮷'.repeat(39)}`], 'xdts');

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  expect(name).toMatch(/^絵+ - a𠮷+\.xdts$/u);
});
