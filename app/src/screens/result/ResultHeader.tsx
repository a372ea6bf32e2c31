import { formatConfidence, type Scan } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PosterImage } from '../../components/PosterImage';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { shadows } from '../../styles/shadows';
import { colors, space } from '../../styles/tokens';
import { describeIdentity, formatRarity } from '../../utils/labels';
import { getChosenCandidate, isUncertainMatch } from './scanStatus';

function MatchBadge({ scan }: { scan: Scan }) {
  const candidate = getChosenCandidate(scan);
  if (!candidate)
    return (
      scan.identity && <Badge tone="ink" icon="pen" label="Entered by you" />
    );
  const label = `${formatConfidence(candidate.confidence)} match`;
  return isUncertainMatch(scan) ? (
    <Badge tone="caution" icon="circle-question" label={label} />
  ) : (
    <Badge tone="ink" icon="circle-check" label={label} />
  );
}

export function ResultHeader({
  scan,
  onChangeGrade,
}: {
  scan: Scan;
  onChangeGrade: () => void;
}) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const {
    identity,
    imageKey,
    displayImageKey,
    rarity,
    conditionGrade,
    gradeSource,
  } = scan;
  const title = identity?.title ?? 'No match found';
  const gradeLabel =
    gradeSource === 'user'
      ? conditionGrade
      : `${conditionGrade} ${gradeSource}`;

  return (
    <View style={styles.header}>
      <Touchable
        aria-label="View photo"
        onPress={() =>
          navigation.navigate('PhotoViewer', {
            imageKey,
            displayImageKey,
            title,
          })
        }>
        <PosterImage
          imageKey={displayImageKey}
          width={Math.round(width * 0.265)}
          style={styles.photo}
        />
      </Touchable>
      <View style={styles.details}>
        <MatchBadge scan={scan} />
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="detail">
          {identity
            ? describeIdentity(identity)
            : 'We would rather say so than guess.'}
        </AppText>
        {rarity && (
          <View style={[layout.wrapRow, styles.badges]}>
            <Badge
              tone="glass"
              icon="gem"
              label={formatRarity(rarity, scan.isRarityEstimated)}
            />
            <Touchable
              aria-label={`Condition: ${gradeLabel}`}
              onPress={onChangeGrade}
              style={styles.grade}>
              <Badge tone="glass" icon="pen" label={gradeLabel} />
            </Touchable>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  photo: {
    borderWidth: 3,
    borderColor: colors.white,
    ...shadows.raised,
  },
  details: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  title: { maxWidth: '100%', fontSize: 23, lineHeight: 28 },
  badges: { maxWidth: '100%', marginTop: space.xs },
  // The touch target extends past the badge without spreading the row.
  grade: { marginVertical: -10 },
});
