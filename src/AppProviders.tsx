import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { usePreferences } from './account/usePreferences';
import { ToastProvider } from './components/Toast';
import { createI18n } from './i18n/createI18n';
import type { NativeModules } from './native/modules';
import { NativeModulesProvider } from './native/NativeModulesContext';
import type { Services } from './services/services';
import { ServicesContext } from './state/ServicesContext';
import { ThemeProvider } from './theme/ThemeProvider';

function PreferencesProvider({ children }: { children: ReactNode }) {
  const { language, theme } = usePreferences();
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={theme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

interface AppProvidersProps {
  nativeModules: NativeModules;
  services: Services;
  children: ReactNode;
}

export function AppProviders({ nativeModules, services, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <NativeModulesProvider nativeModules={nativeModules}>
            <ServicesContext value={services}>
              <StoreProvider store={services.store}>
                <QueryClientProvider client={services.queryClient}>
                  <PreferencesProvider>
                    <ToastProvider>{children}</ToastProvider>
                  </PreferencesProvider>
                </QueryClientProvider>
              </StoreProvider>
            </ServicesContext>
          </NativeModulesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
