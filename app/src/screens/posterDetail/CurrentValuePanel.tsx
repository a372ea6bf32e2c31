import type { Poster, Valuation } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Pill } from '../../components/Pill';
import { showErrorToast, showToast } from '../../components/Toast';
import { ValuePanel } from '../../components/value/ValuePanel';
import { useAccount } from '../../hooks/useAccount';
import { useEditPoster } from '../../hooks/usePosters';
import { useRefreshValue } from '../../hooks/useValuation';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatLocalDate } from '../../utils/labels';
import { getSelectedPrintingId } from './selectedPrinting';

function RefreshRow({ poster }: { poster: Poster }) {
  const navigation = useNavigation();
  const { isPremium } = useAccount();
  const refreshValue = useRefreshValue(poster.id);
  const { error } = refreshValue;
  const isLimited = error?.code === 'rate_limited';
  const upgradeAction = {
    label: 'Premium',
    onPress: () => navigation.navigate('Paywall', { reason: 'refresh' }),
  };
  return (
    <>
      <View style={[layout.row, styles.row]}>
        <AppText variant="caption" color="secondary" style={layout.fill}>
          {poster.valueUpdatedAt
            ? `Value last updated ${formatLocalDate(poster.valueUpdatedAt)}`
            : 'Not valued yet'}
        </AppText>
        <Pill
          icon="rotate"
          label="Refresh"
          aria-label="Refresh value"
          disabled={refreshValue.isPending}
          onPress={() =>
            refreshValue.mutate(undefined, {
              onSuccess: () => showToast('Checked against the latest sales'),
            })
          }
        />
      </View>
      {error && (
        <Banner
          tone="caution"
          icon={isLimited ? 'clock' : 'triangle-exclamation'}
          message={error.message}
          action={isLimited && !isPremium ? upgradeAction : undefined}
        />
      )}
    </>
  );
}

export function CurrentValuePanel({
  poster,
  valuation,
}: {
  poster: Poster;
  valuation?: Valuation;
}) {
  const { plan } = useAccount().account;
  const editPoster = useEditPoster();
  const selectedId = valuation && getSelectedPrintingId(poster, valuation);

  function selectPrinting(printingId: string) {
    const printing = valuation?.printings.find(({ id }) => id === printingId);
    if (!printing || printingId === selectedId) return;
    const { label, year, edition, sizeLabel } = printing;
    editPoster.mutate(
      { original: poster, values: { year, edition, sizeLabel } },
      {
        onSuccess: () => showToast(`Printing changed to ${label}`),
        onError: showErrorToast,
      },
    );
  }

  return (
    <ValuePanel
      estimate={poster.estimate}
      valuation={valuation}
      selectedPrintingId={selectedId}
      onSelectPrinting={selectPrinting}>
      {/* The key clears the wait of the previous plan. */}
      <RefreshRow key={plan} poster={poster} />
    </ValuePanel>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: -space.xs } });
