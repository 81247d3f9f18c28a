import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ListBottomSheet } from '@/components/overlays/ListBottomSheet';
import { SPACING } from '@/constants/tokens';
import type { ExportPlan } from '@/domain/export/exportPlan';
import type { LabelChange } from '@/domain/export/xdts/cellTracks';
import { formatCount } from '@/domain/text';
import { describeClippedEntries } from '@/helpers/exportMessages';
import { useServices, useStores } from '@/state/contexts';

import type { ExportSelection } from './useExportSelection';

const EXAMPLE_CHANGE_COUNT = 3;

function formatLabelChange({ label, value }: LabelChange): string {
  return `${label} → ${value}`;
}

function LabelChangesRow({ changes }: { changes: readonly LabelChange[] }): ReactElement {
  const { overlayStore } = useStores();
  const examples = changes.slice(0, EXAMPLE_CHANGE_COUNT).map(formatLabelChange).join(', ');

  function showChanges(): void {
    overlayStore.openOverlay(
      <ListBottomSheet
        title="Labels in the XDTS file"
        items={changes}
        describeItem={(change) => ({
          title: formatLabelChange(change),
          subtitle: `${change.sceneName} › ${change.columnName}`,
        })}
      />,
    );
  }

  return (
    <RowCard>
      <ListRow
        icon="hashtag"
        title={`${formatCount(changes.length, 'label')} renumbered`}
        subtitle={changes.length > EXAMPLE_CHANGE_COUNT ? `${examples}, …` : examples}
        hasChevron
        onPress={showChanges}
      />
    </RowCard>
  );
}

interface ExportNoticesProps {
  selection: ExportSelection;
  plan?: ExportPlan;
}

/** How the file differs from the sheet, and what to do with it. */
export function ExportNotices({ selection, plan }: ExportNoticesProps): ReactElement {
  const { fileExporter } = useServices();
  const { format, project } = selection;
  const { labelChanges = [], clippedEntryCount = 0 } = plan ?? {};
  return (
    <View style={styles.notices}>
      {labelChanges.length > 0 && <LabelChangesRow changes={labelChanges} />}
      {clippedEntryCount > 0 && (
        <Notice isWarning message={describeClippedEntries(clippedEntryCount)} />
      )}
      {format === 'xdts' && project && (
        <Notice
          message={`XDTS has no frame rate: set ${project.fps} fps after importing. Markers other than dialogue and camera are left out.`}
        />
      )}
      {format === 'json' && (
        <Notice message="This is a backup. Use Restore backup to bring it back, on this device or another." />
      )}
      <Notice message="Check every export in your production software before you rely on it." />
      {fileExporter.hasDirectoryPicker && (
        <Notice message="Save to files asks for a folder. Android doesn’t allow Download itself, so choose Documents or make a new folder." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.sm } });
