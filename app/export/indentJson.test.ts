import { indentJson } from './indentJson';

it('indents a complete value as JSON.stringify does', () => {
  const value = { scenes: [{ name: 'a, "b": {c}\\', markers: [] }, { order: 1 }] };

  expect(indentJson(JSON.stringify(value))).toBe(JSON.stringify(value, null, 1));
});

it('leaves the punctuation of an unterminated string unchanged', () => {
  expect(indentJson('{"name":"a, b]]')).toBe('{\n "name": "a, b]]');
});
