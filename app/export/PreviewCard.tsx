import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { AsyncResult } from '@/components/hooks/useAsyncResult';
import { createStylesHook } from '@/components/themeContext';
import { SPACING } from '@/constants/tokens';
import type { ExportFormat } from '@/domain/export/exportFormats';
import type { ExportPlan } from '@/domain/export/exportPlan';

import { PagePreview } from './PagePreview';
import { PlanFailure, PlanProgress } from './PlanStatus';
import { TextPreview } from './TextPreview';
import type { ExportSelection } from './useExportSelection';

function FilePreview({ plan, format }: { plan: ExportPlan; format: ExportFormat }): ReactElement {
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useState(0);
  const { file, preview, sizeCaption } = plan;
  return (
    <>
      <View style={styles.viewport}>
        <View style={StyleSheet.absoluteFill}>
          {preview.type === 'pages' ? (
            <PagePreview
              document={preview.document}
              pageIndex={pageIndex}
              onChangePage={setPageIndex}
            />
          ) : (
            <TextPreview excerpt={preview.excerpt} format={format} />
          )}
        </View>
      </View>
      <View style={styles.caption}>
        <AppText variant="smallLabel" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {file.name}
        </AppText>
        <AppText variant="secondary">
          {pageIndex > 0 ? `${pageIndex + 1} of ${sizeCaption}` : sizeCaption}
        </AppText>
      </View>
    </>
  );
}

interface PreviewCardProps {
  selection: ExportSelection;
  planResult: AsyncResult<ExportPlan>;
  plannedFraction: number;
}

/** Takes the height that the screen's other content leaves. */
export function PreviewCard({
  selection,
  planResult,
  plannedFraction,
}: PreviewCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {planResult.status === 'pending' && <PlanProgress fraction={plannedFraction} />}
      {planResult.status === 'rejected' && (
        <PlanFailure
          selection={selection}
          error={planResult.error}
          onRetry={planResult.retryLoad}
        />
      )}
      {planResult.status === 'fulfilled' && (
        <FilePreview plan={planResult.value} format={selection.format} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  card: {
    flexGrow: 1,
    minHeight: 220,
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: 'hidden',
  },
  viewport: { flexGrow: 1, backgroundColor: colours.bottomSheet },
  caption: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  name: { flex: 1 },
}));
