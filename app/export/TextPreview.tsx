import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/components/themeContext';
import { SPACING } from '@/constants/tokens';
import type { ExportFormat } from '@/domain/export/exportFormats';
import type { TextExcerpt } from '@/domain/export/lazyText';

import { indentJson } from './indentJson';

interface TextPreviewProps {
  excerpt: TextExcerpt;
  format: ExportFormat;
}

/** The start of a file. Long lines scroll sideways, and JSON is indented for reading. */
export function TextPreview({ excerpt, format }: TextPreviewProps): ReactElement {
  const { colours } = useTheme();
  const text = format === 'json' || format === 'xdts' ? indentJson(excerpt.text) : excerpt.text;
  return (
    <ScrollView nestedScrollEnabled tabIndex={0}>
      <ScrollView horizontal tabIndex={0}>
        <AppText variant="monoSecondary" colour={colours.strongText} style={styles.text}>
          {text.trim()}
          {!excerpt.isComplete && '…'}
        </AppText>
      </ScrollView>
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
