import * as fc from 'fast-check';
import range from 'lodash/range';

import { getPropertyParameters } from '@/test/propertyParameters';

import { assignBlocksToViews } from './blockPool';

const BLOCK_HEIGHT = 12 * 32;

const assignBlocks = (options) =>
  assignBlocksToViews({
    rowCount: 86_400,
    rowHeight: 32,
    viewportHeight: 692,
    scrollY: 0,
    direction: 'down',
    ...options,
  });

it('assigns only the visible blocks before the first scroll', () => {
  expect(assignBlocks({ direction: null })).toEqual([0, 1]);
});

it('changes one view when the list scrolls by one block', () => {
  expect([10.5, 11.5].map((offset) => assignBlocks({ scrollY: offset * BLOCK_HEIGHT }))).toEqual([
    [12, 13, 10, 11],
    [12, 13, 14, 11],
  ]);
});

it('assigns a block above the viewport when scrolling up', () => {
  expect(assignBlocks({ scrollY: 10.5 * BLOCK_HEIGHT, direction: 'up' })).toContain(9);
});

it('assigns the last blocks when the offset is past the end of a shortened scene', () => {
  expect(assignBlocks({ rowCount: 14, scrollY: 50_000 })).toEqual([0, 1]);
});

it('assigns every visible block at any offset and size', () => {
  const optionsArbitrary = fc.record({
    rowHeight: fc.constantFrom(24, 32, 40),
    viewportHeight: fc.integer({ min: 1, max: 1400 }),
    scrollY: fc.nat(100_000),
    direction: fc.constantFrom('up', 'down'),
  });
  fc.assert(
    fc.property(optionsArbitrary, (options) => {
      const blockHeight = 12 * options.rowHeight;
      const visibleIndexes = range(
        Math.floor(options.scrollY / blockHeight),
        Math.ceil((options.scrollY + options.viewportHeight) / blockHeight),
      );
      expect(assignBlocks(options)).toEqual(expect.arrayContaining(visibleIndexes));
    }),
    getPropertyParameters(200),
  );
});
