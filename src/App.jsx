import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { DialogHost, ErrorBoundary, ToastHost } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import { createReduxStore } from './reduxStore';
import { ServicesContext } from './services/useServices';
import { useStartUp } from './useStartUp';

function AppContent() {
  const isReady = useStartUp();
  if (!isReady) return null;
  return (
    <ErrorBoundary>
      <DialogHost>
        <ToastHost>
          <RootNavigator />
        </ToastHost>
      </DialogHost>
    </ErrorBoundary>
  );
}

/** `services` holds the API client and every device capability; see services/deviceServices.js. */
export function App({ services }) {
  const [store] = useState(() => createReduxStore(services));
  return (
    <ServicesContext value={services}>
      <ReduxProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="light" />
              <AppContent />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ReduxProvider>
    </ServicesContext>
  );
}
