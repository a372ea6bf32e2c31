import type { WantedPoster } from '@foldline/contract';
import { useState } from 'react';
import { WantedRow } from '../../components/work/OwnershipRows';
import { WantDialog } from '../../components/work/WantDialog';
import { useWantedPosters } from '../../hooks/useWantedPosters';
import { formatSize, joinDetails } from '../../utils/labels';

/** The work's entries on the want list. Each opens its limit. */
export function WantedPrintings({ workId }: { workId: string }) {
  const wantedPosters = useWantedPosters().data ?? [];
  const [edited, setEdited] = useState<WantedPoster | null>(null);
  return (
    <>
      {wantedPosters
        .filter(({ work }) => work.id === workId)
        .map(wanted => (
          <WantedRow
            key={wanted.id}
            wanted={wanted}
            onPress={() => setEdited(wanted)}
          />
        ))}
      {edited && (
        <WantDialog
          workId={workId}
          printingId={edited.printingId}
          wanted={edited}
          description={joinDetails(
            edited.work.title,
            formatSize(edited.printingLabel ?? ''),
          )}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
