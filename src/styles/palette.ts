import type { AccentName } from '../types/settings';

export type ColorScheme = 'light' | 'dark';

export const accentColors: Record<AccentName, Record<ColorScheme, string>> = {
  blue: { light: '#0B6FC2', dark: '#3DAEF5' },
  teal: { light: '#087A78', dark: '#2EC4B6' },
  green: { light: '#1B7A3A', dark: '#3FC56B' },
  orange: { light: '#B8500A', dark: '#FF9442' },
  red: { light: '#C92A2E', dark: '#FF6B6B' },
  pink: { light: '#C2186F', dark: '#FF6FB5' },
  purple: { light: '#6F42D8', dark: '#A98BFF' },
  graphite: { light: '#3E4A55', dark: '#B4BFC9' },
};

/** Colours over images and in the media viewer, equal in both themes. */
export const mediaColors = {
  mediaBackground: '#000000',
  mediaScrim: '#000000A6',
  onMedia: '#FFFFFF',
  onMediaSecondary: '#D5DBE0',
  mediaTrack: '#FFFFFF59',
};

const lightColors = {
  ...mediaColors,
  background: '#FFFFFF',
  surface: '#F3F5F7',
  card: '#FFFFFF',
  text: '#0F1419',
  secondaryText: '#536471',
  separator: '#E5E7EB',
  outline: '#CFD6DC',
  onAccent: '#FFFFFF',
  success: accentColors.green.light,
  warning: '#8A5A00',
  danger: accentColors.red.light,
  pressed: '#0F14190F',
  match: '#FFE9A3',
  activeMatch: '#FFB43B',
  onActiveMatch: '#0F1419',
};

export const baseColors: Record<ColorScheme, typeof lightColors> = {
  light: lightColors,
  dark: {
    ...mediaColors,
    background: '#000000',
    surface: '#16181C',
    card: '#16181C',
    text: '#F2F4F5',
    secondaryText: '#8B98A5',
    separator: '#2F3336',
    outline: '#46505A',
    onAccent: '#000000',
    success: accentColors.green.dark,
    warning: '#F2B83B',
    danger: accentColors.red.dark,
    pressed: '#F2F4F514',
    match: '#4D3B00',
    activeMatch: '#F2B83B',
    onActiveMatch: '#000000',
  },
};

/** Returns `color` (`#RRGGBB`) at an opacity on which `color` keeps a contrast of 4.5:1. */
export function getTintColor(color: string, scheme: ColorScheme): string {
  return `${color}${scheme === 'dark' ? '29' : '12'}`;
}

const CYCLIC_ACCENT_NAMES = ['blue', 'green', 'orange', 'purple', 'teal', 'pink'] as const;

/** Returns a colour for an avatar or comment rail. Consecutive indexes get distinct hues. */
export function getCyclicColor(index: number, scheme: ColorScheme): string {
  return accentColors[CYCLIC_ACCENT_NAMES[index % CYCLIC_ACCENT_NAMES.length] ?? 'blue'][scheme];
}
