import * as fc from 'fast-check';
import range from 'lodash/range';

import { FRAME_HORIZON, PROPERTY_OPTIONS, sheetArbitrary } from '@/test/sheetArbitrary';
import { createSheet } from '@/test/sheetBuilders';

import { computeDiagnostics, countDiagnostics } from './diagnostics';
import { getColumnExposures } from './sheet';

const OPTIONS = { longHoldThreshold: 24, skipStaticColumns: false };

function diagnoseColumn(exposures, options = OPTIONS) {
  return computeDiagnostics(createSheet({ lengthFrames: 48, columns: [{ exposures }] }), options);
}

/** Returns the maximal `[startFrame, endFrame]` ranges whose frames satisfy `isIncluded`. */
function findFrameRuns(isIncluded) {
  const runs = [];
  for (const frame of range(1, FRAME_HORIZON).filter(isIncluded)) {
    if (runs.at(-1)?.[1] === frame - 1) runs.at(-1)[1] = frame;
    else runs.push([frame, frame]);
  }
  return runs;
}

/** The reference model: the rules applied one frame at a time. */
function diagnoseFrameByFrame(sheet) {
  const formatRuns = (type, columnId, isIncluded) =>
    findFrameRuns(isIncluded).map((run) => [type, columnId, ...run].join());
  const formatOutOfRange = (columnId, frames) =>
    formatRuns(
      'outOfRange',
      columnId,
      (frame) => frames.includes(frame) && frame > sheet.scene.lengthFrames,
    );

  const columnResults = sheet.columns.flatMap(({ id }) => {
    const frameLists = getColumnExposures(sheet, id).map(({ startFrame, length }) =>
      range(startFrame, startFrame + length),
    );
    const coveredFrames = frameLists.flat();
    const countCovers = (frame) => coveredFrames.filter((covered) => covered === frame).length;
    const isInterior = (frame) =>
      frame > Math.min(...coveredFrames) && frame < Math.max(...coveredFrames);
    return [
      ...formatRuns('gap', id, (frame) => isInterior(frame) && countCovers(frame) === 0),
      ...formatRuns('overlap', id, (frame) => countCovers(frame) > 1),
      ...frameLists.flatMap((frames) => formatOutOfRange(id, frames)),
      ...frameLists
        .filter((frames) => frames.length > OPTIONS.longHoldThreshold)
        .flatMap((frames) => formatRuns('longHold', id, (frame) => frames.includes(frame))),
    ];
  });
  return [
    ...columnResults,
    ...sheet.markers.flatMap(({ frame, length }) =>
      formatOutOfRange(null, range(frame, frame + length)),
    ),
  ];
}

it('reports a gap for frames 5–8 between holds on 1–4 and 9–12', () => {
  expect(
    diagnoseColumn([
      { startFrame: 1, length: 4 },
      { startFrame: 9, length: 4 },
    ]),
  ).toMatchObject([{ type: 'gap', startFrame: 5, endFrame: 8 }]);
});

it('reports frames 49–50 of a hold on 40–50 as out of range in 48 frames', () => {
  expect(diagnoseColumn([{ startFrame: 40, length: 11 }])).toMatchObject([
    { type: 'outOfRange', startFrame: 49, endFrame: 50 },
  ]);
});

it('does not report a blank as a gap', () => {
  expect(computeDiagnostics(createSheet({ columns: [{ timing: '1 × × 2' }] }), OPTIONS)).toEqual(
    [],
  );
});

it('skips the long hold of a column with one exposure when asked to', () => {
  expect(diagnoseColumn([{ length: 48 }], { ...OPTIONS, skipStaticColumns: true })).toEqual([]);
});

it('keeps the long hold of an animated column when skipping still columns', () => {
  expect(
    diagnoseColumn([{ length: 30 }, { startFrame: 31 }], { ...OPTIONS, skipStaticColumns: true }),
  ).toMatchObject([{ type: 'longHold' }]);
});

it('agrees with a per-frame reference model', () => {
  fc.assert(
    fc.property(sheetArbitrary, (sheet) => {
      const results = computeDiagnostics(sheet, OPTIONS).map(
        ({ type, columnId, startFrame, endFrame }) => [type, columnId, startFrame, endFrame].join(),
      );
      expect(results.sort()).toEqual(diagnoseFrameByFrame(sheet).sort());
    }),
    PROPERTY_OPTIONS,
  );
});

it('counts as many diagnostics as it lists', () => {
  fc.assert(
    fc.property(sheetArbitrary, (sheet) => {
      expect(computeDiagnostics(sheet, OPTIONS)).toHaveLength(countDiagnostics(sheet, OPTIONS));
    }),
    PROPERTY_OPTIONS,
  );
});
