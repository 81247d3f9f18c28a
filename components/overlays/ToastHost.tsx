import { useValue } from '@legendapp/state/react';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { useFloatingBarInset } from '@/components/FloatingBar';
import { Icon } from '@/components/Icon';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { getTheme } from '@/constants/theme';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useServices, useStores } from '@/state/contexts';
import type { Toast } from '@/state/toastStore';

const TOAST_TIMEOUT_MS = 4_000;
const ERROR_TIMEOUT_MS = 8_000;
const SAVING_TOAST: Toast = { message: 'Saving…' };

/** Returns the current toast, announces it, and dismisses it after its timeout. */
function useTimedToast(): Toast | null {
  const { screenReader } = useServices();
  const { toastStore } = useStores();
  const toast = useValue(toastStore.toast$.get);
  useEffect(() => {
    if (!toast) return undefined;
    screenReader.announceMessage(toast.message);
    const timeoutId = setTimeout(
      toastStore.dismissToast,
      toast.isError ? ERROR_TIMEOUT_MS : TOAST_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [screenReader, toast, toastStore]);
  return toast;
}

/** Shows the current toast, or "Saving…" during a slow edit, above the bars, panels and keyboard. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  // The pill is dark in both themes.
  const { accent, colours } = getTheme(true, useTheme().accentName);
  const { toastStore, libraryStore } = useStores();
  const timedToast = useTimedToast();
  const isSaving = useValue(libraryStore.isEditSlow$.get);
  const panelHeight = useValue(toastStore.panelHeight$.get);
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const bottom = Math.max(useFloatingBarInset(), panelHeight + keyboardHeight + SPACING.md);

  const toast = isSaving ? SAVING_TOAST : timedToast;
  if (!toast) return null;

  function handleUndo(): void {
    toastStore.dismissToast();
    toast?.onUndo?.();
  }

  return (
    <View style={[styles.host, { bottom }]}>
      <View
        role={toast.isError ? 'alert' : 'status'}
        style={[styles.pill, !toast.onUndo && styles.inertPill]}
      >
        {isSaving && <ActivityIndicator aria-hidden color={accent.solid} />}
        {toast.isError && (
          <Icon name="triangle-exclamation" size={14} colour={colours.dangerText} />
        )}
        <AppText variant="smallLabel" colour={colours.strongText} style={styles.message}>
          {toast.message}
        </AppText>
        {toast.onUndo && (
          <Touchable onPress={handleUndo} style={styles.undoButton}>
            <AppText variant="smallButton" colour={accent.text}>
              Undo
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colours, shadows }) => ({
  host: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 18,
    borderRadius: RADII.card,
    backgroundColor: colours.toast,
    boxShadow: shadows.floating,
  },
  inertPill: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
  undoButton: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
