import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import type { PaperTheme } from '../styles/libraryThemes';
import type { Theme } from '../styles/theme';
import { memoiseByObject } from '../utils/memoiseByObject';

export function useAppTheme(): Theme {
  return useTheme<PaperTheme>().appTheme;
}

/** Creates a hook that returns the stylesheet of the current theme, built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoiseByObject((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
