import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './src/components/DoubleTapGuard';
import { ToastHost } from './src/components/Toast';
import { DataProvider } from './src/hooks/DataProvider';
import {
  AppNavigation,
  type AppNavigationProps,
} from './src/navigation/AppNavigation';
import { CrashScreen } from './src/screens/CrashScreen';
import type { AppServices } from './src/services/device';
import { layout } from './src/styles/layout';

interface AppProps extends AppNavigationProps {
  services: AppServices;
}

export function App({ services, navigationRef }: AppProps) {
  return (
    <GestureHandlerRootView style={layout.screen}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <DataProvider services={services}>
            <AppNavigation navigationRef={navigationRef} />
          </DataProvider>
        </ErrorBoundary>
        <ToastHost />
        <DoubleTapGuard />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
