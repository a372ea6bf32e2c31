import {
  MAX_PURCHASE_PRICE_CENTS,
  parseMoney,
  type Description,
  type Poster,
  type Scan,
  type ScanChanges,
  type Valuation,
} from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { HeroScreen } from '../../components/HeroScreen';
import { DiscardScanButton } from '../../components/scan/DiscardScanButton';
import { ShareCardButton } from '../../components/ShareCardButton';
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
  description: Description;
  valuation: Valuation;
  initialCollectionId?: string;
  onSaved: (poster: Poster) => void;
}

export function ScanResult({
  scan,
  description,
  valuation,
  initialCollectionId,
  onSaved,
}: ScanResultProps) {
  const { id: scanId, chosenIndex } = scan;
  const navigation = useNavigation();
  const updateScan = useUpdateScan(scanId);
  // Not in the sheet, which the user may close while the request is in flight.
  const saveScan = useSaveScan(scanId);
  const [openSheet, setOpenSheet] = useState<'grade' | 'save' | null>(null);
  const [askingPrice, setAskingPrice] = useState('');
  const parsedPrice = parseMoney(askingPrice);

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
        updateScan.isPending ? (
          <ActivityIndicator aria-label="Updating" color={colors.ink} />
        ) : (
          <ShareCardButton record={{ scanId }} surface="gradient" />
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
          label="Save to a collection"
          isBusy={saveScan.isPending}
          onPress={() => setOpenSheet('save')}
          style={layout.fill}
        />
      </View>
      <Disclaimer />
    </>
  );

  return (
    // The key scrolls back to the top when another poster is chosen.
    <HeroScreen
      key={chosenIndex ?? description.title}
      topBar={topBar}
      header={
        <ResultHeader
          scan={scan}
          description={description}
          onChangeGrade={openGradeSheet}
          onConfirmMatch={() => changeScan({ chosenIndex: chosenIndex ?? 0 })}
          onEnterManually={openManualEntry}
        />
      }
      footer={footer}>
      <ResultContent
        scan={scan}
        description={description}
        valuation={valuation}
        askingPrice={askingPrice}
        onChange={changeScan}
        onChangeAskingPrice={setAskingPrice}
        onChangeGrade={openGradeSheet}
        onEnterManually={openManualEntry}
      />
      {openSheet === 'grade' && (
        <GradeSheet
          selectedGrade={scan.conditionGrade}
          valuation={valuation}
          onSelect={conditionGrade => changeScan({ conditionGrade })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'save' && (
        <SaveScanSheet
          askingPriceCents={
            parsedPrice.status === 'valid' &&
            parsedPrice.cents <= MAX_PURCHASE_PRICE_CENTS
              ? parsedPrice.cents
              : null
          }
          initialCollectionId={initialCollectionId}
          action={saveScan}
          onSave={input => saveScan.mutate(input, { onSuccess: onSaved })}
          onClose={closeSheet}
        />
      )}
    </HeroScreen>
  );
}
