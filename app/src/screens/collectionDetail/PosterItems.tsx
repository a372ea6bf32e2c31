import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Checkbox } from '../../components/CheckboxRow';
import { PosterImage } from '../../components/PosterImage';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import type { PosterView } from '../../services/edits/applyEdits';
import { layout } from '../../styles/layout';
import { shadows } from '../../styles/shadows';
import { colors, radius, space } from '../../styles/tokens';
import {
  formatEstimatedValue,
  formatValue,
  joinDetails,
} from '../../utils/labels';

interface PosterItemProps {
  poster: PosterView;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (posterId: string) => void;
  onLongPress: (posterId: string) => void;
}

function getTouchableProps({
  poster,
  isSelected,
  onPress,
  onLongPress,
}: PosterItemProps): TouchableProps {
  return {
    role: isSelected === undefined ? 'button' : 'checkbox',
    'aria-checked': isSelected,
    onPress: () => onPress(poster.id),
    onLongPress: () => onLongPress(poster.id),
  };
}

function formatPosterValue({ estimate }: PosterView): string {
  return estimate
    ? formatEstimatedValue(estimate.fairCents, estimate)
    : formatValue(null);
}

function StatusLabels({ poster }: { poster: PosterView }) {
  return (
    <>
      {poster.estimate?.method === 'model' && (
        <AppText variant="badge" color="violet">
          AI estimate
        </AppText>
      )}
      {poster.isPending && (
        <AppText variant="badge" color="caution">
          Pending
        </AppText>
      )}
    </>
  );
}

export const PosterTile = memo(function PosterTile({
  width,
  ...props
}: PosterItemProps & { width: number }) {
  const { poster, isSelected } = props;
  return (
    <Touchable {...getTouchableProps(props)} style={[styles.tile, { width }]}>
      <PosterImage
        imageKey={poster.displayImageKey}
        cover={poster}
        width={width}
        style={styles.image}
      />
      <View style={[layout.row, styles.titleRow]}>
        {isSelected !== undefined && <Checkbox isChecked={isSelected} />}
        <AppText variant="label" numberOfLines={1} style={layout.fill}>
          {poster.title}
        </AppText>
      </View>
      <View style={layout.splitRow}>
        <AppText variant="caption" color="secondary">
          {joinDetails(poster.year, poster.conditionGrade)}
        </AppText>
        <AppText variant="label">{formatPosterValue(poster)}</AppText>
      </View>
      <View style={[layout.splitRow, styles.statusRow]}>
        <StatusLabels poster={poster} />
      </View>
    </Touchable>
  );
});

export const PosterListRow = memo(function PosterListRow(
  props: PosterItemProps,
) {
  const { poster, isSelected } = props;
  return (
    <Touchable {...getTouchableProps(props)} style={[layout.row, styles.row]}>
      {isSelected !== undefined && <Checkbox isChecked={isSelected} />}
      <PosterImage
        imageKey={poster.displayImageKey}
        cover={poster}
        width={40}
      />
      <View style={layout.fill}>
        <AppText variant="label" numberOfLines={2}>
          {poster.title}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {joinDetails(poster.year, poster.conditionGrade, poster.location)}
        </AppText>
      </View>
      <View style={layout.alignEnd}>
        <AppText variant="label">{formatPosterValue(poster)}</AppText>
        <StatusLabels poster={poster} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { justifyContent: 'flex-start', marginBottom: space.lg },
  image: {
    marginBottom: space.sm,
    borderRadius: radius.button,
    ...shadows.panel,
  },
  titleRow: { gap: space.sm },
  // "AI estimate" stays under the value.
  statusRow: { flexDirection: 'row-reverse' },
  row: {
    marginHorizontal: space.page,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
