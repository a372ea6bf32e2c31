import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, type Ref } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { OverlayHost } from '../components/Overlay';
import { useSession } from '../hooks/useSession';
import { layout } from '../styles/layout';
import { colors } from '../styles/tokens';
import { RootNavigator, SignInNavigator } from './RootNavigator';
import type { StackRoutes } from './types';
import { useBackButton } from './useBackButton';

const CONTAINER_PROPS = {
  theme: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.page },
  },
  documentTitle: { enabled: false },
};

export interface AppNavigationProps {
  /** Lets the caller navigate between the signed-in screens. */
  navigationRef?: Ref<NavigationContainerRef<StackRoutes>>;
}

/** Keeps the keyboard and Android's back button from reaching hidden screens. */
function InputBarrier() {
  useBackButton(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);
  return null;
}

/**
 * When a session expires, its screens stay mounted and hidden behind Sign-in.
 * The same user then returns to any open form.
 */
export function AppNavigation({ navigationRef }: AppNavigationProps) {
  const { status, hasUser } = useSession();
  return (
    <>
      {hasUser && (
        <View style={status === 'signedIn' ? layout.fill : styles.hidden}>
          <NavigationContainer ref={navigationRef} {...CONTAINER_PROPS}>
            <OverlayHost>
              <RootNavigator />
            </OverlayHost>
          </NavigationContainer>
        </View>
      )}
      {status === 'signedOut' && (
        <>
          <InputBarrier />
          <NavigationContainer {...CONTAINER_PROPS}>
            <SignInNavigator />
          </NavigationContainer>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
