import { FREE_SCANS_PER_MONTH } from '@foldline/contract';
import { useState } from 'react';
import { View } from 'react-native';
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
import { useAccount } from '../../hooks/useAccount';
import {
  usePlans,
  useRestorePurchases,
  useSubscribe,
} from '../../hooks/useBilling';
import type { ScreenProps } from '../../navigation/types';
import {
  createOutcome,
  type BillingOutcome,
} from '../../services/billing/outcomes';
import { layout } from '../../styles/layout';
import { radius } from '../../styles/tokens';
import { PaywallHeader } from './PaywallHeader';
import { PlanList } from './PlanList';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { reason, nextScan } = route.params;
  const { entitlement } = useAccount().account;
  const plans = usePlans();
  const subscribe = useSubscribe();
  const restore = useRestorePurchases();
  const [requestedPlanId, setRequestedPlanId] = useState<string>();
  const [notice, setNotice] = useState<{ message: string } | null>(
    entitlement.status === 'expired' ? createOutcome('expired') : null,
  );
  const plan =
    plans.data?.find(({ id }) => id === requestedPlanId) ?? plans.data?.[0];
  const isBusy = subscribe.isPending || restore.isPending;

  function handleOutcome(outcome: BillingOutcome) {
    if (outcome.status !== 'subscribed' && outcome.status !== 'grace')
      return setNotice(outcome);
    showToast(
      outcome.message,
      outcome.status === 'grace' ? 'notice' : 'success',
    );
    if (nextScan) navigation.replace('Scan', nextScan);
    else navigation.goBack();
  }
  const callbacks = {
    onSuccess: handleOutcome,
    onError: (error: Error) => setNotice(error),
  };

  const footer = plans.isAvailable && (
    <>
      {notice && (
        <Banner
          tone="caution"
          icon="circle-exclamation"
          message={notice.message}
        />
      )}
      <Button
        label="Subscribe"
        isBusy={isBusy}
        disabled={!plan}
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
    </HeroScreen>
  );
}
