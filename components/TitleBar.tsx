import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TitleBarProps extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
  /** The first screen has a large title and no back button. */
  isRoot?: boolean;
  /** Spans a wide screen, as the grid does, instead of keeping to the content column. */
  isFullWidth?: boolean;
}

/** The top of every screen. Its children are the actions on the right. */
export function TitleBar({
  title,
  subtitle,
  isRoot = false,
  isFullWidth = false,
  children,
}: TitleBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, isRoot && styles.rootBar, !isFullWidth && styles.column]}>
      {!isRoot && (
        <IconButton
          label="Back"
          icon="chevron-left"
          variant="plain"
          size={SIZES.touchTarget}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isRoot ? 'topTitle' : 'screenTitle'}
          numberOfLines={1}
          allowFontScaling={!isRoot}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 2,
    paddingRight: 17,
    paddingVertical: SPACING.xs,
  },
  rootBar: { gap: 5, paddingLeft: SPACING.screen },
  column: { alignSelf: 'center', width: '100%', maxWidth: SIZES.maxContentWidth },
  titles: { flex: 1, paddingRight: SPACING.xs },
});
