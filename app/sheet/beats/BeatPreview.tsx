import round from 'lodash/round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/forms/FieldError';
import { TitledCard } from '@/components/forms/TitledCard';
import { createStylesHook } from '@/components/themeContext';
import { MARKER_APPEARANCES } from '@/constants/appearances';
import { SPACING } from '@/constants/tokens';
import { type BeatTiming, countBeats, generateBeatFrames } from '@/domain/beats';
import { LIMIT_MESSAGES } from '@/domain/limitMessages';
import { LIMITS } from '@/domain/limits';
import { formatCount } from '@/domain/text';

const MAX_TICK_COUNT = 48;

interface BeatPreviewProps {
  /** Null while the form is invalid. */
  timing: BeatTiming | null;
  fps: number;
  sceneLengthFrames: number;
}

/** Returns the positions of an even sample of the beats, as fractions of the scene. */
function listTickPositions(timing: BeatTiming, fps: number, sceneLengthFrames: number): number[] {
  const frames = generateBeatFrames(timing, fps);
  const stride = Math.ceil(frames.length / MAX_TICK_COUNT);
  return frames
    .filter((_frame, index) => index % stride === 0)
    .map((frame) => (frame - 1) / Math.max(sceneLengthFrames, timing.endFrame));
}

export function BeatPreview({ timing, fps, sceneLengthFrames }: BeatPreviewProps): ReactElement {
  const styles = useStyles();
  const beatCount = timing ? countBeats(timing, fps) : 0;
  const isOverLimit = beatCount > LIMITS.beatsPerGroup;
  const positions = timing && !isOverLimit ? listTickPositions(timing, fps, sceneLengthFrames) : [];
  const ticks = (
    <View style={styles.track}>
      <View style={styles.lane}>
        {positions.map((position, index) => (
          <View key={index} style={[styles.tick, { left: `${position * 100}%` }]} />
        ))}
      </View>
    </View>
  );
  if (!timing)
    return <TitledCard graphic={ticks} title="No beats yet" detail="Check the values above" />;
  return (
    <TitledCard
      graphic={ticks}
      title={formatCount(beatCount, 'beat')}
      detail={`One every ${round((fps * 60) / timing.bpm, 2)} frames`}
    >
      <FieldError
        message={
          isOverLimit ? `${LIMIT_MESSAGES.beatsPerGroup} Choose an earlier end frame.` : undefined
        }
      />
    </TitledCard>
  );
}

const useStyles = createStylesHook(({ colours, getPaletteTone }) => ({
  track: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colours.controlFill,
  },
  lane: { height: 18 },
  tick: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    borderRadius: 2,
    backgroundColor: getPaletteTone(MARKER_APPEARANCES.beat.colourName).solid,
  },
}));
