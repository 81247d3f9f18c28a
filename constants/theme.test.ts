import { colord } from 'colord';

import { ACCENT_NAMES } from './palette';
import { getTheme } from './theme';

/** Composites the translucent `colour` over `surface`, as a screen does. */
function compositeColour(colour, surface) {
  const { a: alpha, ...foreground } = colord(colour).toRgb();
  const background = colord(surface).toRgb();
  const blendChannel = (channel) => foreground[channel] * alpha + background[channel] * (1 - alpha);
  return { r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') };
}

describe.each([false, true])('with isDark %s', (isDark) => {
  const { colours, getPaletteTone, getColumnTone } = getTheme(isDark, 'peach');
  const tones = [
    ...ACCENT_NAMES.map((name) => getPaletteTone(name)),
    ...['#fff', '#000', '#ffff00'].map((hex) => getColumnTone(hex)),
  ];
  const surfaces = [colours.screen, colours.bottomSheet, colours.card, colours.grid];

  it.each([
    ['text', 4.5],
    ['graphic', 3],
  ])('keeps the %s colour on every tint at a contrast of %d', (variant, minContrast) => {
    const contrasts = tones.flatMap((tone) =>
      surfaces.map((surface) =>
        colord(tone[variant]).contrast(compositeColour(tone.tint, surface)),
      ),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(minContrast);
  });

  it('keeps text on every solid colour at a contrast of 4.5', () => {
    expect(
      Math.min(...tones.map(({ onSolid, solid }) => colord(onSolid).contrast(solid))),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

it('shows a stored Latte colour as its Mocha counterpart in the dark theme', () => {
  expect(getTheme(true, 'peach').getColumnTone('#8839ef').solid).toBe('#cba6f7');
});
