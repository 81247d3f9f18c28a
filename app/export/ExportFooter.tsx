import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useAsyncResult } from '@/components/hooks/useAsyncResult';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenFooter } from '@/components/ScreenFooter';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/state/contexts';

import type { ExportAction } from './useFileExport';

interface ExportProgressProps {
  fraction: number;
  onCancel: () => void;
}

export function ExportProgress({ fraction, onCancel }: ExportProgressProps): ReactElement {
  return (
    <ScreenFooter>
      <View style={styles.progress}>
        <AppText variant="smallLabel">{`Exporting… ${Math.round(fraction * 100)}%`}</AppText>
        <ProgressBar label="Exporting" fraction={fraction} />
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </ScreenFooter>
  );
}

interface ExportButtonsProps {
  isDisabled: boolean;
  onPress: (action: ExportAction) => void;
}

export function ExportButtons({ isDisabled, onPress }: ExportButtonsProps): ReactElement {
  const sharing = useAsyncResult(useServices().fileExporter.isSharingAvailable);
  const { isNarrow } = useScreenShape();
  const canShare = sharing.status !== 'fulfilled' || sharing.value;
  return (
    <ScreenFooter>
      <Button
        label="Save to files"
        icon={isNarrow ? undefined : 'folder'}
        variant={canShare ? 'secondary' : 'primary'}
        isDisabled={isDisabled}
        onPress={() => onPress('save')}
        style={styles.button}
      />
      {canShare && (
        <Button
          label="Share"
          icon={isNarrow ? undefined : 'arrow-up-from-bracket'}
          isDisabled={isDisabled}
          onPress={() => onPress('share')}
          style={styles.button}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: 'center', gap: 6, paddingRight: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
