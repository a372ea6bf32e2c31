import { KIND_LABELS, type ImportPreview } from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radius, space } from '../../styles/tokens';
import { formatPrice, formatSize, joinDetails } from '../../utils/labels';

export function FirstPoster({
  poster,
}: {
  poster: NonNullable<ImportPreview['firstPoster']>;
}) {
  const {
    kind,
    sizeLabel,
    location,
    notes,
    purchasePriceCents = null,
  } = poster;
  const details = joinDetails(
    kind && KIND_LABELS[kind],
    poster.year,
    poster.edition,
    sizeLabel && formatSize(sizeLabel),
    poster.conditionGrade,
    purchasePriceCents !== null && `Paid ${formatPrice(purchasePriceCents)}`,
    location && `Kept in ${location}`,
  );
  return (
    <View accessible style={styles.card}>
      <AppText variant="caption" color="secondary">
        The first row becomes
      </AppText>
      <AppText variant="strong">{poster.title}</AppText>
      {details !== '' && (
        <AppText variant="detail" color="secondary">
          {details}
        </AppText>
      )}
      {notes ? (
        <AppText variant="caption" color="secondary" numberOfLines={3}>
          Notes: {joinDetails(...notes.split('\n'))}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    padding: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.pill,
  },
});
