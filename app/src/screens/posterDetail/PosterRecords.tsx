import { computeTotals, type Poster } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { DetailRow } from '../../components/DetailRow';
import type { IconName } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { ListPanel, Panel } from '../../components/Panel';
import { SectionTitle } from '../../components/SectionTitle';
import type { PosterFormSection } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { listCopyBadges, listCopyRows } from '../../utils/copyText';
import { getDirection } from '../../utils/priceDirection';
import { describeGain } from '../../utils/totalsText';
import { EmptySectionRow } from './EmptySectionRow';

interface RecordSectionProps {
  posterId: string;
  section: PosterFormSection;
  title: string;
  isEmpty: boolean;
  /** Replaces the whole section while `isEmpty`. */
  emptyRow: { icon: IconName; title: string; description: string };
  children: ReactNode;
}

function RecordSection({
  posterId,
  section,
  title,
  isEmpty,
  emptyRow,
  children,
}: RecordSectionProps) {
  const navigation = useNavigation();
  const openForm = () =>
    navigation.navigate('EditPoster', { posterId, section });
  if (isEmpty) return <EmptySectionRow {...emptyRow} onPress={openForm} />;
  return (
    <View style={layout.stack}>
      <SectionTitle
        title={title}
        action={
          <Pill
            label="Edit"
            aria-label={`Edit ${title.toLowerCase()}`}
            onPress={openForm}
          />
        }
      />
      {children}
    </View>
  );
}

export function CopySection({ poster }: { poster: Poster }) {
  const badges = listCopyBadges(poster);
  const rows = listCopyRows(poster);
  const totals = computeTotals([poster]);
  const gain = describeGain(totals);
  return (
    <RecordSection
      posterId={poster.id}
      section="copy"
      title="This copy"
      isEmpty={badges.length === 0 && rows.length === 0}
      emptyRow={{
        icon: 'scroll',
        title: 'Describe this copy',
        description: 'Backing, signature, where it is kept, what you paid',
      }}>
      <ListPanel>
        {badges.length > 0 && (
          <View style={[layout.wrapRow, styles.badges]}>
            {badges.map(label => (
              <Badge key={label} label={label} />
            ))}
          </View>
        )}
        {rows.map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
        {totals.gainCount > 0 && (
          <DetailRow
            label={gain.label}
            value={gain.value}
            valueColor={getDirection(totals.gainCents).color}
          />
        )}
      </ListPanel>
    </RecordSection>
  );
}

export function NotesSection({
  poster: { id, tags, notes },
}: {
  poster: Poster;
}) {
  return (
    <RecordSection
      posterId={id}
      section="notes"
      title="Tags and notes"
      isEmpty={tags.length === 0 && notes === ''}
      emptyRow={{
        icon: 'pen',
        title: 'Add tags or notes',
        description: 'Its story, its flaws, words to find it by',
      }}>
      <Panel style={layout.stack}>
        {tags.length > 0 && (
          <View style={layout.wrapRow}>
            {tags.map(tag => (
              <Badge key={tag} tone="info" label={tag} />
            ))}
          </View>
        )}
        {notes !== '' && <AppText selectable>{notes}</AppText>}
      </Panel>
    </RecordSection>
  );
}

const styles = StyleSheet.create({ badges: { paddingVertical: space.md } });
