import { useValue } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { createStylesHook } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { PLAYBACK_SPEEDS } from '@/domain/playback';
import { useStores } from '@/state/contexts';
import type { Player } from '@/state/player';

import { PlayRangeForm } from './PlayRangeForm';

const SPEED_OPTIONS = PLAYBACK_SPEEDS.map((speed) => ({ value: speed, label: `${speed}×` }));

export function PlaybackOptionsRow({
  lengthFrames,
  player,
}: {
  lengthFrames: number;
  player: Player;
}): ReactElement {
  const styles = useStyles();
  const { overlayStore } = useStores();
  const { speed, range, isLooping } = useValue(player.options$.get);

  function openRangeForm(): void {
    player.pausePlayback();
    overlayStore.openOverlay(<PlayRangeForm lengthFrames={lengthFrames} player={player} />);
  }

  return (
    <View style={styles.row}>
      <SegmentedControl
        label="Speed"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={(value) => player.updateOptions({ speed: value })}
        style={styles.speeds}
      />
      <Touchable onPress={openRangeForm} style={styles.rangeButton}>
        <AppText
          variant="smallButton"
          isCentred
        >{`Range ${range.startFrame}–${range.endFrame}`}</AppText>
      </Touchable>
      <IconButton
        label="Loop"
        icon="repeat"
        variant={isLooping ? 'primary' : 'neutral'}
        size={SIZES.touchTarget}
        isChecked={isLooping}
        onPress={() => player.updateOptions({ isLooping: !isLooping })}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  speeds: { width: '43%', minWidth: 3 * SIZES.touchTarget + 6 },
  rangeButton: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colours.controlFill,
  },
}));
