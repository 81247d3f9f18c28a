import type { LegendListRef } from '@legendapp/list/react-native';
import { type RefObject, useEffect, useRef, useState } from 'react';

import { useStableCallback } from '@/components/hooks/useStableCallback';
import { createObservableValue, type ReadonlyObservableValue } from '@/state/observableValue';

const SCROLL_RETRY_DELAY_MS = 50;

/** Every function has a constant identity. */
export interface ListScroll {
  listRef: RefObject<LegendListRef | null>;
  /** Takes a requested offset at once, because the scroll event arrives a frame later. */
  scrollY$: ReadonlyObservableValue<number>;
  handleScroll: (offset: number) => void;
  scrollToOffset: (offset: number) => void;
}

/** Tracks and sets the vertical offset of a list that can scroll as far as `maxOffset`. */
export function useListScroll(maxOffset: number): ListScroll {
  const listRef = useRef<LegendListRef>(null);
  const [scrollY$] = useState(() => createObservableValue(0));
  const reportedOffsetRef = useRef(0);
  const pendingRef = useRef<{ offset: number; timeoutId: ReturnType<typeof setTimeout> }>(null);

  const cancelRetry = useStableCallback(() => clearTimeout(pendingRef.current?.timeoutId));
  useEffect(() => cancelRetry, [cancelRetry]);

  const handleScroll = useStableCallback((offset: number) => {
    if (pendingRef.current && Math.abs(offset - pendingRef.current.offset) <= 1) cancelRetry();
    reportedOffsetRef.current = offset;
    scrollY$.set(offset);
  });

  const scrollToOffset = useStableCallback((requestedOffset: number) => {
    const offset = Math.max(Math.min(requestedOffset, maxOffset), 0);
    if (offset === scrollY$.peek()) return;
    const sendScrollCommand = (): void =>
      void listRef.current?.scrollToOffset({ offset, animated: false });
    // On a phone the command can overtake a pending resize and be clamped, without any event.
    const retryScroll = (): void => {
      scrollY$.set(reportedOffsetRef.current);
      sendScrollCommand();
    };
    cancelRetry();
    pendingRef.current = { offset, timeoutId: setTimeout(retryScroll, SCROLL_RETRY_DELAY_MS) };
    scrollY$.set(offset);
    sendScrollCommand();
  });

  return { listRef, scrollY$, handleScroll, scrollToOffset };
}
