import { useValue } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenShape } from '@/components/hooks/useScreenShape';
import { IconButton } from '@/components/IconButton';
import { findNextChange, findPreviousChange } from '@/domain/drawingChanges';
import type { Sheet } from '@/domain/sheet';
import type { Player } from '@/state/player';

export function TransportButtons({
  sheet,
  player,
}: {
  sheet: Sheet;
  player: Player;
}): ReactElement {
  const { isShort } = useScreenShape();
  const isPlaying = useValue(player.isPlaying$.get);

  function renderStepButton(
    label: string,
    icon: string,
    getTargetFrame: (frame: number) => number,
  ): ReactElement {
    const stepPlayhead = (): void => {
      player.pausePlayback();
      player.seekToFrame(getTargetFrame(player.frame$.peek()));
    };
    return <IconButton label={label} icon={icon} size={isShort ? 40 : 48} onPress={stepPlayhead} />;
  }

  return (
    <View style={styles.row}>
      {renderStepButton('Previous change', 'backward-step', (frame) =>
        findPreviousChange(sheet, frame),
      )}
      {renderStepButton('Previous frame', 'chevron-left', (frame) => frame - 1)}
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? 'pause' : 'play'}
        variant="primary"
        size={isShort ? 48 : 64}
        onPress={isPlaying ? player.pausePlayback : player.startPlayback}
      />
      {renderStepButton('Next frame', 'chevron-right', (frame) => frame + 1)}
      {renderStepButton('Next change', 'forward-step', (frame) => findNextChange(sheet, frame))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
