import type { TrendWindow, ValuedWork } from '@foldline/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PaywallReason = 'scan_limit' | 'trends' | 'refresh' | 'settings';

export type PosterFormSection = 'all' | 'copy' | 'notes';

export type TabRoutes = {
  Collections: undefined;
  LookUp: undefined;
  Trends: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `isBatch`, the camera stays open after each photo. */
  Scan: { collectionId?: string; isBatch?: boolean } | undefined;
  /** `skippedCount` picked photos were past the free plan's limit. */
  ScanReview: { collectionId?: string; skippedCount?: number } | undefined;
  AddPoster: { collectionId?: string } | undefined;
  Import: { collectionId?: string } | undefined;
  /** `collectionId` preselects where the result is saved. */
  Processing: { scanId: string; collectionId?: string };
  Result: { scanId: string; collectionId?: string };
  ManualEntry: { scanId: string };
  CollectionDetail: { collectionId: string };
  Search: undefined;
  Sold: undefined;
  /** Without `collectionId`, the report covers every collection. */
  InsuranceReport: { collectionId?: string };
  /** Takes the work itself, so that its page opens at once and offline. */
  Work: { work: ValuedWork; printingId?: string };
  PosterDetail: { posterId: string; window?: TrendWindow };
  PhotoViewer: { imageKey: string; displayImageKey: string; title: string };
  PosterPhotos: { posterId: string; imageKey: string };
  EditPoster: { posterId: string; section?: PosterFormSection };
  /** With `nextScan`, subscribing continues to the camera. */
  Paywall: { reason: PaywallReason; nextScan?: StackRoutes['Scan'] };
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- Types `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
