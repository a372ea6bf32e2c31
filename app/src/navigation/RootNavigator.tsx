import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../hooks/useSession';
import { ManualEntryScreen } from '../screens/manualEntry/ManualEntryScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ProcessingScreen } from '../screens/processing/ProcessingScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SignInCodeScreen } from '../screens/signIn/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/signIn/SignInEmailScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { TabNavigator } from './TabNavigator';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

// Not `presentation: 'modal'`, which on iOS would cover sheets and toasts.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;

export function RootNavigator() {
  const { status } = useSession();
  if (status === 'restoring') return null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {status === 'signedOut' ? (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Group screenOptions={{ animation: 'fade' }}>
            <Stack.Screen name="Processing" component={ProcessingScreen} />
            <Stack.Screen name="Result" component={ResultScreen} />
          </Stack.Group>
          <Stack.Group screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="Scan" component={ScanScreen} />
            <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
