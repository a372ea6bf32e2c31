import { needsPrintingCheck, type GradeSource } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Pill } from '../../components/Pill';
import type { PosterView } from '../../services/edits/applyEdits';
import { layout } from '../../styles/layout';
import {
  describeIdentity,
  formatGrade,
  formatRarity,
  joinDetails,
} from '../../utils/labels';

const MAX_CREDIT_COUNT = 4;

const GRADE_SOURCE_LABELS: Record<GradeSource, string> = {
  user: 'your grade',
  suggested: 'suggested from the photo',
  assumed: 'assumed',
};

export function PosterHeading({ poster }: { poster: PosterView }) {
  const navigation = useNavigation();
  const { credits, conditionGrade, gradeSource } = poster;
  return (
    <>
      <View style={layout.stack}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <AppText role="heading" variant="section">
              {poster.title}
            </AppText>
            <AppText variant="detail" color="secondary">
              {joinDetails(
                describeIdentity(poster),
                formatRarity(poster.rarity, poster.isRarityEstimated),
              )}
            </AppText>
            {credits.length > 0 && (
              <AppText variant="detail" color="secondary">
                {credits.slice(0, MAX_CREDIT_COUNT).join(', ')}
              </AppText>
            )}
          </View>
          <Pill
            label="Edit"
            onPress={() =>
              navigation.navigate('EditPoster', { posterId: poster.id })
            }
          />
        </View>
        <View style={layout.wrapRow}>
          {poster.isPrintingConfirmed ? (
            <Badge tone="up" icon="check" label="Confirmed printing" />
          ) : (
            <Badge tone="caution" label="Unconfirmed printing" />
          )}
          <Badge
            label={`${formatGrade(conditionGrade)}, ${GRADE_SOURCE_LABELS[gradeSource]}`}
          />
        </View>
      </View>
      {needsPrintingCheck(poster) && (
        <Banner
          tone="caution"
          icon="magnifying-glass"
          title="This one needs checking"
          message="It counts as an original, but most copies of a poster this valuable are reproductions. Check the printing below."
        />
      )}
      {poster.isPending && (
        <Banner
          tone="caution"
          icon="clock"
          title="Pending"
          message={
            poster.isValueOutdated
              ? 'The value below is from before your changes. It is updated once they have been sent.'
              : 'Your changes are saved on this phone and will be sent by themselves.'
          }
        />
      )}
    </>
  );
}
