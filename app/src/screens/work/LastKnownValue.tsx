import { ASSUMED_GRADE, type ValuedWork } from '@foldline/contract';
import { AppText } from '../../components/AppText';
import { ValuePanel } from '../../components/value/ValuePanel';
import { useWantedPosters } from '../../hooks/useWantedPosters';
import {
  formatGrade,
  formatLocalDate,
  formatSize,
  joinDetails,
} from '../../utils/labels';

/** The estimate that the phone holds, for when the valuation cannot load. */
export function LastKnownValue({
  work,
  printingId,
}: {
  work: ValuedWork;
  printingId?: string;
}) {
  const wanted = useWantedPosters().data?.find(
    item => item.printingId === printingId,
  );
  const { estimate } = wanted ?? work;
  if (!estimate) return null;
  return (
    <ValuePanel record={{ workId: work.id }} estimate={estimate}>
      <AppText variant="detail" color="secondary">
        {joinDetails(
          formatSize(wanted?.printingLabel ?? 'Original'),
          formatGrade(ASSUMED_GRADE),
          `As of ${formatLocalDate(estimate.computedAt)}`,
        )}
      </AppText>
    </ValuePanel>
  );
}
