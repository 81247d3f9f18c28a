import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/tokens';

interface TitledCardProps extends PropsWithChildren {
  title: string;
  /** Secondary text on the right of the title. */
  detail?: string;
  /** Shown above the title. */
  graphic?: ReactNode;
}

/** A form card with a title line: a labelled control, or a preview of what saving will do. */
export function TitledCard({ title, detail, graphic, children }: TitledCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {graphic}
      <View style={styles.titleLine}>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
});
