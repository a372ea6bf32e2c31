import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { Ref } from 'react';
import { OverlayHost } from '../components/Overlay';
import { useSession } from '../hooks/useSession';
import { colors } from '../styles/tokens';
import { RootNavigator, SignInNavigator } from './RootNavigator';
import type { StackRoutes } from './types';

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

export function AppNavigation({ navigationRef }: AppNavigationProps) {
  const { status } = useSession();
  if (status === 'restoring') return null;
  return (
    <NavigationContainer ref={navigationRef} {...CONTAINER_PROPS}>
      <OverlayHost>
        {status === 'signedIn' ? <RootNavigator /> : <SignInNavigator />}
      </OverlayHost>
    </NavigationContainer>
  );
}
