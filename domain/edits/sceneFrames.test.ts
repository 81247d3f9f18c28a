import { applyChangeSet } from '@/domain/sheet';
import { createId } from '@/test/builders';
import { createSheet, formatTiming } from '@/test/sheetBuilders';

import { insertFrames, removeFrames } from './sceneFrames';

/** Applies `editFrames` to 2 frames at frame 2 of a 10-frame scene. */
function applyFrameEdit(editFrames, options) {
  const sheet = createSheet({ lengthFrames: 10, ...options });
  return applyChangeSet(sheet, editFrames(sheet, 2, 2));
}

describe('insertFrames', () => {
  it.each([
    ['1 1 2 2', '1 1 1 1 2 2'],
    ['1 . 2', '1 . . . 2'],
  ])('turns %s into %s', (timing, expectedTiming) => {
    expect(formatTiming(applyFrameEdit(insertFrames, { columns: [{ timing }] }))).toBe(
      expectedTiming,
    );
  });

  it('lengthens the scene', () => {
    expect(applyFrameEdit(insertFrames, {}).scene.lengthFrames).toBe(12);
  });

  it.each([
    ['moves a later marker', { frame: 3 }, { frame: 5, length: 1 }],
    [
      'keeps a marker that ends on the held frame',
      { frame: 1, length: 2 },
      { frame: 1, length: 2 },
    ],
    ['grows a marker that continues past it', { frame: 2, length: 2 }, { frame: 2, length: 4 }],
    ['keeps the length of dialogue', { kind: 'dialogue', length: 5 }, { length: 5 }],
    ['keeps the length of a sound', { kind: 'sound', length: 5 }, { length: 5 }],
    ['does not move a generated beat', { frame: 7, beatGroupId: createId() }, { frame: 7 }],
  ])('%s', (_title, marker, expectedMarker) => {
    expect(applyFrameEdit(insertFrames, { markers: [marker] }).markers).toMatchObject([
      expectedMarker,
    ]);
  });
});

describe('removeFrames', () => {
  it.each([
    ['1 1 2 2 3 3', '1 2 3 3'],
    ['1 2 2 3', '1 3'],
  ])('turns %s into %s', (timing, expectedTiming) => {
    expect(formatTiming(applyFrameEdit(removeFrames, { columns: [{ timing }] }))).toBe(
      expectedTiming,
    );
  });

  it('shortens the scene', () => {
    expect(applyFrameEdit(removeFrames, {}).scene.lengthFrames).toBe(8);
  });

  it.each([
    ['moves a later marker', { frame: 6 }, { frame: 4 }],
    ['keeps a marker from the removed frames at the cut', { frame: 3 }, { frame: 2, length: 1 }],
    ['shortens a marker that spans the cut', { length: 5 }, { length: 3 }],
    ['keeps the length of dialogue', { kind: 'dialogue', length: 5 }, { length: 5 }],
    ['does not move a generated beat', { frame: 7, beatGroupId: createId() }, { frame: 7 }],
  ])('%s', (_title, marker, expectedMarker) => {
    expect(applyFrameEdit(removeFrames, { markers: [marker] }).markers).toMatchObject([
      expectedMarker,
    ]);
  });

  it('refuses to remove every frame', () => {
    expect(() => removeFrames(createSheet({ lengthFrames: 10 }), 1, 10)).toThrow(
      'lengthFrames must be at least 1',
    );
  });
});
