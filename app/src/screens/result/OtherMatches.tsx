import { KIND_LABELS, type Candidate, type Scan } from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DividedList } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { PosterFrame } from '../../components/PosterImage';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { useCatalogThumbnailUri } from '../../hooks/useImages';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatConfidence, joinDetails } from '../../utils/labels';

function CandidateRow({
  candidate,
  onPress,
}: {
  candidate: Candidate;
  onPress: () => void;
}) {
  const { workId, hasThumbnail, title, kind, year, credits, confidence } =
    candidate;
  const thumbnailUri = useCatalogThumbnailUri(hasThumbnail ? workId : null);
  return (
    <Touchable onPress={onPress} style={[layout.row, styles.row]}>
      <PosterFrame uri={thumbnailUri} width={34} />
      <View style={layout.fill}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {joinDetails(KIND_LABELS[kind], year, credits[0])}
        </AppText>
      </View>
      <AppText variant="caption" color="secondary">
        {formatConfidence(confidence)}
      </AppText>
      <Icon name="chevron-right" size={12} color="secondary" />
    </Touchable>
  );
}

interface OtherMatchesProps {
  scan: Scan;
  onChoose: (chosenIndex: number) => void;
  onEnterManually: () => void;
}

export function OtherMatches({
  scan,
  onChoose,
  onEnterManually,
}: OtherMatchesProps) {
  const alternatives = [...scan.candidates.entries()].filter(
    ([index]) => index !== scan.chosenIndex,
  );
  return (
    <View>
      <SectionTitle
        title="Other matches"
        action={<Pill label="Not this poster" onPress={onEnterManually} />}
      />
      {alternatives.length === 0 && (
        <AppText variant="detail" color="secondary">
          Nothing else in our catalog came close.
        </AppText>
      )}
      <DividedList>
        {alternatives.map(([index, candidate]) => (
          <CandidateRow
            key={candidate.workId}
            candidate={candidate}
            onPress={() => onChoose(index)}
          />
        ))}
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
