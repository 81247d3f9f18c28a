import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OpenSheet } from '@/app/navigation/SheetLoader';
import { DockedPanel, DockLayout } from '@/components/DockedPanel';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { useTouchDownValue } from '@/components/hooks/useTouchDownValue';
import { PillButton } from '@/components/PillButton';
import { TitleBar } from '@/components/TitleBar';
import { SPACING } from '@/constants/tokens';
import { addNumberedMarker } from '@/domain/edits/markers';
import { useStores } from '@/state/contexts';

import { ActiveDrawings } from './ActiveDrawings';
import { ActiveMarkers } from './ActiveMarkers';
import { FrameReadout } from './FrameReadout';
import { PlaybackOptionsRow } from './PlaybackOptionsRow';
import { PlayheadGrid } from './PlayheadGrid';
import { ScrubSlider } from './ScrubSlider';
import { TransportButtons } from './TransportButtons';
import { usePlayer } from './usePlayer';

/** Renders only on an edit. Each part subscribes to the player for what it shows. */
export function PlayheadView({
  sheet,
  project,
  initialFrame,
}: OpenSheet & { initialFrame: number }): ReactElement {
  const { editSheet } = useStores().sheetStore;
  const { isLandscape, isShort } = useScreenShape();
  const { player, beatPulse } = usePlayer({ sheet, project }, initialFrame);
  const markHandlers = useTouchDownValue(player.frame$.peek, (frame) => {
    void editSheet(
      (currentSheet, createId) => addNumberedMarker(currentSheet, frame, createId),
      `Marked frame ${frame}`,
    );
  });

  const readout = (
    <FrameReadout
      frame$={player.frame$}
      lengthFrames={sheet.scene.lengthFrames}
      fps={project.fps}
      beatPulse={beatPulse}
    />
  );
  const drawings = <ActiveDrawings sheet={sheet} frame$={player.frame$} />;
  const markers = <ActiveMarkers markers={sheet.markers} frame$={player.frame$} />;

  return (
    <>
      <TitleBar title="Playhead" subtitle={`${sheet.scene.name} · ${project.fps} fps`} isFullWidth>
        <PillButton label="Tap to mark" icon="location-dot" variant="tinted" {...markHandlers} />
      </TitleBar>
      <DockLayout>
        <View style={styles.main}>
          <View style={[styles.labels, isShort && styles.compactLabels]}>
            {!isLandscape && readout}
            {drawings}
            {!isLandscape && markers}
          </View>
          <PlayheadGrid sheet={sheet} fps={project.fps} player={player} />
        </View>
        <DockedPanel surface="card">
          {isLandscape && readout}
          {isLandscape && markers}
          <ScrubSlider sheet={sheet} player={player} />
          <TransportButtons sheet={sheet} player={player} />
          <PlaybackOptionsRow lengthFrames={sheet.scene.lengthFrames} player={player} />
        </DockedPanel>
      </DockLayout>
    </>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  labels: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingBottom: 10 },
  compactLabels: { gap: SPACING.xs, paddingBottom: 6 },
});
