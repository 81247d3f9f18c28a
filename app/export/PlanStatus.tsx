import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useDelayedFlag } from '@/components/hooks/useDelayedFlag';
import { ProgressBar } from '@/components/ProgressBar';
import { StatusMessage } from '@/components/StatusMessage';
import { DURATIONS_MS, SPACING } from '@/constants/tokens';
import { describeExportRefusal } from '@/helpers/exportMessages';

import type { ExportSelection } from './useExportSelection';

export function PlanProgress({ fraction }: { fraction: number }): ReactElement | null {
  if (!useDelayedFlag(true, DURATIONS_MS.progressDelay)) return null;
  return (
    <View style={[styles.status, styles.progress]}>
      <AppText variant="body" isCentred>
        Preparing the preview…
      </AppText>
      <ProgressBar label="Preparing the preview" fraction={fraction} />
    </View>
  );
}

/** Offers the next smaller scope, if there is one. */
function SmallerScopeButton({ selection }: { selection: ExportSelection }): ReactElement | null {
  const { project, scene, scenes, pickProject, pickScene } = selection;
  if (!project)
    return <Button label="Back up one project" variant="tinted" onPress={pickProject} />;
  if (scene || scenes.length < 2) return null;
  return <Button label="Export one scene" variant="tinted" onPress={pickScene} />;
}

interface PlanFailureProps {
  selection: ExportSelection;
  error: unknown;
  onRetry: () => void;
}

export function PlanFailure({ selection, error, onRetry }: PlanFailureProps): ReactElement {
  const refusal = describeExportRefusal(error);
  return (
    <View style={styles.status}>
      <StatusMessage
        graphic="triangle-exclamation"
        title={refusal?.title ?? 'The export couldn’t be prepared'}
        message={refusal?.message ?? 'Nothing was changed. Please try again.'}
      />
      {refusal ? (
        <SmallerScopeButton selection={selection} />
      ) : (
        <Button label="Retry" icon="rotate-right" variant="tinted" onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.screen,
  },
  progress: { gap: SPACING.md },
});
