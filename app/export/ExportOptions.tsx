import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteParams } from '@/app/navigation/routes';
import { RowCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { type Option, SegmentedControl } from '@/components/SegmentedControl';
import { TilePicker } from '@/components/TilePicker';
import { SPACING } from '@/constants/tokens';
import type { ExportScope, PaperSize } from '@/domain/export/exportFormats';
import { useSetting, useStores } from '@/state/contexts';

import type { ExportSelection } from './useExportSelection';

const FORMAT_OPTIONS = [
  { value: 'csv', label: 'CSV', icon: 'table' },
  { value: 'text', label: 'Text', icon: 'align-left' },
  { value: 'pdf', label: 'PDF', icon: 'file-pdf' },
  { value: 'json', label: 'JSON', icon: 'box-archive' },
  { value: 'xdts', label: 'XDTS', icon: 'film' },
] as const;

const SCOPE_OPTIONS: Option<ExportScope>[] = [
  { value: 'scene', label: 'Scene' },
  { value: 'project', label: 'Project' },
];

const PAPER_OPTIONS: Option<PaperSize>[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
];

interface ExportOptionsProps {
  selection: ExportSelection;
  /** A project or scene that these do not name gets a row that changes it. */
  params: RouteParams['Export'];
  isDisabled: boolean;
}

export function ExportOptions({ selection, params, isDisabled }: ExportOptionsProps): ReactElement {
  const { settingsStore } = useStores();
  const paperSize = useSetting('paperSize');
  const { format, project, scene } = selection;
  const pickerRows = [
    project && !params && (
      <ListRow
        key="project"
        icon="folder"
        title={project.name}
        subtitle="Choose another project"
        hasChevron
        isDisabled={isDisabled}
        onPress={selection.pickProject}
      />
    ),
    scene && !params?.sceneId && selection.scenes.length > 1 && (
      <ListRow
        key="scene"
        icon="clapperboard"
        title={scene.name}
        subtitle="Choose another scene"
        hasChevron
        isDisabled={isDisabled}
        onPress={selection.pickScene}
      />
    ),
  ].filter(Boolean);

  return (
    <View style={styles.options}>
      {params && (
        <TilePicker
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          isDisabled={isDisabled}
          onChange={selection.setFormat}
          tilesPerRow={FORMAT_OPTIONS.length}
        />
      )}
      {selection.scenes.length > 0 && (
        <View style={styles.row}>
          <SegmentedControl
            label="Scope"
            options={SCOPE_OPTIONS}
            value={scene ? 'scene' : 'project'}
            isDisabled={isDisabled}
            onChange={selection.setScope}
            style={styles.control}
          />
          {format === 'pdf' && (
            <SegmentedControl
              label="Paper size"
              options={PAPER_OPTIONS}
              value={paperSize}
              isDisabled={isDisabled}
              onChange={(value) => settingsStore.updateSettings({ paperSize: value })}
              style={styles.control}
            />
          )}
        </View>
      )}
      {pickerRows.length > 0 && <RowCard>{pickerRows}</RowCard>}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  control: { flexGrow: 1, minWidth: '48%' },
});
