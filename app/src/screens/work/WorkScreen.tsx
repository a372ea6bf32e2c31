import type { Grade } from '@foldline/contract';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Disclaimer } from '../../components/Disclaimer';
import { Divider } from '../../components/Divider';
import { HeroScreen } from '../../components/HeroScreen';
import { LoadError } from '../../components/LoadError';
import { FindSoldPricesButton } from '../../components/sales/FindSoldPricesButton';
import { Skeleton } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { TrendSection } from '../../components/trend/TrendSection';
import { ValuePanel } from '../../components/value/ValuePanel';
import { OwnedRow } from '../../components/work/OwnershipRows';
import { useRecordWorkView, useWorkValuation } from '../../hooks/useWorks';
import type { ScreenProps } from '../../navigation/types';
import { radius } from '../../styles/tokens';
import { formatGrade, joinDetails } from '../../utils/labels';
import {
  describeSelectedPrinting,
  getSelectedPrinting,
} from '../../utils/printings';
import { GradeValues } from './GradeValues';
import { LastKnownValue } from './LastKnownValue';
import { PrintingGroups } from './PrintingGroups';
import { RelatedSales } from './RelatedSales';
import { WantedPrintings } from './WantedPrintings';
import { WorkActions } from './WorkActions';
import { WorkHeader } from './WorkHeader';

export function WorkScreen({ route }: ScreenProps<'Work'>) {
  const { work } = route.params;
  const [printingId, setPrintingId] = useState(route.params.printingId);
  const [conditionGrade, setConditionGrade] = useState<Grade>();
  const record = { workId: work.id, printingId, conditionGrade };
  const resource = useWorkValuation(record);
  const valuation = resource.data;
  const printing = valuation && getSelectedPrinting(valuation);
  useRecordWorkView(work, route.params.printingId);

  return (
    <HeroScreen
      topBar={<TopBar surface="gradient" title="Look up" />}
      header={<WorkHeader work={work} printing={printing} />}
      footer={
        valuation && (
          <>
            <WorkActions
              work={work}
              valuation={valuation}
              chosenGrade={conditionGrade}
              disabled={resource.isOutdated}
            />
            <Disclaimer />
          </>
        )
      }>
      {resource.isLoading && (
        <Skeleton height={240} borderRadius={radius.panel} />
      )}
      {valuation && (
        <ValuePanel
          record={record}
          estimate={valuation.estimate}
          valuation={valuation}>
          <Divider />
          <AppText variant="label">
            {joinDetails(
              describeSelectedPrinting(valuation),
              formatGrade(valuation.conditionGrade),
            )}
          </AppText>
          <FindSoldPricesButton
            poster={{
              ...work,
              year: printing?.year ?? work.year,
              sizeLabel: printing?.sizeLabel,
              printingType: printing?.type,
            }}
          />
        </ValuePanel>
      )}
      {resource.error && <LastKnownValue work={work} printingId={printingId} />}
      <OwnedRow workId={work.id} printingId={valuation?.printingId} />
      <WantedPrintings workId={work.id} />
      <LoadError resource={resource} />
      {valuation && (
        <>
          <PrintingGroups
            printings={valuation.printings}
            selectedId={printingId ?? valuation.printingId}
            onSelect={setPrintingId}
          />
          <GradeValues
            gradeValues={valuation.gradeValues}
            estimate={valuation.estimate}
            selectedGrade={conditionGrade ?? valuation.conditionGrade}
            onSelect={setConditionGrade}
          />
          <TrendSection
            record={record}
            estimate={valuation.estimate}
            initialWindow={90}
          />
          <RelatedSales record={record} valuation={valuation} />
        </>
      )}
    </HeroScreen>
  );
}
