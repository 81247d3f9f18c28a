import times from 'lodash/times';

import { createSheet } from '@/test/sheetBuilders';

import { computeOverview } from './overview';

it('draws one segment per drawing of a short scene, and none for gaps and blanks', () => {
  const { lanes } = computeOverview(createSheet({ columns: [{ timing: '1 1 . 2 × 3' }] }), 6);

  expect(lanes[0].segments).toEqual([
    { startFrame: 1, endFrame: 2 },
    { startFrame: 4, endFrame: 4 },
    { startFrame: 6, endFrame: 6 },
  ]);
});

it('merges 5,000 exposures into 100 segments', () => {
  const sheet = createSheet({
    columns: [{ exposures: times(5000, (index) => ({ startFrame: index + 1 })) }],
  });

  expect(computeOverview(sheet, 5000).lanes[0].segments).toHaveLength(100);
});

it('prefers an animated column to still ones when there are more than 5', () => {
  const sheet = createSheet({
    columns: [...times(6, () => ({ timing: '1 1' })), { timing: '1 2' }],
  });

  expect(computeOverview(sheet, 2).lanes.map(({ columnId }) => columnId)).toEqual(
    [0, 1, 2, 3, 6].map((index) => sheet.columns[index].id),
  );
});
