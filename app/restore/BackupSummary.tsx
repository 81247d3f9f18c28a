import sumBy from 'lodash/sumBy';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { RowCard, RowCardItem } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ScreenList } from '@/components/ScreenList';
import { StatusMessage } from '@/components/StatusMessage';
import { useTheme } from '@/components/themeContext';
import { SPACING } from '@/constants/tokens';
import type { Backup } from '@/domain/backup/backupFormat';
import { formatCount, formatInteger } from '@/domain/text';
import { formatDateTime } from '@/helpers/formatDates';

export const BackupSummary = memo(function BackupSummary({
  backup: { projects, exportedAt },
}: {
  backup: Backup;
}): ReactElement {
  const { accent, getPaletteTone } = useTheme();
  const sceneCount = sumBy(projects, ({ sheets }) => sheets.length);
  const outcome =
    projects.length === 1
      ? 'It will be added as a new project.'
      : 'They will be added as new projects.';
  const header = (
    <View style={styles.header}>
      <StatusMessage
        graphic="box-archive"
        tone={getPaletteTone('green')}
        title="Ready to restore"
        message={`${outcome}\nNothing you have now will change.`}
      />
      <RowCard>
        <ListRow
          icon="folder"
          title="Projects"
          accessory={<AppText variant="monoValue">{formatInteger(projects.length)}</AppText>}
        />
        <ListRow
          icon="clapperboard"
          title="Scenes"
          accessory={<AppText variant="monoValue">{formatInteger(sceneCount)}</AppText>}
        />
        <ListRow icon="calendar" title="Exported" value={formatDateTime(exportedAt)} />
      </RowCard>
    </View>
  );
  return (
    <ScreenList
      header={header}
      items={projects}
      getKey={({ project }) => project.id}
      estimatedItemHeight={62}
      renderItem={({ project, sheets }, index) => (
        <RowCardItem isFirst={index === 0} isLast={index === projects.length - 1}>
          <ListRow
            title={project.name}
            subtitle={`${formatCount(sheets.length, 'scene')} · ${formatCount(
              sumBy(sheets, ({ scene }) => scene.lengthFrames),
              'frame',
            )}`}
            accessory={<Badge label={`${project.fps} fps`} tone={accent} />}
          />
        </RowCardItem>
      )}
    />
  );
});

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
