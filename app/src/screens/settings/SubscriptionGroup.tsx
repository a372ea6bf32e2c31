import { FREE_SCANS_PER_MONTH, GRANT_PRODUCT_ID } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { DetailRow } from '../../components/DetailRow';
import { MenuRow } from '../../components/MenuRow';
import { showErrorToast, showToast } from '../../components/Toast';
import { useAccount } from '../../hooks/useAccount';
import { useRestorePurchases } from '../../hooks/useBilling';
import { createOutcome } from '../../services/billing/outcomes';
import { formatLocalDate, formatResetTime } from '../../utils/labels';
import { SettingsGroup } from './SettingsGroup';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function SubscriptionGroup() {
  const navigation = useNavigation();
  const { account, isPremium } = useAccount();
  const restore = useRestorePurchases();
  const { scansThisMonth, scansResetAt } = account;
  const { status, expiresAt, productId } = account.entitlement;
  const hasStorePurchase = productId !== null && productId !== GRANT_PRODUCT_ID;
  const premiumLabel = expiresAt
    ? `Premium until ${formatLocalDate(expiresAt)}`
    : 'Premium';

  function restorePurchases() {
    restore.mutate(undefined, {
      onSuccess: outcome =>
        showToast(
          outcome.message,
          outcome.status === 'subscribed' ? 'success' : 'notice',
        ),
      onError: showErrorToast,
    });
  }

  return (
    <>
      {(status === 'grace' || status === 'expired') && (
        <Banner
          tone="caution"
          icon="credit-card"
          message={createOutcome(status).message}
        />
      )}
      <SettingsGroup title="Subscription">
        <DetailRow label="Plan" value={isPremium ? premiumLabel : 'Free'} />
        <DetailRow
          label="Scans this month"
          value={
            isPremium
              ? `${scansThisMonth} (no limit)`
              : `${Math.min(scansThisMonth, FREE_SCANS_PER_MONTH)} of ${FREE_SCANS_PER_MONTH} used`
          }
        />
        {!isPremium && (
          <DetailRow
            label="Scans reset"
            value={formatResetTime(scansResetAt)}
          />
        )}
        {!isPremium && (
          <MenuRow
            icon="crown"
            label="Get Premium"
            onPress={() =>
              navigation.navigate('Paywall', { reason: 'settings' })
            }
          />
        )}
        {hasStorePurchase && (
          <MenuRow
            icon="arrow-up-right-from-square"
            label="Manage subscription"
            onPress={() =>
              Linking.openURL(STORE_SUBSCRIPTIONS_URL).catch(showErrorToast)
            }
          />
        )}
        <MenuRow
          icon="rotate-left"
          label="Restore purchases"
          isBusy={restore.isPending}
          onPress={restorePurchases}
        />
      </SettingsGroup>
    </>
  );
}
