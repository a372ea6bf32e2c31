import { FREE_SCANS_PER_MONTH } from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { PosterImage } from '../../components/PosterImage';
import { usePreviewPosters } from '../../components/trend/LockedRanking';
import { useAccount } from '../../hooks/useAccount';
import type { PaywallReason } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { shadows } from '../../styles/shadows';
import { colors, space } from '../../styles/tokens';
import { formatResetTime } from '../../utils/labels';

const COVER_WIDTH = 56;
const FAN_STEP_DEGREES = 9;

/** A fan of the user's own posters, or the brand mark while there are none. */
function Emblem() {
  const posters = usePreviewPosters(3);
  if (posters.length === 0) {
    return (
      <View style={[layout.centered, styles.mark]}>
        <BrandMark height={44} color="accentOnInk" />
      </View>
    );
  }
  const middleIndex = (posters.length - 1) / 2;
  return (
    <View style={styles.fan}>
      {posters.map((poster, index) => {
        const rotate = `${(index - middleIndex) * FAN_STEP_DEGREES}deg`;
        return (
          <PosterImage
            key={poster.id}
            imageKey={poster.displayImageKey}
            cover={poster}
            width={COVER_WIDTH}
            style={[
              shadows.panel,
              { transform: [{ rotate }], transformOrigin: 'bottom' },
            ]}
          />
        );
      })}
    </View>
  );
}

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
      <Emblem />
      <AppText role="heading" variant="title" align="center">
        Foldline Premium
      </AppText>
      <AppText align="center">{explanations[reason]}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', marginTop: -space.xl },
  mark: {
    width: 72,
    height: 72,
    marginTop: -space.xl,
    borderRadius: 20,
    backgroundColor: colors.ink,
  },
});
