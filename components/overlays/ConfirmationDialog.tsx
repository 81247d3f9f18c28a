import { type ReactElement, useCallback } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { createStylesHook } from '@/components/themeContext';
import { useInterpolatedStyle } from '@/components/worklets/animatedStyles';
import { RADII, SPACING } from '@/constants/tokens';
import { useStores } from '@/state/contexts';

import { Backdrop } from './Backdrop';
import { useCurrentOverlay } from './overlayContext';
import { OverlayTitle } from './OverlayTitle';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps extends Confirmation {
  onResult: (isConfirmed: boolean) => void;
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onResult,
}: ConfirmationDialogProps): ReactElement {
  const styles = useStyles();
  const { visibility, closeOverlay } = useCurrentOverlay();
  const opacityStyle = useInterpolatedStyle(visibility, 'opacity', [0, 1], [0, 1]);
  const scaleStyle = useInterpolatedStyle(visibility, 'scale', [0, 1], [0.94, 1]);

  function closeWithResult(isConfirmed: boolean): void {
    closeOverlay();
    onResult(isConfirmed);
  }

  return (
    <View style={styles.container}>
      <Backdrop onDismiss={() => closeWithResult(false)} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => closeWithResult(false)}
        style={[styles.dialog, opacityStyle, scaleStyle]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
          <OverlayTitle title={title} />
          <AppText variant="body" isCentred>
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={() => closeWithResult(false)}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => closeWithResult(true)}
            style={styles.button}
          />
        </View>
      </Animated.View>
    </View>
  );
}

/** Returns a function that shows a dialog and resolves with true if the user confirms. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { overlayStore } = useStores();
  return useCallback(
    (confirmation) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        overlayStore.openOverlay(<ConfirmationDialog {...confirmation} onResult={resolve} />);
      }),
    [overlayStore],
  );
}

const useStyles = createStylesHook(({ colours, shadows }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 336,
    maxHeight: '100%',
    gap: 18,
    padding: 22,
    borderRadius: RADII.bottomSheet,
    backgroundColor: colours.card,
    boxShadow: shadows.floating,
  },
  texts: { gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '45%' },
}));
