import { NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { AppEffects } from '../components/app/AppEffects';
import { SheetHost } from '../components/ui/SheetHost';
import { ToastHost } from '../components/ui/ToastHost';
import { useAppTheme } from '../hooks/useAppTheme';
import { createNavigationTheme } from '../styles/libraryThemes';
import { StackNavigator } from './StackNavigator';

export function NavigationRoot(): ReactNode {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <ToastHost>
        <SheetHost>
          <StackNavigator />
          {isReady && <AppEffects />}
        </SheetHost>
      </ToastHost>
    </NavigationContainer>
  );
}
