import type { Valuation } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { WantedRow } from '../../components/work/OwnershipRows';
import { WantDialog } from '../../components/work/WantDialog';
import { useWantedPosters } from '../../hooks/useWantedPosters';
import { joinDetails } from '../../utils/labels';
import { describeSelectedPrinting } from '../../utils/printings';

function useWantedPoster({ workId, printingId }: Valuation) {
  const ofWork = useWantedPosters().data?.filter(
    ({ work }) => work.id === workId,
  );
  return (
    ofWork?.find(wanted => wanted.printingId === printingId) ?? ofWork?.[0]
  );
}

/** Links to the work's page when any of its printings is wanted. */
export function WantListLink({ valuation }: { valuation: Valuation }) {
  const navigation = useNavigation();
  const wanted = useWantedPoster(valuation);
  if (!wanted) return null;
  const { work, printingId } = wanted;
  return (
    <WantedRow
      wanted={wanted}
      onPress={() => navigation.navigate('Work', { work, printingId })}
    />
  );
}

export function WantListOffer({
  title,
  valuation,
}: {
  title: string;
  valuation: Valuation;
}) {
  const wanted = useWantedPoster(valuation);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {!wanted && <WantedRow onPress={() => setIsDialogOpen(true)} />}
      {isDialogOpen && (
        <WantDialog
          workId={valuation.workId}
          printingId={valuation.printingId}
          description={joinDetails(title, describeSelectedPrinting(valuation))}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
