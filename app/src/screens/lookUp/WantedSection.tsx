import {
  formatCount,
  KIND_LABELS,
  type WantedPoster,
} from '@foldline/contract';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { FeatureRow } from '../../components/FeatureRow';
import { InlineLoadError } from '../../components/InlineLoadError';
import { ListPanel, Panel } from '../../components/Panel';
import { RowSkeletons } from '../../components/RowSkeletons';
import { SectionTitle } from '../../components/SectionTitle';
import { TextLink } from '../../components/TextLink';
import { RowEstimate } from '../../components/value/RowEstimate';
import type { Resource } from '../../hooks/useResource';
import { joinDetails } from '../../utils/labels';
import { describeWanted, isWithinLimit } from '../../utils/wantedPosters';
import { WorkRow } from './WorkRow';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 25;

function WantedPosterRow({ wanted }: { wanted: WantedPoster }) {
  const { work, printingId, estimate } = wanted;
  return (
    <WorkRow
      work={work}
      printingId={printingId}
      subtitle={joinDetails(
        work.year ?? KIND_LABELS[work.kind],
        describeWanted(wanted),
      )}>
      <RowEstimate estimate={estimate}>
        {isWithinLimit(wanted) && (
          <Badge tone="up" icon="check" label="In reach" />
        )}
      </RowEstimate>
    </WorkRow>
  );
}

export function WantedSection({
  resource,
}: {
  resource: Resource<WantedPoster[]>;
}) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const wantedPosters = resource.data ?? [];
  const hiddenCount = wantedPosters.length - rowCount;
  return (
    <>
      <SectionTitle
        title="Wanted"
        action={
          wantedPosters.length > 0 && (
            <AppText variant="detail" color="secondary">
              {formatCount(wantedPosters.length, 'poster')}
            </AppText>
          )
        }
      />
      {resource.isLoading && <RowSkeletons count={2} />}
      <InlineLoadError subject="want list" resource={resource} />
      {resource.data?.length === 0 && (
        <Panel>
          <FeatureRow
            icon="heart"
            background="lavender"
            title="Hunting for something?"
            description="Open a poster and tap “I want this” to follow its price here."
          />
        </Panel>
      )}
      {wantedPosters.length > 0 && (
        <ListPanel>
          {wantedPosters.slice(0, rowCount).map(wanted => (
            <WantedPosterRow key={wanted.id} wanted={wanted} />
          ))}
          {hiddenCount > 0 && (
            <TextLink
              label={`Show ${Math.min(hiddenCount, ADDED_ROW_COUNT)} more`}
              onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
            />
          )}
        </ListPanel>
      )}
    </>
  );
}
