import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useTheme } from './themeContext';

/** A line of advice beside an icon. */
export function Notice({
  message,
  isWarning = false,
}: {
  message: string;
  isWarning?: boolean;
}): ReactElement {
  const { colours, getPaletteTone } = useTheme();
  const colour = isWarning ? getPaletteTone('yellow').text : colours.secondaryText;
  return (
    <View style={styles.notice}>
      <View style={styles.icon}>
        <Icon name={isWarning ? 'triangle-exclamation' : 'circle-info'} size={13} colour={colour} />
      </View>
      <AppText variant="secondary" colour={colour} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10 },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
