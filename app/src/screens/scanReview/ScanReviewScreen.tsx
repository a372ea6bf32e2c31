import { formatCount, type Poster } from '@foldline/contract';
import { useEffect, useState } from 'react';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CollectionPickerSheet } from '../../components/collection/CollectionPickerSheet';
import { Disclaimer } from '../../components/Disclaimer';
import { HeroScreen } from '../../components/HeroScreen';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PanelRow } from '../../components/Panel';
import { ScanLimitBanner } from '../../components/scan/ScanLimitBanner';
import { StateMessage } from '../../components/StateMessage';
import { showToast } from '../../components/Toast';
import { TopBar } from '../../components/TopBar';
import { useRefetchScans, useSaveScans } from '../../hooks/useScanBatch';
import { useScansToReview } from '../../hooks/useScans';
import type { ScreenProps } from '../../navigation/types';
import { useGoBack } from '../../navigation/useGoBack';
import { useOpenScan } from '../../navigation/useOpenScan';
import { useOpenScanner } from '../../navigation/useOpenScanner';
import { getReviewGroup, summarizeScans } from '../../utils/scanReview';
import { ScanRow } from './ScanRow';

export function ScanReviewScreen({
  navigation,
  route,
}: ScreenProps<'ScanReview'>) {
  const { collectionId, skippedCount = 0 } = route.params ?? {};
  const scans = useScansToReview();
  const saveScans = useSaveScans();
  const openScan = useOpenScan(collectionId);
  const openScanner = useOpenScanner(collectionId, { isBatch: true });
  const goBack = useGoBack();
  /** The scans that were ready when the user asked to save. */
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const readyIds = scans
    .filter(scan => getReviewGroup(scan) === 'ready')
    .map(scan => scan.id);
  const isAllReady = readyIds.length === scans.length;

  const refetchScans = useRefetchScans();
  useEffect(
    () => navigation.addListener('focus', refetchScans),
    [navigation, refetchScans],
  );

  function showSavedPosters(posters: Poster[]) {
    setChosenIds(null);
    showToast(`${formatCount(posters.length, 'poster')} saved`);
    const [poster] = posters;
    if (poster && posters.length === scans.length && navigation.isFocused()) {
      navigation.popTo('CollectionDetail', {
        collectionId: poster.collectionId,
      });
    }
  }

  const footer = (
    <>
      {!chosenIds && <ActionError error={saveScans.error} />}
      <Button
        label={
          isAllReady || readyIds.length === 0
            ? 'Save all'
            : `Save ${readyIds.length} ready`
        }
        disabled={readyIds.length === 0}
        isBusy={saveScans.isPending}
        onPress={() => setChosenIds([...readyIds].reverse())}
      />
      <Disclaimer />
    </>
  );

  return (
    <HeroScreen
      topBar={
        <TopBar
          surface="gradient"
          title="Scans to review"
          action={
            <IconButton
              icon="camera"
              label="Scan more"
              surface="gradient"
              onPress={openScanner}
            />
          }
        />
      }
      header={
        scans.length > 0 && (
          <>
            <AppText variant="title">
              {formatCount(scans.length, 'scan')}
            </AppText>
            <AppText variant="detail">{summarizeScans(scans)}</AppText>
          </>
        )
      }
      footer={scans.length > 0 && footer}
      list={{
        data: scans,
        renderItem: ({ item, index }) => (
          <PanelRow index={index} rowCount={scans.length}>
            <ScanRow
              scan={item}
              disabled={saveScans.isPending}
              onPress={openScan}
            />
          </PanelRow>
        ),
      }}>
      <OfflineBanner />
      {(skippedCount > 0 || scans.some(scan => scan.stage === 'limit')) && (
        <ScanLimitBanner
          title={
            skippedCount > 0
              ? `${formatCount(skippedCount, 'photo was', 'photos were')} not scanned`
              : 'Some photos are waiting'
          }
        />
      )}
      {scans.some(scan => getReviewGroup(scan) === 'blocked') && (
        <AppText variant="detail" color="secondary">
          Open each marked scan to check and save it.
        </AppText>
      )}
      {scans.length === 0 && (
        <StateMessage
          icon="check"
          iconBackground="mint"
          title="Nothing to review"
          message="Every scan is saved or discarded.">
          <Button label="Done" onPress={goBack} />
        </StateMessage>
      )}
      {chosenIds && (
        <CollectionPickerSheet
          title={`Save ${formatCount(chosenIds.length, 'poster')}`}
          verb="Save"
          initialCollectionId={collectionId}
          action={saveScans}
          onConfirm={({ id }) =>
            saveScans.mutate(
              {
                scanIds: chosenIds.filter(scanId => readyIds.includes(scanId)),
                collectionId: id,
              },
              { onSuccess: showSavedPosters },
            )
          }
          onClose={() => setChosenIds(null)}
        />
      )}
    </HeroScreen>
  );
}
