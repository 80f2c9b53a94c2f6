import type { TextStyle } from 'react-native';
import type { AccentName, TextSize } from '../types/settings';
import { accentColors, baseColors, getTintColor, type ColorScheme } from './palette';
import { FONT_FAMILY, textVariants, type TextVariant } from './tokens';

type ThemeColors = (typeof baseColors)[ColorScheme] & {
  accent: string;
  accentTint: string;
  /** The accent on a surface of the text colour, such as a toast. */
  inverseAccent: string;
};
type ScaledTextStyle = TextStyle & { fontSize: number; lineHeight: number };

export type ColorName = keyof ThemeColors;

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  text: Record<TextVariant, ScaledTextStyle>;
}

const TEXT_SCALES: Record<TextSize, number> = {
  small: 0.92,
  default: 1,
  large: 1.1,
  extraLarge: 1.2,
  largest: 1.35,
};

function scaleTextVariants(scale: number): Theme['text'] {
  const entries = Object.entries(textVariants).map(([variant, style]) => [
    variant,
    {
      ...style,
      fontFamily: FONT_FAMILY,
      fontSize: Math.round(style.fontSize * scale),
      lineHeight: Math.round(style.lineHeight * scale),
    },
  ]);
  return Object.fromEntries(entries) as Theme['text'];
}

export function createTheme(
  scheme: ColorScheme,
  accentName: AccentName,
  textSize: TextSize,
): Theme {
  const accent = accentColors[accentName][scheme];
  return {
    scheme,
    colors: {
      ...baseColors[scheme],
      accent,
      accentTint: getTintColor(accent, scheme),
      inverseAccent: accentColors[accentName][scheme === 'dark' ? 'light' : 'dark'],
    },
    text: scaleTextVariants(TEXT_SCALES[textSize]),
  };
}
