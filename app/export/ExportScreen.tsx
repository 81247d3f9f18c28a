import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { RouteParams, ScreenProps } from '@/app/navigation/routes';
import { useValueWhileFocused } from '@/app/navigation/useValueWhileFocused';
import { Button } from '@/components/Button';
import { useBottomPadding } from '@/components/hooks/useBottomPadding';
import { useDelayedFlag } from '@/components/hooks/useDelayedFlag';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { CONTENT_COLUMN_STYLE, Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusMessage';
import { TitleBar } from '@/components/TitleBar';
import { DURATIONS_MS, SPACING } from '@/constants/tokens';
import type { Library } from '@/domain/library';
import { formatCount } from '@/domain/text';
import { useStores } from '@/state/contexts';

import { ExportButtons, ExportProgress } from './ExportFooter';
import { ExportNotices } from './ExportNotices';
import { ExportOptions } from './ExportOptions';
import { PreviewCard } from './PreviewCard';
import { useExportPlan } from './useExportPlan';
import { useExportSelection } from './useExportSelection';
import { useFileExport } from './useFileExport';

const BACKUP_TITLE = 'Back up all projects';

interface ExportViewProps {
  library: Library;
  params: RouteParams['Export'];
}

function ExportView({ library, params }: ExportViewProps): ReactElement {
  const { isLandscape } = useScreenShape();
  const bottomPadding = useBottomPadding();
  const selection = useExportSelection(library, params);
  const [planResult, plannedFraction] = useExportPlan(library, selection);
  const { startExport, cancelExport, isExporting, writtenFraction } = useFileExport();
  const isProgressVisible = useDelayedFlag(writtenFraction !== null, DURATIONS_MS.progressDelay);
  const { project } = selection;
  const plan = planResult.status === 'fulfilled' ? planResult.value : undefined;

  const preview = (
    <PreviewCard selection={selection} planResult={planResult} plannedFraction={plannedFraction} />
  );
  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        <TitleBar
          title={project ? 'Export' : BACKUP_TITLE}
          subtitle={project?.name ?? formatCount(library.projects.length, 'project')}
        />
        <ScrollView contentContainerStyle={styles.content}>
          {project && (
            <ExportOptions selection={selection} params={params} isDisabled={isProgressVisible} />
          )}
          {!isLandscape && preview}
          {planResult.status !== 'rejected' && <ExportNotices selection={selection} plan={plan} />}
        </ScrollView>
        {isProgressVisible ? (
          <ExportProgress fraction={writtenFraction ?? 0} onCancel={cancelExport} />
        ) : (
          <ExportButtons
            isDisabled={!plan || isExporting}
            onPress={(action) => plan && startExport(plan, action)}
          />
        )}
      </View>
      {isLandscape && (
        <ScrollView
          style={styles.pane}
          contentContainerStyle={[styles.sidePreview, { paddingBottom: bottomPadding }]}
        >
          {preview}
        </ScrollView>
      )}
    </View>
  );
}

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactElement {
  const library = useValueWhileFocused(useStores().libraryStore.library$);
  if (library.projects.length > 0) {
    return (
      <Screen>
        <ExportView library={library} params={route.params} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TitleBar title={BACKUP_TITLE} />
      <StatusView
        graphic="box-archive"
        title="Nothing to back up yet"
        message="Create a project first. A backup then holds all of your projects in one file."
      >
        <Button label="Go to Projects" onPress={() => navigation.popToTop()} />
      </StatusView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  content: { ...CONTENT_COLUMN_STYLE, flexGrow: 1, gap: 10, paddingTop: SPACING.xs },
  sidePreview: { flexGrow: 1, paddingTop: SPACING.md, paddingRight: SPACING.screen },
});
