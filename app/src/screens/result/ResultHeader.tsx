import {
  formatConfidence,
  KIND_LABELS,
  isUncertainMatch,
  type Description,
  type Scan,
} from '@foldline/contract';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatRarity, joinDetails } from '../../utils/labels';
import { ScanPhoto } from './ScanPhoto';
import { getChosenCandidate } from './scanStatus';

/** On a narrower phone the badges go below the photo, where they wrap less. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;
const MAX_LARGE_TITLE_LENGTH = 32;

function MatchBadge({ scan }: { scan: Scan }) {
  const candidate = getChosenCandidate(scan);
  if (!candidate) return <Badge tone="ink" icon="pen" label="Entered by you" />;
  if (scan.isMatchConfirmed) {
    return <Badge tone="ink" icon="circle-check" label="Confirmed by you" />;
  }
  const confidence = formatConfidence(candidate.confidence);
  return isUncertainMatch(scan) ? (
    <Badge
      tone="caution"
      icon="circle-question"
      label={`Uncertain match · ${confidence}`}
    />
  ) : (
    <Badge tone="ink" icon="circle-check" label={`${confidence} match`} />
  );
}

function BadgeButton({
  label,
  tone,
  icon,
  ...touchableProps
}: BadgeProps & TouchableProps) {
  return (
    <Touchable
      aria-label={label}
      style={styles.badgeButton}
      {...touchableProps}>
      <Badge label={label} tone={tone} icon={icon} />
    </Touchable>
  );
}

interface ResultHeaderProps {
  scan: Scan;
  description: Description;
  onChangeGrade: () => void;
  onConfirmMatch: () => void;
  onEnterManually: () => void;
}

export function ResultHeader({
  scan,
  description,
  onChangeGrade,
  onConfirmMatch,
  onEnterManually,
}: ResultHeaderProps) {
  const { rarity, conditionGrade, gradeSource, decade } = scan;
  const gradeLabel =
    gradeSource === 'user'
      ? conditionGrade
      : `${conditionGrade} ${gradeSource}`;

  const isNarrow = useWindowDimensions().width < MIN_SIDE_BY_SIDE_WIDTH;
  const isLongTitle = description.title.length > MAX_LARGE_TITLE_LENGTH;

  const badges = (
    <View style={[layout.wrapRow, styles.badges]}>
      {rarity && (
        <Badge
          tone="glass"
          icon="gem"
          label={formatRarity(rarity, scan.isRarityEstimated)}
        />
      )}
      <BadgeButton
        tone="glass"
        icon="pen"
        label={gradeLabel}
        aria-label={`Condition: ${gradeLabel}`}
        onPress={onChangeGrade}
      />
      {isUncertainMatch(scan) && (
        <View style={[layout.wrapRow, styles.answers]}>
          <BadgeButton
            tone="ink"
            icon="check"
            label="That’s it"
            onPress={onConfirmMatch}
          />
          <BadgeButton
            tone="glass"
            label="Not this poster"
            onPress={onEnterManually}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <View style={styles.header}>
        <ScanPhoto scan={scan} />
        <View style={styles.details}>
          <MatchBadge scan={scan} />
          <AppText
            role="heading"
            variant="section"
            numberOfLines={4}
            style={[styles.title, isLongTitle && styles.longTitle]}>
            {description.title}
          </AppText>
          <AppText variant="detail">
            {joinDetails(
              KIND_LABELS[description.kind],
              description.year ?? (decade && `${decade}s`),
              getChosenCandidate(scan)?.workId === null &&
                'Read from the poster',
            )}
          </AppText>
          {!isNarrow && badges}
        </View>
      </View>
      {isNarrow && badges}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  details: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  title: { maxWidth: '100%', fontSize: 22, lineHeight: 26 },
  longTitle: { fontSize: 18, lineHeight: 22 },
  badges: { maxWidth: '100%', marginTop: space.xs },
  answers: { maxWidth: '100%', marginTop: space.xs },
  // The touch target extends past the badge without spreading the row.
  badgeButton: { marginVertical: -10 },
});
