import { type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useStableCallback } from '@/components/hooks/useStableCallback';
import { useServices } from '@/state/contexts';

import { createScrollTracker, type ScrollTracker } from './scrollTracker';

const SCROLL_EVENT_TIMEOUT_MS = 50;

/** Every function has a constant identity. */
export interface ListScroll {
  listRef: RefObject<ScrollView | null>;
  /** Takes a requested offset at once, because the scroll event arrives a frame later. */
  scrollY: ScrollTracker;
  handleScroll: (offset: number) => void;
  scrollToOffset: (offset: number) => void;
}

/** Tracks and sets the vertical offset of a list that can scroll as far as `maxOffset`. */
export function useListScroll(maxOffset: number): ListScroll {
  const services = useServices();
  const listRef = useRef<ScrollView>(null);
  const [scrollY] = useState(() => createScrollTracker(services));
  const reportedOffsetRef = useRef(0);
  const pendingRef = useRef<{ offset: number; timeoutId: ReturnType<typeof setTimeout> }>(null);

  const cancelTimeout = useStableCallback(() => clearTimeout(pendingRef.current?.timeoutId));
  useEffect(() => cancelTimeout, [cancelTimeout]);

  const handleScroll = useStableCallback((offset: number) => {
    if (pendingRef.current && Math.abs(offset - pendingRef.current.offset) <= 1) cancelTimeout();
    reportedOffsetRef.current = offset;
    scrollY.recordOffset(offset);
  });

  /** Calls `onTimeout` if no scroll event reports `offset`. */
  function sendScrollCommand(offset: number, onTimeout: () => void): void {
    cancelTimeout();
    pendingRef.current = { offset, timeoutId: setTimeout(onTimeout, SCROLL_EVENT_TIMEOUT_MS) };
    listRef.current?.scrollTo({ y: offset, animated: false });
  }

  const scrollToOffset = useStableCallback((requestedOffset: number) => {
    const offset = Math.max(Math.min(requestedOffset, maxOffset), 0);
    if (offset === scrollY.offset$.peek()) return;
    const restoreReportedOffset = (): void => scrollY.recordOffset(reportedOffsetRef.current);
    scrollY.recordOffset(offset);
    // On a phone the command can overtake a pending resize and be clamped, without any event.
    sendScrollCommand(offset, () => sendScrollCommand(offset, restoreReportedOffset));
  });

  return { listRef, scrollY, handleScroll, scrollToOffset };
}
