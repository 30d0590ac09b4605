import './src/i18n';

import { useState } from 'react';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { Dependencies } from './src/device/Dependencies';
import { DependenciesContext } from './src/device/DependenciesContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createStore } from './src/redux/store';
import { CrashScreen } from './src/screens/Crash/CrashScreen';
import { DarkModeProvider } from './src/theme/DarkModeContext';

interface AppProps {
  dependencies: Dependencies;
}

export function App({ dependencies }: AppProps): ReactElement {
  const [store] = useState(() => createStore(dependencies));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <DependenciesContext value={dependencies}>
          <Provider store={store}>
            <DarkModeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <RootNavigator />
              </ErrorBoundary>
            </DarkModeProvider>
          </Provider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
