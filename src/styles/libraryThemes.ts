import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';
import { FONT_FAMILY } from './tokens';

/** Paper's provider also carries the app's theme, so that there is one theme context. */
export type PaperTheme = MD3Theme & { appTheme: Theme };

export function createPaperTheme(appTheme: Theme): PaperTheme {
  const { colors, scheme } = appTheme;
  // Importing `MD3DarkTheme` would bundle all of Paper, because its Babel plugin does not map it.
  return {
    ...DefaultTheme,
    appTheme,
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.separator,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.separator,
      outlineVariant: colors.separator,
      error: colors.danger,
    },
  };
}

export function createNavigationTheme({ colors, scheme }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILY, fontWeight: '400' },
      medium: { fontFamily: FONT_FAMILY, fontWeight: '500' },
      bold: { fontFamily: FONT_FAMILY, fontWeight: '700' },
      heavy: { fontFamily: FONT_FAMILY, fontWeight: '800' },
    },
  };
}
