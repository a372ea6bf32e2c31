import { FREE_SCANS_PER_MONTH } from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { useAccount } from '../../hooks/useAccount';
import type { PaywallReason } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { colors, space } from '../../styles/tokens';
import { formatResetTime } from '../../utils/labels';

export function PaywallHeader({ reason }: { reason: PaywallReason }) {
  const { account } = useAccount();
  const explanations: Record<PaywallReason, string> = {
    scan_limit: `You have used your ${FREE_SCANS_PER_MONTH} free scans. They come back on ${formatResetTime(account.scansResetAt)}.`,
    trends: 'Price trends are part of Premium.',
    refresh: 'The free plan refreshes a value once a day.',
    settings: 'For collectors who keep an eye on the market.',
  };
  return (
    <View style={[layout.centered, layout.stack]}>
      <View style={[layout.centered, styles.mark]}>
        <BrandMark height={44} color="accentOnInk" />
      </View>
      <AppText role="heading" variant="title" align="center">
        Foldline Premium
      </AppText>
      <AppText align="center">{explanations[reason]}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 72,
    height: 72,
    marginTop: -space.xl,
    borderRadius: 20,
    backgroundColor: colors.ink,
  },
});
