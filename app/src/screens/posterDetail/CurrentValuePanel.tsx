import type { Poster, PosterChanges, Valuation } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Pill } from '../../components/Pill';
import { FirmValuePanel } from '../../components/sales/FirmValuePanel';
import { showErrorToast, showToast } from '../../components/Toast';
import { DecadePrompt } from '../../components/value/DecadePrompt';
import { DifferentFilmPanel } from '../../components/value/DifferentFilmPanel';
import { PrintingPanel } from '../../components/value/PrintingPanel';
import { ValuePanel } from '../../components/value/ValuePanel';
import { useAccount } from '../../hooks/useAccount';
import { useEditPoster } from '../../hooks/usePosters';
import { useRefreshValue } from '../../hooks/useValuation';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatLocalDate } from '../../utils/labels';
import { needsDecade } from '../../utils/printings';

function RefreshRow({ poster }: { poster: Poster }) {
  const navigation = useNavigation();
  const { isPremium } = useAccount();
  const refreshValue = useRefreshValue(poster.id);
  const { error } = refreshValue;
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
      {error?.code === 'rate_limited' ? (
        <Banner
          tone="caution"
          icon="clock"
          message={error.message}
          action={isPremium ? undefined : upgradeAction}
        />
      ) : (
        <ActionError error={error} />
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
  const { isPrintingConfirmed, estimate } = poster;
  const record = { posterId: poster.id };
  const changePoster = (values: PosterChanges) =>
    editPoster.mutate(
      { original: poster, values },
      { onError: showErrorToast },
    );

  return (
    <>
      <ValuePanel
        record={record}
        estimate={estimate}
        valuation={valuation}
        assumedType={isPrintingConfirmed ? null : poster.printingType}>
        {needsDecade(poster, estimate) && (
          <DecadePrompt
            decade={poster.decade}
            onSelect={decade => changePoster({ decade })}
          />
        )}
        {/* The key clears the wait of the previous plan. */}
        <RefreshRow key={plan} poster={poster} />
      </ValuePanel>
      {valuation && poster.kind === 'movie' && !isPrintingConfirmed && (
        <DifferentFilmPanel
          valuation={valuation}
          onPress={() => changePoster({ isDifferentWork: true })}
        />
      )}
      {valuation && (
        <PrintingPanel
          record={record}
          valuation={valuation}
          printingId={poster.printingId ?? valuation.printingId}
          isConfirmed={isPrintingConfirmed}
        />
      )}
      {valuation && (
        <FirmValuePanel record={record} poster={poster} valuation={valuation} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: -space.xs } });
