import times from 'lodash/times';

import { createExposure } from '@/test/builders';

import { EMPTY_HISTORY, recordStep, recordUndo } from './history';

const createStep = (recordCount = 1) => ({
  exposures: { inserted: new Array(recordCount).fill(createExposure()) },
});

it('keeps the latest 100 steps', () => {
  const steps = times(101, () => createStep());

  expect(steps.reduce(recordStep, EMPTY_HISTORY).undoStack).toEqual(steps.slice(1));
});

it('drops the oldest steps beyond 200,000 records', () => {
  const steps = times(3, () => createStep(90_000));

  expect(steps.reduce(recordStep, EMPTY_HISTORY).undoStack).toHaveLength(2);
});

it('keeps the latest step whatever its size', () => {
  expect(recordStep(EMPTY_HISTORY, createStep(200_001)).undoStack).toHaveLength(1);
});

it('clears the redo stack on a new step', () => {
  const history = recordUndo(recordStep(EMPTY_HISTORY, createStep()));

  expect(recordStep(history, createStep()).redoStack).toEqual([]);
});
