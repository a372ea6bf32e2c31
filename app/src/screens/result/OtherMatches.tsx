import {
  formatConfidence,
  MAX_ALTERNATIVE_COUNT,
  type Candidate,
  type Scan,
} from '@foldline/contract';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { DividedList } from '../../components/Divider';
import { Pill } from '../../components/Pill';
import { SectionTitle } from '../../components/SectionTitle';
import { ThumbnailRow } from '../../components/ThumbnailRow';
import { useCatalogThumbnailUri } from '../../hooks/useImages';
import { describeWork } from '../../utils/labels';

function CandidateRow({
  candidate,
  onPress,
}: {
  candidate: Candidate;
  onPress: () => void;
}) {
  const uri = useCatalogThumbnailUri(
    candidate.hasThumbnail ? candidate.workId : null,
  );
  return (
    <ThumbnailRow
      uri={uri}
      title={candidate.title}
      subtitle={describeWork(candidate)}
      onPress={onPress}>
      <Badge label={formatConfidence(candidate.confidence)} />
    </ThumbnailRow>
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
  const alternatives = [...scan.candidates.entries()]
    .filter(([index]) => index !== scan.chosenIndex)
    .slice(0, MAX_ALTERNATIVE_COUNT);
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
            key={index}
            candidate={candidate}
            onPress={() => onChoose(index)}
          />
        ))}
      </DividedList>
    </View>
  );
}
