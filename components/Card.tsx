import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';

import { createStylesHook } from './themeContext';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** A card whose children are rows, with a divider between each pair. */
export function RowCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.rowCard}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface RowCardItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list; consecutive items look like a single `RowCard`. */
export function RowCardItem({ isFirst, isLast, children }: RowCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.rowCard, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colours.lightLine,
    backgroundColor: colours.card,
  },
  rowCard: { paddingVertical: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colours.divider },
}));
