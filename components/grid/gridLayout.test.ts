import { computeGridLayout, findGridTarget, getBlockRange } from './gridLayout';

const createLayout = (dimensions) =>
  computeGridLayout({
    width: 390,
    rowHeight: 32,
    rowCount: 96,
    columnCount: 16,
    isGutterWide: false,
    ...dimensions,
  });

it.each([
  [1, 96],
  [3, 64],
  [16, 48],
])('makes each of %i columns %i wide on a phone', (columnCount, expectedWidth) => {
  expect(createLayout({ columnCount }).columnWidth).toBe(expectedWidth);
});

it('widens the ruler for five-digit frames', () => {
  expect(createLayout({ rowCount: 10_000 }).rulerWidth).toBeGreaterThan(
    createLayout({ rowCount: 9999 }).rulerWidth,
  );
});

it('keeps one column visible beside a wide gutter', () => {
  expect(createLayout({ isGutterWide: true }).columnViewportWidth).toBe(48);
});

it('resolves a point through both scroll offsets', () => {
  expect(findGridTarget(createLayout({}), { x: 110, y: 40 }, { x: 480, y: 320 })).toEqual({
    area: 'cell',
    frame: 12,
    columnIndex: 10,
  });
});

it('resolves nothing below the last row', () => {
  expect(
    findGridTarget(createLayout({ rowCount: 2 }), { x: 110, y: 64 }, { x: 0, y: 0 }),
  ).toBeNull();
});

it('ends the last block on the last row', () => {
  expect([0, 1].map((blockIndex) => getBlockRange(blockIndex, 14))).toEqual([
    { startFrame: 1, endFrame: 12 },
    { startFrame: 13, endFrame: 14 },
  ]);
});
