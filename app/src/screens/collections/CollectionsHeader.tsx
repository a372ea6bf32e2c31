import { formatCents, formatCount, type Totals } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Figure, FigureSkeleton } from '../../components/Figure';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { TotalFootnotes } from '../../components/value/TotalFootnotes';
import { useAccount } from '../../hooks/useAccount';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/tokens';
import { joinDetails } from '../../utils/labels';
import { describeCaveats } from '../../utils/totalsText';

function ScanAllowance() {
  const navigation = useNavigation();
  const { scansLeft } = useAccount();
  if (scansLeft === null) return null;
  const unit = scansLeft === 1 ? 'scan left' : 'scans left';
  return (
    <Touchable
      aria-label={`${scansLeft} ${unit}`}
      onPress={() =>
        navigation.navigate('Paywall', {
          reason: scansLeft === 0 ? 'scan_limit' : 'settings',
        })
      }
      style={styles.allowance}>
      <AppText variant="navigation" color="accentOnInk">
        {scansLeft}
      </AppText>
      <AppText variant="caption" color="accentOnInk">
        {unit}
      </AppText>
    </Touchable>
  );
}

export function CollectionsHeader({
  totals,
  isLoading,
}: {
  totals?: Totals;
  isLoading: boolean;
}) {
  const navigation = useNavigation();
  return (
    <>
      <View style={[layout.splitRow, styles.titleRow]}>
        <AppText role="heading" variant="title">
          Collections
        </AppText>
        <View style={layout.wrapRow}>
          {totals && totals.posterCount > 0 && (
            <IconButton
              icon="magnifying-glass"
              label="Search"
              surface="gradient"
              onPress={() => navigation.navigate('Search')}
            />
          )}
          <ScanAllowance />
        </View>
      </View>
      {isLoading && <FigureSkeleton />}
      {totals && (
        <>
          <AppText variant="label">Total estimated value</AppText>
          <Figure>{formatCents(totals.totalCents)}</Figure>
          <AppText variant="detail">
            {joinDetails(
              formatCount(totals.posterCount, 'poster'),
              describeCaveats(totals),
            )}
          </AppText>
          <View style={styles.disclaimer}>
            <TotalFootnotes totals={totals} />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: 48, marginBottom: space.md },
  disclaimer: { marginTop: space.sm },
  allowance: {
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: radius.image,
    backgroundColor: colors.ink,
  },
});
