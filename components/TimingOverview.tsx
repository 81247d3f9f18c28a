import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { FrameRange } from '@/domain/frameRange';
import type { Overview } from '@/domain/overview';

import { useMeasuredSize } from './hooks/useMeasuredSize';
import { createStylesHook, useTheme } from './themeContext';

/** The distance from each side of the overview to the first and last frame. */
export const OVERVIEW_INSET = 6;

const VERTICAL_INSET = 3;
const MAX_LANE_PITCH = 9;
const LANE_FILL_RATIO = 0.76;
const SEGMENT_GAP = 1;
const MIN_SEGMENT_WIDTH = 1.5;

interface LaneProps {
  segments: readonly FrameRange[];
  colour: string;
  frameWidth: number;
  top: number;
  height: number;
}

function buildRoundedRectPath(left: number, top: number, width: number, height: number): string {
  const radius = Math.min(width / 2, height / 2, 2.5);
  const buildCorner = (xSign: number, ySign: number): string =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  const [right, bottom] = [left + width, top + height];
  return `M${left + radius} ${top}H${right - radius}${buildCorner(1, 1)}V${bottom - radius}${buildCorner(-1, 1)}H${left + radius}${buildCorner(-1, -1)}V${top + radius}${buildCorner(1, -1)}Z`;
}

const Lane = memo(function Lane({
  segments,
  colour,
  frameWidth,
  top,
  height,
}: LaneProps): ReactElement {
  const segmentPaths = segments.map(({ startFrame, endFrame }) => {
    const left = OVERVIEW_INSET + Math.round((startFrame - 1) * frameWidth);
    const right = OVERVIEW_INSET + Math.round(endFrame * frameWidth) - SEGMENT_GAP;
    return buildRoundedRectPath(left, top, Math.max(right - left, MIN_SEGMENT_WIDTH), height);
  });
  return <Path d={segmentPaths.join('')} fill={colour} />;
});

interface TimingOverviewProps {
  /** Null draws only the track. */
  overview: Overview | null;
  height: number;
}

/** A scene's timing from left to right, one lane per column. */
export const TimingOverview = memo(function TimingOverview({
  overview,
  height,
}: TimingOverviewProps): ReactElement {
  const styles = useStyles();
  const { getColumnTone } = useTheme();
  const [{ width }, handleLayout] = useMeasuredSize();
  const laneCount = overview?.lanes.length ?? 0;
  const lanePitch = Math.min(Math.floor((height - 2 * VERTICAL_INSET) / laneCount), MAX_LANE_PITCH);
  const laneHeight = Math.round(lanePitch * LANE_FILL_RATIO);
  const firstLaneTop = (height - (laneCount - 1) * lanePitch - laneHeight) / 2;
  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.track, { height }]}>
      {overview && width > 0 && (
        <Svg width={width} height={height}>
          {overview.lanes.map((lane, laneIndex) => (
            <Lane
              key={lane.columnId}
              segments={lane.segments}
              colour={getColumnTone(lane.colour).solid}
              frameWidth={(width - 2 * OVERVIEW_INSET) / overview.frameCount}
              top={firstLaneTop + laneIndex * lanePitch}
              height={laneHeight}
            />
          ))}
        </Svg>
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ colours }) => ({
  track: { overflow: 'hidden', borderRadius: 10, backgroundColor: colours.controlFill },
}));
