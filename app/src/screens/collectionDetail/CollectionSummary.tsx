import { formatCents } from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Figure } from '../../components/Figure';
import { HeroHeader } from '../../components/HeroHeader';
import { TotalFootnotes } from '../../components/value/TotalFootnotes';
import type { CollectionView } from '../../services/records/recordsView';
import { space } from '../../styles/tokens';
import { joinDetails } from '../../utils/labels';
import { describeCaveats, describeGain } from '../../utils/totalsText';

function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <View accessible>
      <AppText variant="detail">{label}</AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}

export function CollectionSummary({
  collection: { theme, totals },
}: {
  collection: CollectionView;
}) {
  const caption = joinDetails(theme, describeCaveats(totals));
  const gain = describeGain(totals);
  return (
    <HeroHeader hasTopBar>
      <Figure>{formatCents(totals.totalCents)}</Figure>
      {caption !== '' && <AppText variant="detail">{caption}</AppText>}
      <View style={styles.statistics}>
        <Statistic
          label="Posters"
          value={totals.posterCount.toLocaleString('en-US')}
        />
        <Statistic label="Cost" value={formatCents(totals.costCents)} />
        {totals.posterCount > 0 && (
          <Statistic label={`${gain.label} ${gain.note}`} value={gain.value} />
        )}
      </View>
      <TotalFootnotes totals={totals} />
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
    rowGap: space.xs,
    marginVertical: space.md,
  },
});
