import { useValue } from '@legendapp/state/react';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/tokens';
import { useStores } from '@/state/contexts';
import type { Overlay } from '@/state/overlayStore';

import { IsCoveredContext, OverlayContext } from './overlayContext';

function OverlayLayer({
  overlay: { id, element, isClosing },
  isCovered,
}: {
  overlay: Overlay;
  isCovered: boolean;
}): ReactElement {
  const { overlayStore } = useStores();
  const visibility = useSharedValue(0);

  useEffect(() => {
    if (!isClosing) {
      visibility.set(
        withTiming(1, { duration: DURATIONS_MS.overlayOpen, easing: Easing.out(Easing.cubic) }),
      );
      return undefined;
    }
    visibility.set(withTiming(0, { duration: DURATIONS_MS.overlayClose }));
    const timeoutId = setTimeout(() => overlayStore.removeOverlay(id), DURATIONS_MS.overlayClose);
    return () => clearTimeout(timeoutId);
  }, [id, isClosing, overlayStore, visibility]);

  const currentOverlay = useMemo(
    () => ({ visibility, isClosing, closeOverlay: () => overlayStore.closeOverlay(id) }),
    [id, isClosing, overlayStore, visibility],
  );
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      <OverlayContext value={currentOverlay}>{element}</OverlayContext>
    </View>
  );
}

/** Draws the open overlays above `children`, and hides all but the top layer from screen readers. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const overlays = useValue(useStores().overlayStore.overlays$.get);
  return (
    <>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
        <IsCoveredContext value={overlays.length > 0}>{children}</IsCoveredContext>
      </View>
      {overlays.map((overlay, index) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isCovered={index < overlays.length - 1} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
