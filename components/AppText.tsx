import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '@/constants/tokens';

import { useTheme } from './themeContext';

const SECONDARY_VARIANTS: ReadonlySet<TextVariant> = new Set([
  'body',
  'secondary',
  'monoSecondary',
]);

interface AppTextProps extends TextProps {
  variant: TextVariant;
  /** Defaults to the secondary text colour for running text, and to the strong one otherwise. */
  colour?: string;
  isCentred?: boolean;
}

export function AppText({
  variant,
  colour,
  isCentred,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colours } = useTheme();
  const defaultColour = SECONDARY_VARIANTS.has(variant)
    ? colours.secondaryText
    : colours.strongText;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colour ?? defaultColour },
        isCentred && styles.centred,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centred: { textAlign: 'center' } });
