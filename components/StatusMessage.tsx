import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { useBottomPadding } from './hooks/useBottomPadding';
import { useScreenShape } from './hooks/useScreenShape';
import { IconBadge } from './IconBadge';
import { CONTENT_COLUMN_STYLE } from './Screen';

interface StatusMessageProps {
  title: string;
  message: string;
  /** An icon name, shown in a large badge of `tone`, or an illustration. */
  graphic: string | ReactElement;
  tone?: Tone;
  /** The actions to take next. */
  children?: ReactNode;
}

/**
 * A centred graphic, headline and explanation. A phone in landscape has no height for the graphic,
 * so an illustration moves to the side and an icon is omitted.
 */
export function StatusMessage({
  title,
  message,
  graphic,
  tone,
  children,
}: StatusMessageProps): ReactElement {
  const { isLandscape, isShort } = useScreenShape();
  const isCompact = isLandscape && isShort;
  return (
    <View style={[styles.message, isCompact && styles.sideBySide]}>
      {typeof graphic === 'string'
        ? !isCompact && <IconBadge icon={graphic} tone={tone} size={68} />
        : graphic}
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" isCentred>
          {title}
        </AppText>
        <AppText variant="body" isCentred style={styles.explanation}>
          {message}
        </AppText>
        {children !== undefined && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

/** An empty or error state that fills the screen. */
export function StatusView(props: StatusMessageProps): ReactElement {
  const { isShort } = useScreenShape();
  const paddingBottom = useBottomPadding() + (isShort ? 0 : SPACING.xl);
  return (
    <ScrollView contentContainerStyle={[styles.view, { paddingBottom }]}>
      <StatusMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xl },
  sideBySide: {
    flexDirection: 'row',

    justifyContent: 'center',
    columnGap: 40,
    paddingVertical: SPACING.md,
  },
  texts: { maxWidth: '100%', alignItems: 'center', gap: 6 },
  explanation: { maxWidth: 340 },
  view: { ...CONTENT_COLUMN_STYLE, flexGrow: 1, justifyContent: 'center' },
  actions: { width: 240, gap: 10, marginTop: 18 },
});
