import { ignoreProgress } from '@/test/builders';

import { assignCellValues } from './cellValues';

it.each([
  ['retains loadable labels', '1 002 3a', '1 002 3a'],
  ['drops a shared prefix', 'A1 A2 A10', '1 2 10'],
  ['does not drop shared digits', 'A11 A12', '11 12'],
  ['numbers other labels upward from the highest', '5 6 X 7', '5 6 8 7'],
  ['numbers labels with different prefixes', 'A1 B1', '1 2'],
  ['numbers a label without digits', 'BG', '1'],
  ['separates labels that would load as one drawing', '2 002', '2 3'],
  ['uses the lowest free number after the largest loadable one', '999999999 1 X', '999999999 1 2'],
])('%s', async (_title, labelText, expectedValues) => {
  const labels = labelText.split(' ');

  const valuesByLabel = await assignCellValues(labels, ignoreProgress);

  expect(labels.map((label) => valuesByLabel.get(label)).join(' ')).toBe(expectedValues);
});
