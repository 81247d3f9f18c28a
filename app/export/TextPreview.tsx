import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/components/themeContext';
import { SPACING } from '@/constants/tokens';
import type { TextExcerpt } from '@/domain/export/lazyText';

interface TextPreviewProps {
  excerpt: TextExcerpt;
  /** A table's lines scroll sideways instead of wrapping. */
  isTable: boolean;
}

export function TextPreview({ excerpt, isTable }: TextPreviewProps): ReactElement {
  const { colours } = useTheme();
  const text = (
    <AppText variant="monoSecondary" colour={colours.strongText} style={styles.text}>
      {excerpt.text.trim()}
      {!excerpt.isComplete && '…'}
    </AppText>
  );
  return (
    <ScrollView nestedScrollEnabled tabIndex={0}>
      {isTable ? (
        <ScrollView horizontal tabIndex={0}>
          {text}
        </ScrollView>
      ) : (
        text
      )}
      {!excerpt.isComplete && (
        <AppText variant="secondary" isCentred style={styles.ending}>
          The preview ends here. The file continues.
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  text: { padding: SPACING.lg, fontSize: 12 },
  ending: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
