import clamp from 'lodash/clamp';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SIZES } from '@/constants/tokens';
import type { Overview } from '@/domain/overview';

import { useMeasuredSize } from './hooks/useMeasuredSize';
import { useStableCallback } from './hooks/useStableCallback';
import { OVERVIEW_INSET, TimingOverview } from './TimingOverview';

/** The shortest move of a thumb that is worth drawing, in points. */
const MIN_THUMB_MOVE = 0.25;

/** Returns the smallest change that moves a thumb, for a value whose `valueSpan` fills `laneWidth`. */
export function getMinThumbChange(valueSpan: number, laneWidth: number): number {
  return (MIN_THUMB_MOVE * valueSpan) / laneWidth;
}

interface ScrubAreaProps {
  frameCount: number;
  /** Called with the frame under the finger, as it lands and as it moves. */
  onScrub: (frame: number) => void;
  /** Draws the position over the track. The frames span `laneWidth`, from `OVERVIEW_INSET`. */
  renderThumb: (laneWidth: number) => ReactNode;
}

const ScrubArea = memo(function ScrubArea({
  frameCount,
  onScrub,
  renderThumb,
}: ScrubAreaProps): ReactElement {
  const [{ width }, handleLayout] = useMeasuredSize();
  const laneWidth = width - 2 * OVERVIEW_INSET;
  const handleTouch = useStableCallback(({ x }: { x: number }) =>
    onScrub(clamp(Math.ceil(((x - OVERVIEW_INSET) / laneWidth) * frameCount), 1, frameCount)),
  );
  const gesture = useMemo(
    () => Gesture.Pan().runOnJS(true).minDistance(0).onBegin(handleTouch).onUpdate(handleTouch),
    [handleTouch],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="frame-scrubber"
        collapsable={false}
        onLayout={handleLayout}
        style={StyleSheet.absoluteFill}
      >
        {laneWidth > 0 && renderThumb(laneWidth)}
      </View>
    </GestureDetector>
  );
});

interface FrameScrubberProps extends Omit<ScrubAreaProps, 'frameCount'> {
  overview: Overview;
  trackHeight: number;
}

/** A `TimingOverview` that can be dragged along. */
export function FrameScrubber({
  overview,
  trackHeight,
  ...areaProps
}: FrameScrubberProps): ReactElement {
  return (
    <View style={styles.scrubber}>
      <TimingOverview overview={overview} height={trackHeight} />
      <ScrubArea frameCount={overview.frameCount} {...areaProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { height: SIZES.touchTarget, justifyContent: 'center' },
});
