import { type ReactElement, useEffect, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { DURATIONS_MS } from '@/constants/tokens';
import { useServices } from '@/state/contexts';

interface OverlayTitleProps {
  title: string;
  maxLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** An overlay's heading, which takes the screen reader's focus once the overlay has opened. */
export function OverlayTitle({ title, maxLineCount, style }: OverlayTitleProps): ReactElement {
  const { screenReader } = useServices();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (viewRef.current) screenReader.focusView(viewRef.current);
    }, DURATIONS_MS.overlayOpen);
    return () => clearTimeout(timeoutId);
  }, [screenReader]);
  return (
    <View ref={viewRef} accessible role="heading" style={style}>
      <AppText variant="screenTitle" isCentred numberOfLines={maxLineCount}>
        {title}
      </AppText>
    </View>
  );
}
