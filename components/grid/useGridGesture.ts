import { useMemo, useRef } from 'react';
import { type ComposedGesture, Gesture, type GestureType } from 'react-native-gesture-handler';

import { useStableCallback } from '@/components/hooks/useStableCallback';
import { createHorizontalScrollGesture } from '@/components/worklets/gestures';
import { useServices } from '@/state/contexts';

import type { GridTarget } from './gridLayout';
import type { GridController } from './useGridController';

const MAX_TAP_DISTANCE = 10;
/** A touch that lands this soon after a momentum scroll event stops the scroll, and is not a tap. */
const MOMENTUM_TIMEOUT_MS = 80;

interface GridGesture {
  gesture: ComposedGesture;
  handleScroll: (offset: number) => void;
  handleMomentumChange: (hasMomentum: boolean) => void;
}

/** Races sideways scrolling, taps and the screen's own `extraGestures` over the rows. */
export function useGridGesture(
  controller: GridController,
  onTap: (target: GridTarget) => void,
  extraGestures?: readonly GestureType[],
): GridGesture {
  const { clock } = useServices();
  const { scrollX, layout } = controller;
  const momentumRef = useRef({
    isActive: false,
    lastScrollTime: -Infinity,
    wasStoppedByTouch: false,
  });

  const handleMomentumChange = useStableCallback((hasMomentum: boolean) => {
    momentumRef.current.isActive = hasMomentum;
  });
  const handleScroll = useStableCallback((offset: number) => {
    if (momentumRef.current.isActive) momentumRef.current.lastScrollTime = clock.getMonotonicTime();
    controller.handleScroll(offset);
  });
  const handleTouchBegin = useStableCallback(() => {
    controller.scrollTracker.prepareScroll();
    momentumRef.current.wasStoppedByTouch =
      clock.getMonotonicTime() - momentumRef.current.lastScrollTime < MOMENTUM_TIMEOUT_MS;
  });
  const handleTap = useStableCallback((point: { x: number; y: number }) => {
    const target = controller.findTarget(point);
    if (target && !momentumRef.current.wasStoppedByTouch) onTap(target);
  });

  const gesture = useMemo(
    () =>
      Gesture.Race(
        ...(extraGestures ?? []),
        createHorizontalScrollGesture(scrollX, layout.maxScrollX),
        Gesture.Tap()
          .runOnJS(true)
          .maxDistance(MAX_TAP_DISTANCE)
          .onBegin(handleTouchBegin)
          .onStart(handleTap),
      ),
    [extraGestures, handleTap, handleTouchBegin, layout.maxScrollX, scrollX],
  );
  return { gesture, handleScroll, handleMomentumChange };
}
