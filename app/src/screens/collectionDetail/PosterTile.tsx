import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { PosterImage } from '../../components/PosterImage';
import { Touchable } from '../../components/Touchable';
import type { PosterView } from '../../services/edits/applyEdits';
import { layout } from '../../styles/layout';
import { shadows } from '../../styles/shadows';
import { colors, radius, space } from '../../styles/tokens';
import { formatValue, joinDetails } from '../../utils/labels';

interface PosterTileProps {
  poster: PosterView;
  width: number;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (posterId: string) => void;
  onLongPress: (posterId: string) => void;
}

export const PosterTile = memo(function PosterTile({
  poster,
  width,
  isSelected,
  onPress,
  onLongPress,
}: PosterTileProps) {
  const isSelecting = isSelected !== undefined;
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(poster.id)}
      onLongPress={() => onLongPress(poster.id)}
      style={[styles.tile, { width }]}>
      <PosterImage
        imageKey={poster.displayImageKey}
        cover={poster}
        width={width}
        style={styles.image}
      />
      <AppText variant="label" numberOfLines={1}>
        {poster.title}
      </AppText>
      <View style={layout.splitRow}>
        <AppText variant="caption" color="secondary">
          {joinDetails(poster.year, poster.conditionGrade)}
        </AppText>
        <AppText variant="label">
          {formatValue(poster.currentValueCents)}
        </AppText>
      </View>
      <View style={styles.badges}>
        {isSelecting && (
          <View style={[layout.centered, styles.checkbox]}>
            {isSelected && (
              <IconCircle icon="check" size={26} background="mint" />
            )}
          </View>
        )}
        {poster.isPending && (
          <Badge tone="caution" icon="clock" label="Pending" />
        )}
        {poster.estimate?.method === 'model' && (
          <Badge tone="info" label="AI estimate" />
        )}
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
  checkbox: {
    width: 30,
    height: 30,
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: 15,
    backgroundColor: colors.backdrop,
  },
  badges: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    alignItems: 'flex-end',
    gap: space.xs,
  },
});
