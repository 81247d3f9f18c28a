import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { useExclusiveAction } from '@/components/hooks/useExclusiveAction';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenFooter } from '@/components/ScreenFooter';
import { StatusView } from '@/components/StatusMessage';
import { TitleBar } from '@/components/TitleBar';
import type { Backup } from '@/domain/backup/backupFormat';
import { restoreBackup } from '@/domain/backup/restoreBackup';
import { formatCount } from '@/domain/text';
import { useStores } from '@/state/contexts';

import { BackupProblems } from './BackupProblems';
import { BackupSummary } from './BackupSummary';
import { type BackupFileState, useBackupFile } from './useBackupFile';

function BackupFileView({ state }: { state: BackupFileState }): ReactElement {
  switch (state.status) {
    case 'unselected':
      return (
        <StatusView
          graphic="folder-open"
          title="Choose a backup"
          message="Pick a JSON file exported from Holdline. It is checked before anything is added."
        />
      );
    case 'validating':
      return (
        <StatusView
          graphic="magnifying-glass"
          title="Checking the backup"
          message="Nothing is added until you confirm."
        >
          <ProgressBar label="Checking the backup" fraction={state.fraction} />
        </StatusView>
      );
    case 'validated':
      return state.validation.isValid ? (
        <BackupSummary backup={state.validation.backup} />
      ) : (
        <BackupProblems problems={state.validation.problems} />
      );
  }
}

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const { libraryStore, toastStore } = useStores();
  const { isNarrow } = useScreenShape();
  const [state, chooseFile] = useBackupFile();
  const backup =
    state.status === 'validated' && state.validation.isValid ? state.validation.backup : null;
  const restoreLabel =
    backup?.projects.length === 1 ? 'Restore as new project' : 'Restore as new projects';

  const [restoreProjects, isRestoring] = useExclusiveAction(async (validBackup: Backup) => {
    // After a restore, the button can still be tapped until the next screen has covered it.
    if (!navigation.isFocused()) return;
    const changeSet = await libraryStore.editLibrary((library, { createId }) =>
      restoreBackup(library, validBackup, createId),
    );
    const projects = changeSet?.projects?.inserted ?? [];
    if (!projects[0]) return;
    toastStore.showToast({ message: `Restored ${formatCount(projects.length, 'project')}` });
    if (!navigation.isFocused()) return;
    if (projects.length === 1) navigation.replace('Scenes', { projectId: projects[0].id });
    else navigation.goBack();
  });

  return (
    <Screen>
      <TitleBar
        title="Restore backup"
        subtitle={state.status === 'unselected' ? undefined : state.fileName}
      />
      <BackupFileView state={state} />
      <ScreenFooter>
        <Button
          label="Cancel"
          variant="secondary"
          isDisabled={isRestoring}
          onPress={() => navigation.goBack()}
        />
        {backup ? (
          <Button
            label={isNarrow ? 'Restore' : restoreLabel}
            accessibleName={restoreLabel}
            isDisabled={isRestoring}
            onPress={() => restoreProjects(backup)}
            style={styles.mainButton}
          />
        ) : (
          <Button
            label={state.status === 'unselected' ? 'Choose a file' : 'Choose another file'}
            isDisabled={state.status === 'validating'}
            onPress={chooseFile}
            style={styles.mainButton}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ mainButton: { flex: 1 } });
