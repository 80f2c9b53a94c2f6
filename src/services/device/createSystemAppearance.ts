import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import type { SystemAppearance } from '../../types/services';

/** Keeps the launch screen visible until `hideLaunchScreen` is called. */
export function createSystemAppearance(): SystemAppearance {
  void SplashScreen.preventAutoHideAsync();

  return {
    applyTheme({ mode, isDark, backgroundColor }) {
      Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
      void setBackgroundColorAsync(backgroundColor);
      // The style names the colour of the buttons.
      if (Platform.OS === 'android') NavigationBar.setStyle(isDark ? 'light' : 'dark');
    },
    hideLaunchScreen: () => SplashScreen.hide(),
  };
}
