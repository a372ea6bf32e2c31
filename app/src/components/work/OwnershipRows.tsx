import { isSold, type WantedPoster } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { compareNewestFirst } from '../../services/records/lists';
import { findCollection } from '../../services/records/recordsView';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatSize, joinDetails } from '../../utils/labels';
import { describeWanted } from '../../utils/wantedPosters';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Panel } from '../Panel';
import { Touchable } from '../Touchable';

interface LinkPanelProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

function LinkPanel({ icon, title, detail, onPress }: LinkPanelProps) {
  return (
    <Panel isList>
      <Touchable onPress={onPress} style={[layout.row, styles.row]}>
        <Icon name={icon} />
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText
            variant="detail"
            color="secondary"
            numberOfLines={2}
            style={layout.shrink}>
            {detail}
          </AppText>
        </View>
        <Icon name="chevron-right" size={12} color="secondary" />
      </Touchable>
    </Panel>
  );
}

/** Links to an unsold copy of the work: of `printingId` if any, else the newest. */
export function OwnedRow({
  workId,
  printingId,
}: {
  workId: string;
  printingId?: string;
}) {
  const navigation = useNavigation();
  const records = useRecords().data;
  const posters = (records?.posters ?? [])
    .filter(poster => poster.workId === workId && !isSold(poster))
    .sort(compareNewestFirst);
  const poster =
    posters.find(copy => copy.printingId === printingId) ?? posters[0];
  if (!records || !poster) return null;
  const isOtherPrinting = poster.printingId !== printingId;
  return (
    <LinkPanel
      icon="layer-group"
      title={`You own ${posters.length === 1 ? 'one' : posters.length}`}
      detail={joinDetails(
        findCollection(records, poster.collectionId)?.name,
        isOtherPrinting &&
          formatSize(joinDetails(poster.edition, poster.sizeLabel)),
        poster.conditionGrade,
      )}
      onPress={() =>
        navigation.navigate('PosterDetail', { posterId: poster.id })
      }
    />
  );
}

/** Without `wanted`, the row invites adding the poster. */
export function WantedRow({
  wanted,
  onPress,
}: {
  wanted?: WantedPoster;
  onPress: () => void;
}) {
  return (
    <LinkPanel
      icon={wanted ? 'heart' : 'heart-circle-plus'}
      title={wanted ? 'On your want list' : 'I want this'}
      detail={
        wanted
          ? describeWanted(wanted) || 'No limit'
          : 'Follow it without saving it'
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
