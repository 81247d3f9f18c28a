import range from 'lodash/range';

import { createFakeClock } from '@/test/fakes/fakeClock';

import { createScrollTracker } from './scrollTracker';

jest.useFakeTimers();

/** Returns a tracker that has received one of `offsets` per animation frame. */
function trackOffsets(offsets, { hasScreenReader = false } = {}) {
  const clock = createFakeClock();
  const tracker = createScrollTracker({
    clock,
    screenReader: { isEnabled: () => hasScreenReader },
  });
  for (const offset of offsets) {
    clock.advanceTime(16);
    jest.advanceTimersByTime(16);
    tracker.recordOffset(offset);
  }
  return tracker;
}

it('has no direction before the first scroll', () => {
  expect(trackOffsets([0]).direction$.peek()).toBeNull();
});

it('follows a change of direction', () => {
  expect(trackOffsets([100, 90]).direction$.peek()).toBe('up');
});

it('keeps its direction when a phone rounds an offset to pixels', () => {
  expect(trackOffsets([100, 99.7]).direction$.peek()).toBe('down');
});

it('is fast at two rows per animation frame', () => {
  expect(trackOffsets([64, 128, 192]).isFast$.peek()).toBe(true);
});

it('is not fast at half a row per animation frame', () => {
  expect(trackOffsets([16, 32, 48]).isFast$.peek()).toBe(false);
});

it('stays fast when it slows to just below the speed that made it fast', () => {
  expect(trackOffsets([64, 128, ...range(192, 1000, 24)]).isFast$.peek()).toBe(true);
});

it('is not fast after a jump and its correction', () => {
  expect(trackOffsets([100_000, 100_300]).isFast$.peek()).toBe(false);
});

it('stops being fast when the scroll stops without slowing down', () => {
  const tracker = trackOffsets([64, 128, 192]);

  jest.advanceTimersByTime(250);

  expect(tracker.isFast$.peek()).toBe(false);
});

it('is never fast while a screen reader is on', () => {
  expect(trackOffsets([64, 128, 192], { hasScreenReader: true }).isFast$.peek()).toBe(false);
});
