import { FREE_SCANS_PER_MONTH } from '@foldline/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FeatureRow } from '../../components/FeatureRow';
import { HeroScreen } from '../../components/HeroScreen';
import { LegalLinks } from '../../components/LegalLinks';
import { LoadError } from '../../components/LoadError';
import { Skeleton } from '../../components/Skeleton';
import { TextLink } from '../../components/TextLink';
import { showToast } from '../../components/Toast';
import { TopBar } from '../../components/TopBar';
import { LockedRanking } from '../../components/trend/LockedRanking';
import { useAccount } from '../../hooks/useAccount';
import {
  usePlans,
  useRestorePurchases,
  useSubscribe,
} from '../../hooks/useBilling';
import { useUnsentWork } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import {
  createOutcome,
  getAccountOutcome,
  type BillingOutcome,
} from '../../services/billing/outcomes';
import { AppError } from '../../services/errors';
import { layout } from '../../styles/layout';
import { radius } from '../../styles/tokens';
import { PaywallHeader } from './PaywallHeader';
import { PlanList } from './PlanList';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { reason, nextScan } = route.params;
  const { account, isPremium } = useAccount();
  const { purchaseCount } = useUnsentWork();
  const plans = usePlans();
  const subscribe = useSubscribe();
  const restore = useRestorePurchases();
  const [requestedPlanId, setRequestedPlanId] = useState<string>();
  const [notice, setNotice] = useState<BillingOutcome | AppError | null>(
    account.entitlement.status === 'expired' ? createOutcome('expired') : null,
  );
  const plan =
    plans.data?.find(({ id }) => id === requestedPlanId) ?? plans.data?.[0];
  const isBusy = subscribe.isPending || restore.isPending;

  // The store has been paid, so subscribing again must not be offered.
  const isProofUndelivered = purchaseCount > 0 && !isBusy;
  const visibleNotice = isProofUndelivered
    ? createOutcome('undelivered')
    : notice;
  const callbacks = {
    onSuccess: (outcome: BillingOutcome) => setNotice(outcome),
    onError: (error: AppError) => setNotice(error),
  };

  const leavePaywall = useEffectEvent(() => {
    const { status, message } = getAccountOutcome(account);
    showToast(message, status === 'grace' ? 'notice' : 'success');
    if (nextScan) navigation.replace('Scan', nextScan);
    else navigation.goBack();
  });
  // Follows the plan, because a proof may be delivered long after the purchase.
  useEffect(() => {
    if (isPremium) leavePaywall();
  }, [isPremium]);

  const footer = plans.isAvailable && (
    <>
      {visibleNotice instanceof AppError ? (
        <ActionError error={visibleNotice} />
      ) : (
        visibleNotice && (
          <Banner
            tone="caution"
            icon="circle-exclamation"
            message={visibleNotice.message}
          />
        )
      )}
      <Button
        label="Subscribe"
        isBusy={isBusy}
        disabled={!plan || isProofUndelivered}
        onPress={() => plan && subscribe.mutate(plan.id, callbacks)}
      />
      <View>
        {plan && (
          <AppText
            variant="caption"
            color="secondary"
            align="center">{`${plan.priceText} a ${plan.period}. Renews until you cancel in the store.`}</AppText>
        )}
        <View style={layout.splitRow}>
          <TextLink
            variant="label"
            color="ink"
            label="Restore"
            disabled={isBusy}
            onPress={() => restore.mutate(undefined, callbacks)}
          />
          <LegalLinks />
        </View>
      </View>
    </>
  );

  return (
    <HeroScreen
      topBar={<TopBar exit="close" surface="gradient" />}
      header={<PaywallHeader reason={reason} />}
      footer={footer}>
      <FeatureRow
        icon="infinity"
        background="lavender"
        title="Unlimited scans"
        description={`Free: ${FREE_SCANS_PER_MONTH} a month`}
      />
      <FeatureRow
        icon="chart-line"
        background="sky"
        title="30 and 90-day trends"
        description="From past sales, day by day"
      />
      <FeatureRow
        icon="rotate"
        background="mint"
        title="Hourly value refresh"
        description="Free: once a day"
      />
      {!plans.isAvailable && (
        <Banner icon="clock" message={createOutcome('unavailable').message} />
      )}
      {plans.isLoading && (
        <Skeleton height={136} borderRadius={radius.button} />
      )}
      <LoadError resource={plans} />
      {plan && (
        <PlanList
          plans={plans.data ?? []}
          selectedId={plan.id}
          onSelect={setRequestedPlanId}
        />
      )}
      <LockedRanking rowCount={3} />
    </HeroScreen>
  );
}
