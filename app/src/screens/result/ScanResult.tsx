import type { Poster, Scan, ScanChanges } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { HeroScreen } from '../../components/HeroScreen';
import { DiscardScanButton } from '../../components/scan/DiscardScanButton';
import { showErrorToast } from '../../components/Toast';
import { TopBar } from '../../components/TopBar';
import { GradeSheet } from '../../components/value/GradeSheet';
import { useSaveScan, useUpdateScan } from '../../hooks/useScanResult';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { ResultContent } from './ResultContent';
import { ResultHeader } from './ResultHeader';
import { SaveScanSheet } from './SaveScanSheet';

interface ScanResultProps {
  scan: Scan;
  initialCollectionId?: string;
  onSaved: (poster: Poster) => void;
}

export function ScanResult({
  scan,
  initialCollectionId,
  onSaved,
}: ScanResultProps) {
  const { id: scanId, valuation } = scan;
  const navigation = useNavigation();
  const updateScan = useUpdateScan(scanId);
  // Not in the sheet, which the user may close while the request is in flight.
  const saveScan = useSaveScan(scanId);
  const [openSheet, setOpenSheet] = useState<'grade' | 'save' | null>(null);
  const [askingPrice, setAskingPrice] = useState('');

  // `mutate` would report only the last of several queued changes.
  const changeScan = (changes: ScanChanges) =>
    updateScan.mutateAsync(changes).catch(showErrorToast);
  const openManualEntry = () => navigation.navigate('ManualEntry', { scanId });
  const openGradeSheet = () => setOpenSheet('grade');
  const closeSheet = () => setOpenSheet(null);

  const topBar = (
    <TopBar
      exit="close"
      surface="gradient"
      title="Result"
      action={
        updateScan.isPending && (
          <ActivityIndicator aria-label="Updating" color={colors.ink} />
        )
      }
    />
  );
  const footer = (
    <>
      {openSheet !== 'save' && <ActionError error={saveScan.error} />}
      <View style={layout.row}>
        <DiscardScanButton scanId={scanId} />
        <Button
          label={valuation ? 'Save to a collection' : 'Enter details'}
          isBusy={saveScan.isPending}
          onPress={valuation ? () => setOpenSheet('save') : openManualEntry}
          style={layout.fill}
        />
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
        askingPrice={askingPrice}
        onChange={changeScan}
        onChangeAskingPrice={setAskingPrice}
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
          valuation={valuation}
          isPrintingConfirmed={scan.isPrintingConfirmed}
          initialCollectionId={initialCollectionId}
          action={saveScan}
          onSave={input => saveScan.mutate(input, { onSuccess: onSaved })}
          onClose={closeSheet}
        />
      )}
    </HeroScreen>
  );
}
