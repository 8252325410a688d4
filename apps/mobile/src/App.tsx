import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapOverlay } from './components/DoubleTapOverlay';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/launch/FailureScreens';
import { LaunchGate } from './screens/launch/LaunchGate';
import type { AppServices } from './services/appServices';
import { reportUnexpectedError } from './services/errorPolicy';
import { ServicesContext } from './services/ServicesContext';
import { createQueryClient } from './state/queryClient';

/** Returns the root component for an entry point to register. */
export function createApp(services: AppServices): ComponentType {
  void preventAutoHideAsync();
  const reportError = (error: unknown): void => reportUnexpectedError(services, error);
  const queryClient = createQueryClient(reportError);

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <I18nextProvider i18n={i18n}>
              <ServicesContext value={services}>
                <QueryClientProvider client={queryClient}>
                  <StatusBar style="auto" />
                  <LaunchGate>
                    <ErrorBoundary
                      FallbackComponent={CrashScreen}
                      onError={reportError}
                      onReset={() => queryClient.removeQueries({ type: 'inactive' })}
                    >
                      <RootNavigator />
                    </ErrorBoundary>
                  </LaunchGate>
                  <DoubleTapOverlay />
                </QueryClientProvider>
              </ServicesContext>
            </I18nextProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
