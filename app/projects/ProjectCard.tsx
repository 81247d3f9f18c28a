import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { MenuCard, MORE_BUTTON_INSET } from '@/components/MenuCard';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { SPACING } from '@/constants/tokens';
import type { Project } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { formatRelativeTime } from '@/helpers/formatDates';
import { useServices } from '@/state/contexts';

interface ProjectCardProps {
  project: Project;
  sceneCount: number;
  onPress: () => void;
  onPressMore: () => void;
}

export function ProjectCard({ project, sceneCount, ...handlers }: ProjectCardProps): ReactElement {
  const styles = useStyles();
  const { accent } = useTheme();
  const { clock } = useServices();
  const { isNarrow } = useScreenShape();
  // Renders on each return to the screen, which refreshes the relative time.
  useIsFocused();
  const details = [
    formatCount(sceneCount, 'scene'),
    `edited ${formatRelativeTime(project.updatedAt, clock.getDate())}`,
  ];
  return (
    <MenuCard
      name={project.name}
      description={[...details, `${project.fps} fps`].join(', ')}
      moreButtonTop={19}
      {...handlers}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {project.name}
          </AppText>
          <AppText variant="secondary">{details.join(isNarrow ? '\n' : ' · ')}</AppText>
        </View>
        <View style={styles.fpsBadge}>
          <AppText variant="monoTitle" colour={accent.text} allowFontScaling={false}>
            {project.fps}
          </AppText>
          <AppText
            variant="caption"
            colour={accent.text}
            allowFontScaling={false}
            style={styles.fpsUnit}
          >
            fps
          </AppText>
        </View>
      </View>
    </MenuCard>
  );
}

const useStyles = createStylesHook(({ accent }) => ({
  // Reversed, so that the children are in the order of the accessible name.
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: MORE_BUTTON_INSET,
  },
  fpsBadge: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: accent.tint,
  },
  fpsUnit: { marginTop: -5 },
  texts: { flex: 1, gap: 2 },
}));
