import compact from 'lodash/compact';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { MenuCard, MORE_BUTTON_INSET } from '@/components/MenuCard';
import { useTheme } from '@/components/themeContext';
import { TimingOverview } from '@/components/TimingOverview';
import { SPACING } from '@/constants/tokens';
import type { Project, Scene } from '@/domain/records';
import { formatCount, formatInteger } from '@/domain/text';
import { formatDuration } from '@/domain/timecode';

import { useSceneSummary } from './useSceneSummary';

interface SceneCardProps {
  project: Project;
  scene: Scene;
  onPress: (scene: Scene) => void;
  onPressMore: (scene: Scene) => void;
}

export const SceneCard = memo(function SceneCard({
  project,
  scene,
  onPress,
  onPressMore,
}: SceneCardProps): ReactElement {
  const { getPaletteTone } = useTheme();
  const { isNarrow } = useScreenShape();
  const summary = useSceneSummary(scene, project);
  const length = formatCount(scene.lengthFrames, 'frame');
  const duration = formatDuration(scene.lengthFrames, project.fps);
  const reviewLabel = summary && `${formatInteger(summary.diagnosticCount)} to review`;
  return (
    <MenuCard
      name={scene.name}
      description={compact([length, duration, reviewLabel]).join(', ')}
      moreButtonTop={14}
      onPress={() => onPress(scene)}
      onPressMore={() => onPressMore(scene)}
    >
      <View style={[styles.header, isNarrow && styles.stackedHeader]}>
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {scene.name}
          </AppText>
          <AppText variant="secondary">
            {`${length} · `}
            <AppText variant="monoSecondary">{duration}</AppText>
          </AppText>
        </View>
        {reviewLabel !== null && (
          <View style={!isNarrow && styles.badge}>
            <Badge
              label={reviewLabel}
              tone={summary?.diagnosticCount ? getPaletteTone('yellow') : undefined}
            />
          </View>
        )}
      </View>
      <TimingOverview overview={summary?.overview ?? null} height={42} />
    </MenuCard>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 6,
    marginBottom: SPACING.md,
    paddingRight: MORE_BUTTON_INSET,
  },
  stackedHeader: { flexDirection: 'column' },
  badge: { marginTop: 10 },
  texts: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: 2 },
});
