import { DARK_THEME, LIGHT_THEME } from '../../src/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the sRGB channels, from 0 to 1, of `#RRGGBB` or `#RRGGBBAA` layers drawn over each other. */
function composeLayers(layers) {
  return layers.reduce(
    (below, hex) => {
      const [red, green, blue, alpha = 1] = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
      return [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

function calculateLuminance(layers) {
  const [red, green, blue] = composeLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor, ...backgroundLayers) {
  const luminances = [calculateLuminance([textColor]), calculateLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([DARK_THEME, LIGHT_THEME])('the $colorScheme theme', ({ colors, tones }) => {
  test.each(['background', 'card', 'raised', 'tabBar'])('has legible text on %s', (surface) => {
    expect(calculateContrast(colors.text, colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    expect(calculateContrast(colors.secondaryText, colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('has a legible label on the main action', () => {
    expect(calculateContrast(colors.onAction, colors.action)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each(Object.keys(tones))('with the tone %s', (name) => {
    const { foreground, fill, tint, cardTint } = tones[name];

    test.each([
      ['a raised surface', [colors.raised]],
      ['a pill on the background', [colors.background, tint]],
      ['a pill on a card', [colors.card, tint]],
      ['a pill on a tinted card', [colors.background, cardTint, tint]],
    ])('is legible on %s', (_description, layers) => {
      expect(calculateContrast(foreground, ...layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test('has legible text on its fill', () => {
      expect(calculateContrast(colors.onFill, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });
});
