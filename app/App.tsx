import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from './src/components/Overlay';
import { ToastHost } from './src/components/Toast';
import { DataProvider } from './src/hooks/DataProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/CrashScreen';
import type { AppServices } from './src/services/device';
import { layout } from './src/styles/layout';
import { colors } from './src/styles/tokens';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

export function App({ services }: { services: AppServices }) {
  return (
    <GestureHandlerRootView style={layout.screen}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <DataProvider services={services}>
            <NavigationContainer
              theme={NAVIGATION_THEME}
              documentTitle={{ enabled: false }}>
              <OverlayHost>
                <RootNavigator />
              </OverlayHost>
            </NavigationContainer>
          </DataProvider>
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
