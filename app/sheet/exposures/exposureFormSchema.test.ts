import { getFrameRange } from '@/domain/frameRange';

import { createExposureFormSchema } from './exposureFormSchema';
import { getInitialExposureValues } from './exposureFormValues';

const validateValues = (values) =>
  createExposureFormSchema(24, 96).validateSync({
    ...getInitialExposureValues([], 1, 2),
    ...values,
  });

it('adds a typed start and length as numbers', () => {
  expect(getFrameRange(validateValues({ startFrame: '10', length: '5' }))).toEqual({
    startFrame: 10,
    endFrame: 14,
  });
});

it.each([
  [' 12 ', 12],
  ['１２', 12],
  ['3+12', 84],
  ['３＋１２', 84],
])('reads the length "%s" as %i frames', (length, expectedLength) => {
  expect(validateValues({ length }).length).toBe(expectedLength);
});

it.each(['12a', '1 2', '0x10', '1e2', '1.5', '2²'])('rejects the length "%s"', (length) => {
  expect(() => validateValues({ length })).toThrow('Enter whole frames');
});

it.each(['001', '1E3', '__proto__'])('keeps the label %s as typed', (label) => {
  expect(validateValues({ label: ` ${label} ` }).label).toBe(label);
});

it.each(['a\u0000b', 'a\nb', '\ud83e'])('rejects the label %j', (label) => {
  expect(() => validateValues({ label })).toThrow('hidden characters');
});

it('ignores the fields of the other mode', () => {
  expect(validateValues({ mode: 'run', label: '' }).drawingCount).toBe(4);
});

it("repeats until the scene's end by default", () => {
  expect(validateValues({ mode: 'run', repeatMode: 'loop' }).endFrame).toBe(96);
});

it('rejects a prefix that makes the last label too long', () => {
  expect(() =>
    validateValues({ mode: 'run', labelPrefix: 'A'.repeat(19), drawingCount: '10' }),
  ).toThrow('at most 20 characters');
});
