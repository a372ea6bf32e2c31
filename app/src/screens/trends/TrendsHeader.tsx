import {
  formatCount,
  formatSignedDollars,
  SAMPLE_DATA_LABEL,
  type TrendRanking,
  type TrendWindow,
} from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Figure, FigureSkeleton } from '../../components/Figure';
import { HeroHeader } from '../../components/HeroHeader';
import { ChangeBadge } from '../../components/trend/ChangeBadge';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { joinDetails } from '../../utils/labels';

interface TrendsHeaderProps {
  window: TrendWindow;
  total?: TrendRanking['total'];
  isLoading: boolean;
}

export function TrendsHeader({ window, total, isLoading }: TrendsHeaderProps) {
  return (
    <HeroHeader>
      <AppText role="heading" variant="title" style={styles.title}>
        Trends
      </AppText>
      {isLoading && <FigureSkeleton />}
      {total && (
        <>
          <AppText variant="label">{`Market change, ${window} days`}</AppText>
          <View style={layout.wrapRow}>
            <Figure>{formatSignedDollars(total.changeCents)}</Figure>
            {total.percentChange !== null && (
              <ChangeBadge tone="glass" percent={total.percentChange} />
            )}
          </View>
          <AppText variant="detail">
            {joinDetails(
              `on ${formatCount(total.posterCount, 'poster')} with history`,
              total.isSample && SAMPLE_DATA_LABEL,
            )}
          </AppText>
        </>
      )}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({ title: { marginBottom: space.md } });
