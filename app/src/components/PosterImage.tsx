import type { CoverSubject } from '@foldline/contract';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { useThumbnailUri } from '../hooks/useImages';
import { useLandscapeRatio } from '../hooks/useLandscapeRatio';
import { layout } from '../styles/layout';
import { colors, radius } from '../styles/tokens';
import { TypographicCover } from './cover/TypographicCover';
import { Icon } from './Icon';

export const POSTER_ASPECT_RATIO = 2 / 3;

interface PosterFrameProps extends Pick<ViewProps, 'style'> {
  /** Null shows the typographic cover of `cover`, or else a placeholder. */
  uri: string | null;
  cover?: CoverSubject;
  width: number;
  aspectRatio?: number;
}

/** A decorative image. A portrait one fills the frame; a landscape one fits it. */
export function PosterFrame({
  uri,
  cover,
  width,
  aspectRatio = POSTER_ASPECT_RATIO,
  style,
}: PosterFrameProps) {
  const isLandscape = useLandscapeRatio(uri) !== undefined;
  const height = width / aspectRatio;
  const fallback = cover ? (
    <TypographicCover subject={cover} width={width} height={height} />
  ) : (
    <Icon name="image" color="fieldBorder" />
  );
  return (
    <View
      aria-hidden
      style={[layout.centered, styles.frame, { width, height }, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode={isLandscape ? 'contain' : 'cover'}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        fallback
      )}
    </View>
  );
}

/** The thumbnail of one of the user's photos, or `cover` without a photo. */
export function PosterImage({
  imageKey,
  cover,
  ...frameProps
}: Omit<PosterFrameProps, 'uri'> & { imageKey: string | null }) {
  return (
    <PosterFrame
      uri={useThumbnailUri(imageKey)}
      cover={imageKey ? undefined : cover}
      {...frameProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.image,
    backgroundColor: colors.pill,
  },
});
