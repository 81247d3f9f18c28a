import upperFirst from 'lodash/upperFirst';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SIZES, SPACING } from '@/constants/tokens';

interface PanelHeaderProps extends PropsWithChildren {
  columnName: string;
  /** Follows the column's name, and is never cut off. */
  position: string;
  /** Without one, `position` takes the second line. */
  subtitle?: string;
  onDone: () => void;
}

export function PanelHeader({
  columnName,
  position,
  subtitle,
  onDone,
  children,
}: PanelHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View
        accessible
        role="heading"
        aria-label={`${columnName} · ${position}`}
        style={styles.titles}
      >
        <View style={styles.titleLine}>
          <AppText
            variant="button"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.columnName}
          >
            {columnName}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="button"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.position}
            >{`\u00a0· ${position}`}</AppText>
          )}
        </View>
        <AppText variant="secondary" numberOfLines={1} allowFontScaling={false}>
          {subtitle ?? upperFirst(position)}
        </AppText>
      </View>
      {children}
      <Button label="Done" variant="secondary" onPress={onDone} style={styles.doneButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titles: { flex: 1, paddingLeft: SPACING.xs },
  titleLine: { flexDirection: 'row', overflow: 'hidden' },
  columnName: { flexShrink: 1 },
  position: { flexShrink: 0 },
  doneButton: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
});
