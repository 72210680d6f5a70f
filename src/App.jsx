import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ThemeProvider } from './components/ThemeProvider';
import { ModalQueueProvider, ToastProvider } from './components/ui';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { createStore } from './store/createStore';
import { startSync } from './sync/startSync';
import { FONT_ASSETS } from './theme/fonts';

function AppContent() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <ErrorBoundary>
              <ToastProvider>
                <ModalQueueProvider>
                  <RootNavigator />
                </ModalQueueProvider>
              </ToastProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** `services` holds every adapter to the outside. Nothing renders, so the splash stays, until state and fonts load. */
export function App({ services }) {
  const [store] = useState(() => createStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => startSync({ store, services }), [store, services]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PersistGate persistor={store.persistor}>
          {(areFontsLoaded || fontError) && <AppContent />}
        </PersistGate>
      </Provider>
    </ServicesContext>
  );
}
