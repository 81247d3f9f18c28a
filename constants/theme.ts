import { type AccentName, type ColorName, flavors } from '@catppuccin/palette';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import memoize from 'lodash/memoize';

import { findColourName } from '@/domain/columnDefaults';

extend([a11yPlugin, mixPlugin]);

const DARK_TEXT = '#11111b';
const WHITE = '#ffffff';
const TINT_OPACITY = 0.15;
/** WCAG's 4.5, plus a margin because `mix` blends in Lab while a screen composites in RGB. */
const MIN_TEXT_CONTRAST = 4.7;
/** Proportions of the strong text colour to try, in order, for text on a tint. */
const TEXT_MIX_RATIOS = [0.4, 0.5, 0.6, 0.7, 0.8];
/** WCAG's 3, with the same margin. */
const MIN_GRAPHIC_CONTRAST = 3.15;
const GRAPHIC_MIX_RATIOS = [0, 0.05, 0.1, 0.15, 0.2, 0.25, 0.3, ...TEXT_MIX_RATIOS];

/** The variants of one colour that the UI uses. */
export interface Tone {
  solid: string;
  onSolid: string;
  /** Translucent. */
  tint: string;
  /** Readable on `tint` and on every plain surface. */
  text: string;
  /** The colour closest to `solid` that is legible as an icon or as large text. */
  graphic: string;
}

interface ThemeColours {
  screen: string;
  bottomSheet: string;
  card: string;
  grid: string;
  ruler: string;
  strongText: string;
  text: string;
  secondaryText: string;
  placeholderText: string;
  dangerText: string;
  divider: string;
  controlFill: string;
  selectedControl: string;
  outline: string;
  backdrop: string;
  toast: string;
  lightLine: string;
  mediumLine: string;
  heavyLine: string;
}

export interface Theme {
  isDark: boolean;
  accentName: AccentName;
  colours: ThemeColours;
  shadows: { control: string; floating: string };
  accent: Tone;
  getPaletteTone: (name: ColorName) => Tone;
  /** Maps a stored Latte colour to this theme's flavour. Any other hex colour is used as it is. */
  getColumnTone: (storedColour: string) => Tone;
}

function createColours(isDark: boolean): ThemeColours {
  const palette = (isDark ? flavors.mocha : flavors.latte).colors;
  const createTranslucentColour = (opacity: number): string =>
    colord(isDark ? WHITE : '#000000')
      .alpha(opacity)
      .toRgbString();
  return {
    screen: palette.base.hex,
    bottomSheet: palette.mantle.hex,
    card: isDark ? palette.surface0.hex : WHITE,
    grid: isDark ? palette.mantle.hex : WHITE,
    ruler: createTranslucentColour(0.02),
    strongText: isDark ? WHITE : DARK_TEXT,
    text: palette.text.hex,
    secondaryText: palette.subtext1.hex,
    placeholderText: palette.subtext0.hex,
    dangerText: palette.red.hex,
    divider: createTranslucentColour(0.08),
    controlFill: createTranslucentColour(isDark ? 0.07 : 0.05),
    selectedControl: isDark ? palette.surface2.hex : WHITE,
    outline: palette.overlay1.hex,
    backdrop: `rgba(0, 0, 0, ${isDark ? 0.55 : 0.35})`,
    toast: isDark ? palette.surface1.hex : flavors.mocha.colors.base.hex,
    lightLine: createTranslucentColour(0.05),
    mediumLine: createTranslucentColour(0.22),
    heavyLine: palette.overlay1.hex,
  };
}

function createTone(colour: string, colours: ThemeColours): Tone {
  const solid = colord(colour).alpha(1);
  const tintedSurfaces = [colours.card, colours.bottomSheet].map((surface) =>
    colord(surface).mix(solid, TINT_OPACITY),
  );
  const findLegibleMix = (ratios: readonly number[], minContrast: number): string =>
    ratios
      .map((ratio) => solid.mix(colours.strongText, ratio))
      .find((mix) => tintedSurfaces.every((surface) => mix.contrast(surface) >= minContrast))
      ?.toHex() ?? colours.strongText;
  return {
    solid: solid.toHex(),
    onSolid: solid.contrast(DARK_TEXT) >= solid.contrast(WHITE) ? DARK_TEXT : WHITE,
    tint: solid.alpha(TINT_OPACITY).toRgbString(),
    text: findLegibleMix(TEXT_MIX_RATIOS, MIN_TEXT_CONTRAST),
    graphic: findLegibleMix(GRAPHIC_MIX_RATIOS, MIN_GRAPHIC_CONTRAST),
  };
}

function createTheme(isDark: boolean, accentName: AccentName): Theme {
  const palette = (isDark ? flavors.mocha : flavors.latte).colors;
  const colours = createColours(isDark);
  const getPaletteTone = memoize((name: ColorName) => createTone(palette[name].hex, colours));
  const getColumnTone = memoize((storedColour: string) => {
    const name = findColourName(storedColour);
    return name ? getPaletteTone(name) : createTone(storedColour, colours);
  });
  return {
    isDark,
    accentName,
    colours,
    shadows: {
      control: '0 1px 3px rgba(0, 0, 0, 0.14)',
      floating: `0 6px 20px rgba(0, 0, 0, ${isDark ? 0.4 : 0.14})`,
    },
    accent: getPaletteTone(accentName),
    getPaletteTone,
    getColumnTone,
  };
}

/** Returns the same object for the same arguments, so that styles can be cached per theme. */
export const getTheme = memoize(createTheme, (isDark, accentName) => `${isDark}/${accentName}`);
