import { type ReactElement, useEffect } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/components/themeContext';
import { useServices } from '@/state/contexts';

/** Shows and announces `message`; renders nothing without one. */
export function FieldError({
  message,
  style,
}: {
  message: string | undefined;
  style?: StyleProp<TextStyle>;
}): ReactElement | null {
  const { colours } = useTheme();
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announceMessage(message);
  }, [message, screenReader]);
  if (!message) return null;
  return (
    <AppText role="alert" variant="smallLabel" colour={colours.dangerText} style={style}>
      {message}
    </AppText>
  );
}
