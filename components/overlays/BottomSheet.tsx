import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeasuredSize } from '@/components/hooks/useMeasuredSize';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { IconButton } from '@/components/IconButton';
import { createStylesHook } from '@/components/themeContext';
import { useInterpolatedStyle } from '@/components/worklets/animatedStyles';
import { createDragDownGesture } from '@/components/worklets/gestures';
import { RADII, SIZES, SPACING } from '@/constants/tokens';

import { Backdrop } from './Backdrop';
import { useCurrentOverlay } from './overlayContext';
import { OverlayTitle } from './OverlayTitle';

const HEADER_BUTTON_SIZE = 46;
const MIN_DISMISS_DISTANCE = 90;
const MIN_DISMISS_VELOCITY = 800;

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  /** The round button on the right of the title. */
  primaryAction?: { label: string; onPress: () => void };
  /** Called on Close, a backdrop press, a downward drag or the back button. Defaults to closing. */
  onDismiss?: () => void;
}

/** Open with `overlayStore.openOverlay`. Its child is a `BottomSheetScrollView` or a list. */
export function BottomSheet({
  title,
  primaryAction,
  onDismiss,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { visibility, isClosing, closeOverlay } = useCurrentOverlay();
  const [{ height }, handleLayout] = useMeasuredSize(useWindowDimensions());
  const slideStyle = useInterpolatedStyle(visibility, 'translateY', [0, 1], [height, 0]);
  const requestDismissal = onDismiss ?? closeOverlay;

  const handleDragRelease = useStableCallback((distance: number, velocity: number) => {
    visibility.set(withTiming(1));
    if (distance > MIN_DISMISS_DISTANCE || velocity > MIN_DISMISS_VELOCITY) requestDismissal();
  });
  const dragGesture = useMemo(
    () => createDragDownGesture(visibility, height, handleDragRelease),
    [handleDragRelease, height, visibility],
  );

  return (
    <>
      <Backdrop onDismiss={requestDismissal} />
      <View style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents={isClosing ? 'none' : 'box-none'}
          style={styles.keyboardArea}
        >
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={requestDismissal}
            onLayout={handleLayout}
            style={[styles.surface, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.dragHandle} />
                <View style={styles.header}>
                  <IconButton
                    label="Close"
                    icon="xmark"
                    variant="secondary"
                    size={HEADER_BUTTON_SIZE}
                    onPress={requestDismissal}
                  />
                  <OverlayTitle title={title} maxLineCount={2} style={styles.title} />
                  <View style={styles.primaryAction}>
                    {primaryAction && (
                      <IconButton
                        {...primaryAction}
                        icon="check"
                        variant="primary"
                        size={HEADER_BUTTON_SIZE}
                      />
                    )}
                  </View>
                </View>
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  container: { flex: 1, pointerEvents: 'box-none' },
  keyboardArea: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  surface: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    borderTopLeftRadius: RADII.bottomSheet,
    borderTopRightRadius: RADII.bottomSheet,
    backgroundColor: colours.bottomSheet,
    boxShadow: `0 0 0 1px ${colours.divider}`,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colours.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: 6,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  primaryAction: { width: HEADER_BUTTON_SIZE },
}));
