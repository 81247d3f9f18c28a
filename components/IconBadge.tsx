import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Icon } from './Icon';
import { useTheme } from './themeContext';

interface IconBadgeProps {
  icon: string;
  /** Defaults to the accent. */
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone, size = 32 }: IconBadgeProps): ReactElement {
  const { accent } = useTheme();
  const { tint, graphic } = tone ?? accent;
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * 0.36, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.44)} colour={graphic} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
