import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

/** A heading above a card. */
export function TitledSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10, paddingTop: 6 } });
