import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useServices } from '../../contexts/ServicesContext';
import { useSetting } from '../../hooks/useSetting';
import { createPaperTheme } from '../../styles/libraryThemes';
import { baseColors, type ColorScheme } from '../../styles/palette';
import { createTheme } from '../../styles/theme';

/** Themes `children` with `scheme` and the reader's accent and text size. */
export function SchemeProvider({
  scheme,
  children,
}: PropsWithChildren<{ scheme: ColorScheme }>): ReactNode {
  const [accent] = useSetting('accent');
  const [textSize] = useSetting('textSize');
  const paperTheme = useMemo(
    () => createPaperTheme(createTheme(scheme, accent, textSize)),
    [scheme, accent, textSize],
  );
  return <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>;
}

/** Applies the theme setting to the app and to the system's own views. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { systemAppearance } = useServices();
  const [mode] = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? systemScheme : mode;

  useEffect(() => {
    systemAppearance.applyTheme({
      mode,
      isDark: scheme === 'dark',
      backgroundColor: baseColors[scheme].background,
    });
  }, [systemAppearance, mode, scheme]);

  return (
    <SchemeProvider scheme={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </SchemeProvider>
  );
}
