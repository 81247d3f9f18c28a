import { compareLabels, incrementLabel } from './labels';

it.each([
  ['9', 1, '10'],
  ['A009', 1, 'A010'],
  ['10', -1, '9'],
  ['1', -1, '1'],
  ['3', 2, '5'],
  ['0', 0, '0'],
  ['BG', 1, 'BG'],
  ['3a', 1, '3a'],
  ['9007199254740993', 1, '9007199254740994'],
  ['9'.repeat(20), 1, '9'.repeat(20)],
])('counts %s by %i to %s', (label, step, expectedLabel) => {
  expect(incrementLabel(label, step)).toBe(expectedLabel);
});

it('sorts labels by prefix, then by number', () => {
  expect(['D10', 'M', 'D2', '3'].sort(compareLabels)).toEqual(['3', 'D2', 'D10', 'M']);
});
