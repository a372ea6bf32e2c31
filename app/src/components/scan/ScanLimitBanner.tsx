import { FREE_SCANS_PER_MONTH } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount';
import { formatResetTime } from '../../utils/labels';
import { Banner } from '../Banner';

/** Explains the free plan's limit to someone who has more photos than scans. */
export function ScanLimitBanner({ title }: { title: string }) {
  const navigation = useNavigation();
  const { account, isPremium } = useAccount();
  if (isPremium) return null;
  return (
    <Banner
      icon="lock"
      title={title}
      message={`Your ${FREE_SCANS_PER_MONTH} free scans a month return on ${formatResetTime(account.scansResetAt)}.`}
      action={{
        label: 'Upgrade',
        onPress: () => navigation.navigate('Paywall', { reason: 'scan_limit' }),
      }}
    />
  );
}
