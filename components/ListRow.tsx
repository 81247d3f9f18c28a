import compact from 'lodash/compact';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { useTheme } from './themeContext';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColour?: string;
  subtitle?: string;
  icon?: string;
  tone?: Tone;
  /** Text on the right. Unlike `accessory`, it is part of the accessible name. */
  value?: string;
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Makes a pressable row a switch with this state. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  titleColour,
  subtitle,
  icon,
  tone,
  value,
  accessory,
  hasChevron,
  onPress,
  isDisabled,
  isChecked,
}: ListRowProps): ReactElement {
  const { colours } = useTheme();
  const content = (
    <>
      {icon !== undefined && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="label" colour={titleColour}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {value !== undefined && <AppText variant="secondary">{value}</AppText>}
      {accessory}
      {hasChevron && <Icon name="chevron-right" size={12} colour={colours.secondaryText} />}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={compact([title, subtitle, value]).join(', ')}
      aria-checked={isChecked}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
});
