import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashMessage } from './src/components/app/CrashMessage';
import { StoreProvider } from './src/components/app/StoreProvider';
import { AppearanceProvider } from './src/components/ui/AppearanceProvider';
import { ServicesContext } from './src/contexts/ServicesContext';
import { createI18n } from './src/localization/createI18n';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import type { AppServices } from './src/types/services';

export function App({ services }: { services: AppServices }): ReactNode {
  const [i18n] = useState(() => createI18n(services.configuration.languageTags));

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StoreProvider>
              <AppearanceProvider>
                <ErrorBoundary FallbackComponent={CrashMessage}>
                  <NavigationRoot />
                </ErrorBoundary>
              </AppearanceProvider>
            </StoreProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
