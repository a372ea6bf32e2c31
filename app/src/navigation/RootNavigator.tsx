import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddPosterScreen } from '../screens/addPoster/AddPosterScreen';
import { CollectionDetailScreen } from '../screens/collectionDetail/CollectionDetailScreen';
import { EditPosterScreen } from '../screens/editPoster/EditPosterScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ManualEntryScreen } from '../screens/manualEntry/ManualEntryScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PosterPhotosScreen } from '../screens/photoViewer/PosterPhotosScreen';
import { PosterDetailScreen } from '../screens/posterDetail/PosterDetailScreen';
import { ProcessingScreen } from '../screens/processing/ProcessingScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { ScanReviewScreen } from '../screens/scanReview/ScanReviewScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { InsuranceReportScreen } from '../screens/settings/InsuranceReportScreen';
import { SignInCodeScreen } from '../screens/signIn/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/signIn/SignInEmailScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SoldScreen } from '../screens/sold/SoldScreen';
import { WorkScreen } from '../screens/work/WorkScreen';
import { TabNavigator } from './TabNavigator';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

// A swipe back from anywhere would compete with dragging on a chart or photo.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// Not `presentation: 'modal'`, which on iOS would cover sheets and toasts.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;

export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ScanReview" component={ScanReviewScreen} />
      <Stack.Screen
        name="CollectionDetail"
        component={CollectionDetailScreen}
      />
      <Stack.Screen name="PosterDetail" component={PosterDetailScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Sold" component={SoldScreen} />
      <Stack.Screen name="Work" component={WorkScreen} />
      <Stack.Group screenOptions={{ animation: 'fade' }}>
        <Stack.Screen name="Processing" component={ProcessingScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="PosterPhotos" component={PosterPhotosScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="AddPoster" component={AddPosterScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
        <Stack.Screen name="EditPoster" component={EditPosterScreen} />
        <Stack.Screen
          name="InsuranceReport"
          component={InsuranceReportScreen}
        />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
