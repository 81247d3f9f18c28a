import type { Theme } from '@/constants/theme';

export type ButtonVariant =
  'primary' | 'secondary' | 'tinted' | 'neutral' | 'plain' | 'danger' | 'destructive';

interface ButtonColours {
  backgroundColor: string;
  contentColour: string;
  borderColor: string;
}

export function getButtonColours(theme: Theme, variant: ButtonVariant): ButtonColours {
  const { accent, colours } = theme;
  const red = theme.getPaletteTone('red');
  const fills = {
    primary: { backgroundColor: accent.solid, contentColour: accent.onSolid },
    secondary: { backgroundColor: colours.card, contentColour: colours.strongText },
    tinted: { backgroundColor: accent.tint, contentColour: accent.text },
    neutral: { backgroundColor: colours.controlFill, contentColour: colours.text },
    plain: { backgroundColor: 'transparent', contentColour: colours.text },
    danger: { backgroundColor: colours.card, contentColour: colours.dangerText },
    destructive: { backgroundColor: red.solid, contentColour: red.onSolid },
  };
  return {
    ...fills[variant],
    borderColor: variant === 'secondary' ? colours.divider : 'transparent',
  };
}
