import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { useBottomPadding } from './hooks/useBottomPadding';
import { IconBadge } from './IconBadge';
import { CONTENT_COLUMN_STYLE } from './Screen';

interface StatusMessageProps {
  title: string;
  message: string;
  /** An icon name, shown in a large badge of `tone`, or an illustration. */
  graphic: string | ReactElement;
  tone?: Tone;
}

/** A centred graphic, headline and explanation. */
export function StatusMessage({ title, message, graphic, tone }: StatusMessageProps): ReactElement {
  return (
    <View style={styles.message}>
      {typeof graphic === 'string' ? <IconBadge icon={graphic} tone={tone} size={68} /> : graphic}
      <AppText role="heading" variant="headline" isCentred style={styles.title}>
        {title}
      </AppText>
      <AppText variant="body" isCentred style={styles.explanation}>
        {message}
      </AppText>
    </View>
  );
}

/** An empty or error state that fills the screen. Its children are the actions to take next. */
export function StatusView({
  children,
  ...messageProps
}: PropsWithChildren<StatusMessageProps>): ReactElement {
  const bottomPadding = useBottomPadding();
  return (
    <ScrollView
      contentContainerStyle={[styles.view, { paddingBottom: bottomPadding + 2 * SPACING.xl }]}
    >
      <StatusMessage {...messageProps} />
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 6, paddingVertical: SPACING.xl },
  title: { marginTop: 10 },
  explanation: { maxWidth: 340 },
  view: { ...CONTENT_COLUMN_STYLE, flexGrow: 1, justifyContent: 'center' },
  actions: { alignSelf: 'center', width: 240, gap: 10 },
});
