import { ACCENT_NAMES } from '../types/settings';
import { getTintColor } from './palette';
import { createTheme } from './theme';

const MIN_CONTRAST = 4.5;

function parseChannels(color: string): number[] {
  return color.match(/\w{2}/g).map((hex) => Number.parseInt(hex, 16) / 255);
}

/** The WCAG relative luminance of `layers`, painted from first to last. */
function getLuminance(layers: string[]): number {
  const channels = layers
    .map(parseChannels)
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor: string, backgroundLayers: string[]): number {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  describe.each(ACCENT_NAMES)('with the %s accent', (accentName) => {
    const { colors } = createTheme(scheme, accentName, 'default');

    it.each([
      ['a link', colors.accent, [colors.background]],
      ['a link on a surface', colors.accent, [colors.surface]],
      ['a filled button', colors.onAccent, [colors.accent]],
      ['a tinted button in a sheet', colors.accent, [colors.card, colors.accentTint]],
      ['metadata of a new comment', colors.secondaryText, [colors.background, colors.accentTint]],
      ['the action of a toast', colors.inverseAccent, [colors.text]],
    ])('gives %s enough contrast', (_description, textColor, backgroundLayers) => {
      expect(getContrast(textColor, backgroundLayers)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });

  it.each(['secondaryText', 'success', 'warning', 'danger'] as const)(
    'gives a %s badge enough contrast',
    (colorName) => {
      const { colors } = createTheme(scheme, 'blue', 'default');

      expect(
        getContrast(colors[colorName], [colors.card, getTintColor(colors[colorName], scheme)]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});
