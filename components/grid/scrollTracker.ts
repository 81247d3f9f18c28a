import debounce from 'lodash/debounce';

import type { Services } from '@/services/services';
import { createObservableValue, type ReadonlyObservableValue } from '@/state/observableValue';

/** Points per millisecond. A scroll becomes fast at about 60 rows a second, and stays so above 30. */
const FAST_SPEEDS = { enter: 2, exit: 1 };
/** A jump and its correction after a resize make one fast interval, which is not a fast scroll. */
const MIN_FAST_INTERVAL_COUNT = 2;
/** A longer interval between two offsets separates two scrolls. */
const SCROLL_END_TIMEOUT_MS = 250;
/** A phone rounds a requested offset to pixels, so a smaller difference is not a move. */
export const OFFSET_TOLERANCE = 1;

/** Null until the first touch or scroll, so the offset is then 0. */
export type ScrollDirection = 'up' | 'down' | null;

export interface ScrollTracker {
  offset$: ReadonlyObservableValue<number>;
  direction$: ReadonlyObservableValue<ScrollDirection>;
  /**
   * True during a continuous fast scroll, when the grid omits row descriptions and short-lived
   * labels. False after a single jump, and whenever a screen reader is on.
   */
  isFast$: ReadonlyObservableValue<boolean>;
  /** Gives the tracker its first direction, which renders the blocks below the viewport. */
  prepareScroll: () => void;
  recordOffset: (offset: number) => void;
}

export function createScrollTracker({
  clock,
  screenReader,
}: Pick<Services, 'clock' | 'screenReader'>): ScrollTracker {
  const offset$ = createObservableValue(0);
  const direction$ = createObservableValue<ScrollDirection>(null);
  const isFast$ = createObservableValue(false);
  const scheduleScrollEnd = debounce(() => isFast$.set(false), SCROLL_END_TIMEOUT_MS);
  let previousTime = -Infinity;
  let fastIntervalCount = 0;

  function prepareScroll(): void {
    direction$.set(direction$.peek() ?? 'down');
  }

  function updateSpeed(distance: number): void {
    const time = clock.getMonotonicTime();
    const elapsedMs = time - previousTime;
    previousTime = time;
    const minSpeed = FAST_SPEEDS[isFast$.peek() ? 'exit' : 'enter'];
    const isFastInterval = elapsedMs < SCROLL_END_TIMEOUT_MS && distance > minSpeed * elapsedMs;
    fastIntervalCount = isFastInterval ? fastIntervalCount + 1 : 0;
    if (fastIntervalCount < MIN_FAST_INTERVAL_COUNT || screenReader.isEnabled()) return;
    isFast$.set(true);
    scheduleScrollEnd();
  }

  function recordOffset(offset: number): void {
    const distance = Math.abs(offset - offset$.peek());
    if (distance === 0) return;
    prepareScroll();
    if (distance >= OFFSET_TOLERANCE) {
      updateSpeed(distance);
      direction$.set(offset > offset$.peek() ? 'down' : 'up');
    }
    offset$.set(offset);
  }

  return { offset$, direction$, isFast$, prepareScroll, recordOffset };
}
