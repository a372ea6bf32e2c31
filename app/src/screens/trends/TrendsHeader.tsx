import {
  formatCount,
  formatSignedDollars,
  isExpiryChange,
  SAMPLE_DATA_LABEL,
} from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Figure, FigureSkeleton } from '../../components/Figure';
import { HeroHeader } from '../../components/HeroHeader';
import { ChangeBadge } from '../../components/trend/ChangeBadge';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { joinDetails } from '../../utils/labels';
import type { RankingView } from './applyRecords';

function TotalChange({ total, points, isSaleCountKnown }: RankingView) {
  const isExpiry = isExpiryChange(total);
  const span = formatCount(points.length - 1, 'day');
  return (
    <>
      <AppText variant="label">{`${isExpiry ? 'Change' : 'Market change'}, ${span}`}</AppText>
      <View style={layout.wrapRow}>
        <Figure>{formatSignedDollars(total.changeCents)}</Figure>
        <ChangeBadge tone="glass" change={total} />
      </View>
      <AppText variant="detail">
        {joinDetails(
          `on ${formatCount(total.posterCount, 'poster')} with history`,
          isSaleCountKnown && !isExpiry && formatCount(total.saleCount, 'sale'),
          total.isSample && SAMPLE_DATA_LABEL,
        )}
      </AppText>
      {total.expiryChangeCents !== 0 && (
        <AppText variant="detail">
          {isExpiry
            ? 'No new sale. An old one left the past year.'
            : `Includes ${formatSignedDollars(total.expiryChangeCents)} from old sales that left the past year`}
        </AppText>
      )}
    </>
  );
}

export function TrendsHeader({
  ranking,
  isLoading,
}: {
  ranking?: RankingView;
  isLoading: boolean;
}) {
  const hasHistory = ranking !== undefined && ranking.points.length > 0;
  return (
    <HeroHeader>
      <AppText
        role="heading"
        variant="title"
        style={(isLoading || hasHistory) && styles.title}>
        Trends
      </AppText>
      {isLoading && <FigureSkeleton />}
      {hasHistory && <TotalChange {...ranking} />}
      {!isLoading && !hasHistory && (
        <AppText>Which of your posters are on the move?</AppText>
      )}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({ title: { marginBottom: space.md } });
