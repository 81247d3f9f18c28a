import { applyChangeSet, listExposures } from '@/domain/sheet';
import { createId } from '@/test/builders';
import { createSheet, formatTiming } from '@/test/sheetBuilders';

import { saveRun } from './runs';

function applyRun(fields) {
  const sheet = createSheet({ columns: [{}] });
  const run = {
    columnId: sheet.columns[0].id,
    startFrame: 1,
    drawingCount: 4,
    firstNumber: 1,
    step: 2,
    labelPrefix: '',
    ...fields,
  };
  return applyChangeSet(sheet, saveRun(sheet, run, createId));
}

it.each([
  ['1 1 2 2 3 3 4 4', {}],
  ['. A9 A10', { startFrame: 2, drawingCount: 2, firstNumber: 9, step: 1, labelPrefix: 'A' }],
  ['1 1 2 2 1 1 2', { drawingCount: 2, repeat: { mode: 'loop', endFrame: 7 } }],
  ['1 1 2 2 3 3 2 2 1 1 2 2', { drawingCount: 3, repeat: { mode: 'pingPong', endFrame: 12 } }],
])('writes %s for %j', (expectedTiming, fields) => {
  expect(formatTiming(applyRun(fields))).toBe(expectedTiming);
});

it('gives the exposures of a run one runId', () => {
  const runIds = new Set(listExposures(applyRun({})).map(({ runId }) => runId));

  expect([...runIds]).toEqual([expect.any(String)]);
});
