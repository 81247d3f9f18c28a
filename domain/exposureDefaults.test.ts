import { createSheet } from '@/test/sheetBuilders';

import { suggestHoldLength, suggestLabel } from './exposureDefaults';
import { listExposures } from './sheet';

const createExposures = (timing) => listExposures(createSheet({ columns: [{ timing }] }));

it('suggests 1 before the first drawing', () => {
  expect(suggestLabel(createExposures('. . 7'), 1)).toBe('1');
});

it('counts on from the previous drawing, past a blank', () => {
  expect(suggestLabel(createExposures('A4 × . 9'), 3)).toBe('A5');
});

it('suggests the length of the previous exposure', () => {
  expect(suggestHoldLength(createExposures('1 1 1'), 4)).toBe(3);
});

it('shortens the suggested length to end before the next exposure', () => {
  expect(suggestHoldLength(createExposures('1 1 1 . 2'), 4)).toBe(1);
});
