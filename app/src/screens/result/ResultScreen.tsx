import type { Poster, ScanChanges } from '@foldline/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { HeroScreen } from '../../components/HeroScreen';
import { LoadError } from '../../components/LoadError';
import { DiscardScanButton } from '../../components/scan/DiscardScanButton';
import { Skeleton } from '../../components/Skeleton';
import { showErrorToast, showToast } from '../../components/Toast';
import { TopBar } from '../../components/TopBar';
import { GradeSheet } from '../../components/value/GradeSheet';
import { useScanResult, useUpdateScan } from '../../hooks/useScanResult';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { radius } from '../../styles/tokens';
import { ResultContent } from './ResultContent';
import { ResultHeader } from './ResultHeader';
import { SaveScanSheet } from './SaveScanSheet';

function HeaderSkeleton() {
  return (
    <View style={layout.row}>
      <Skeleton width={104} height={156} />
      <View style={[layout.fill, layout.stack]}>
        <Skeleton height={28} />
        <Skeleton width="60%" height={18} />
      </View>
    </View>
  );
}

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const { scanId, collectionId } = route.params;
  const result = useScanResult(scanId);
  const updateScan = useUpdateScan(scanId);
  const [openSheet, setOpenSheet] = useState<'grade' | 'save' | null>(null);
  const scan = result.data;
  const topBar = <TopBar exit="close" surface="gradient" title="Result" />;

  if (!scan) {
    return (
      <HeroScreen
        topBar={topBar}
        header={result.isLoading && <HeaderSkeleton />}>
        {result.isLoading && (
          <Skeleton height={250} borderRadius={radius.panel} />
        )}
        <LoadError resource={result} />
      </HeroScreen>
    );
  }

  const { valuation } = scan;
  const changeScan = (changes: ScanChanges) =>
    updateScan.mutate(changes, { onError: showErrorToast });
  const openManualEntry = () => navigation.navigate('ManualEntry', { scanId });
  const openGradeSheet = () => setOpenSheet('grade');
  const closeSheet = () => setOpenSheet(null);

  function showSavedPoster(poster: Poster) {
    closeSheet();
    showToast('Poster saved');
    navigation.popTo('CollectionDetail', { collectionId: poster.collectionId });
  }

  const footer = (
    <>
      <View style={layout.row}>
        <DiscardScanButton scanId={scanId} />
        {valuation ? (
          <Button
            label="Save to a collection"
            onPress={() => setOpenSheet('save')}
            style={layout.fill}
          />
        ) : (
          <Button
            label="Enter details"
            onPress={openManualEntry}
            style={layout.fill}
          />
        )}
      </View>
      {valuation && <Disclaimer />}
    </>
  );

  return (
    // The key scrolls back to the top when another poster is chosen.
    <HeroScreen
      key={scan.chosenIndex ?? scan.identity?.title}
      topBar={topBar}
      header={<ResultHeader scan={scan} onChangeGrade={openGradeSheet} />}
      footer={footer}>
      <ResultContent
        scan={scan}
        onChange={changeScan}
        onChangeGrade={openGradeSheet}
        onEnterManually={openManualEntry}
      />
      {openSheet === 'grade' && (
        <GradeSheet
          selectedGrade={scan.conditionGrade}
          gradeValues={valuation?.gradeValues}
          onSelect={conditionGrade => changeScan({ conditionGrade })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'save' && valuation && (
        <SaveScanSheet
          scan={scan}
          valuation={valuation}
          initialCollectionId={collectionId}
          onSaved={showSavedPoster}
          onClose={closeSheet}
        />
      )}
    </HeroScreen>
  );
}
