import { type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useStableCallback } from '@/components/hooks/useStableCallback';
import { useServices } from '@/state/contexts';

import { createScrollRequests } from './scrollRequests';
import { createScrollTracker, type ScrollTracker } from './scrollTracker';

/** Every member has a constant identity. */
export interface ListScroll {
  listRef: RefObject<ScrollView | null>;
  scrollTracker: ScrollTracker;
  handleScroll: (offset: number) => void;
  scrollToOffset: (offset: number) => void;
}

/** Tracks and sets the vertical offset of a list that can scroll as far as `maxOffset`. */
export function useListScroll(maxOffset: number): ListScroll {
  const services = useServices();
  const listRef = useRef<ScrollView>(null);
  const sendCommand = useStableCallback((y: number) =>
    listRef.current?.scrollTo({ y, animated: false }),
  );
  const [scrollTracker] = useState(() => createScrollTracker(services));
  const [{ requestOffset, handleScroll, cancelRequests }] = useState(() =>
    createScrollRequests(scrollTracker, sendCommand),
  );
  useEffect(() => cancelRequests, [cancelRequests]);

  const scrollToOffset = useStableCallback((offset: number) =>
    requestOffset(Math.max(Math.min(offset, maxOffset), 0)),
  );

  return { listRef, scrollTracker, handleScroll, scrollToOffset };
}
