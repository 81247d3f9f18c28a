import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 } as const;

export const RADII = {
  exposure: 7,
  control: 12,
  button: 14,
  card: 22,
  bottomSheet: 26,
  pill: 999,
} as const;

export const SIZES = {
  touchTarget: 44,
  floatingButton: 60,
  /** Lists and bottom sheets are centred at this width on wider screens. */
  maxContentWidth: 560,
} as const;

export const DURATIONS_MS = {
  overlayOpen: 260,
  overlayClose: 220,
  longPress: 350,
  /** Work that finishes sooner shows no progress indicator. */
  progressDelay: 300,
} as const;

/** One family per weight: Android ignores `fontWeight` for fonts that are loaded at run time. */
export const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'SpaceMono_400Regular',
  monoBold: 'SpaceMono_700Bold',
} as const;

export const TYPOGRAPHY = {
  topTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  screenTitle: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: -0.3,
  },
  cardTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  input: { fontFamily: FONT_FAMILIES.medium, fontSize: 18 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22 },
  smallButton: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 15 },
  monoSecondary: { fontFamily: FONT_FAMILIES.mono, fontSize: 13, lineHeight: 18 },
  monoValue: { fontFamily: FONT_FAMILIES.monoBold, fontSize: 16 },
  monoTitle: { fontFamily: FONT_FAMILIES.monoBold, fontSize: 20, lineHeight: 26 },
  monoDisplay: { fontFamily: FONT_FAMILIES.monoBold, fontSize: 46, lineHeight: 56 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** How far the system's text size may enlarge text outside the grid. */
export const MAX_FONT_SCALE = 1.5;
