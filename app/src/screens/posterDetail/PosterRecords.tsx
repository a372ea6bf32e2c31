import {
  computeTotals,
  formatCents,
  formatDate,
  KIND_LABELS,
  type Poster,
} from '@foldline/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { DetailRow } from '../../components/DetailRow';
import { ListPanel, Panel } from '../../components/Panel';
import { SectionTitle } from '../../components/SectionTitle';
import { useCollection } from '../../hooks/useCollections';
import { layout } from '../../styles/layout';
import { formatGrade, formatRarity, formatSize } from '../../utils/labels';
import { getDirection } from '../../utils/priceDirection';
import { describeGain } from '../../utils/totalsText';

const MISSING = 'Not recorded';

function RecordSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View style={layout.stack}>
      <SectionTitle title={title} />
      <ListPanel>{children}</ListPanel>
    </View>
  );
}

function PurchaseSection({ poster }: { poster: Poster }) {
  const { purchasePriceCents, purchaseDate, seller } = poster;
  const totals = computeTotals([poster]);
  const gain = describeGain(totals);
  return (
    <RecordSection title="Purchase">
      <DetailRow
        label="Price"
        value={
          purchasePriceCents === null
            ? MISSING
            : formatCents(purchasePriceCents)
        }
      />
      {totals.gainCount > 0 && (
        <DetailRow
          label={gain.label}
          value={gain.value}
          valueColor={getDirection(totals.gainCents).color}
        />
      )}
      <DetailRow
        label="Date"
        value={purchaseDate ? formatDate(purchaseDate) : MISSING}
      />
      <DetailRow label="Seller" value={seller ?? MISSING} />
    </RecordSection>
  );
}

function IdentificationSection({ poster }: { poster: Poster }) {
  const collection = useCollection(poster.collectionId).data;
  return (
    <RecordSection title="Identification">
      <DetailRow label="Kind" value={KIND_LABELS[poster.kind]} />
      <DetailRow label="Year" value={String(poster.year ?? MISSING)} />
      <DetailRow label="Printing" value={poster.edition ?? 'Original'} />
      <DetailRow label="Size" value={formatSize(poster.sizeLabel ?? MISSING)} />
      {poster.credits.length > 0 && (
        <DetailRow
          label="Credits"
          value={poster.credits.slice(0, 4).join(', ')}
        />
      )}
      <DetailRow
        label="Rarity"
        value={formatRarity(poster.rarity, poster.isRarityEstimated)}
      />
      <DetailRow label="Condition" value={formatGrade(poster.conditionGrade)} />
      {collection && <DetailRow label="Collection" value={collection.name} />}
    </RecordSection>
  );
}

function NotesSection({ poster: { tags, notes } }: { poster: Poster }) {
  return (
    <View style={layout.stack}>
      <SectionTitle title="Tags and notes" />
      <Panel style={layout.stack}>
        {tags.length > 0 && (
          <View style={layout.wrapRow}>
            {tags.map(tag => (
              <Badge key={tag} tone="info" label={tag} />
            ))}
          </View>
        )}
        <AppText selectable color={notes ? 'ink' : 'secondary'}>
          {notes || 'No notes yet. Tap Edit to add some.'}
        </AppText>
      </Panel>
    </View>
  );
}

export function PosterRecords({ poster }: { poster: Poster }) {
  return (
    <>
      <PurchaseSection poster={poster} />
      <NotesSection poster={poster} />
      <IdentificationSection poster={poster} />
    </>
  );
}
