import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { StackRoutes, TabRoutes } from '../navigation/routes';

type RouteArguments = {
  [Name in keyof StackRoutes]: undefined extends StackRoutes[Name]
    ? [name: Name]
    : [name: Name, params: StackRoutes[Name]];
}[keyof StackRoutes];

interface AppNavigation {
  pushScreen: (...route: RouteArguments) => void;
  isAboveScreen: (name: keyof StackRoutes) => boolean;
  openTab: (tab: keyof TabRoutes) => void;
  goBack: () => void;
}

/** Dispatches stack actions, so that it also works in sheets, which are outside every screen. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      pushScreen(...[name, params]) {
        // Ignores the second tap of a double tap, and a request that ends after its screen is left.
        if (!navigation.isFocused()) return;
        // iOS would present a screen above the viewer as a modal, which covers sheets and toasts.
        const isViewerOpen = navigation.getState()?.routes.at(-1)?.name === 'MediaViewer';
        navigation.dispatch(
          isViewerOpen ? StackActions.replace(name, params) : StackActions.push(name, params),
        );
      },
      isAboveScreen: (name) => navigation.getState()?.routes.at(-2)?.name === name,
      openTab: (screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen })),
      goBack: () => navigation.goBack(),
    }),
    [navigation],
  );
}
