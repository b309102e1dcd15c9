import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ErrorScreen } from './components/ErrorScreen';
import { ThemeProvider } from './components/ThemeProvider';
import { AppStoreContext, useActions, useAppState } from './hooks/useAppStore';
import { i18n } from './i18n/i18n';
import { AppNavigation } from './navigation/AppNavigation';
import type { AppStore } from './store/appStore';

function AppContent(): ReactElement | null {
  const status = useAppState((state) => state.status);
  const { start } = useActions();
  // The splash screen covers the app while it loads.
  if (status === 'loading') return null;
  return status === 'failed' ? <ErrorScreen cause="database" onRetry={start} /> : <AppNavigation />;
}

export function App({ store }: { store: AppStore }): ReactElement {
  useEffect(() => {
    store.actions.start();
    return store.actions.stop;
  }, [store]);

  return (
    <AppStoreContext value={store}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <AppContent />
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppStoreContext>
  );
}
