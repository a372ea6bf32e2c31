import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { useThumbnailUri } from '../hooks/useImages';
import { useLandscapeRatio } from '../hooks/useLandscapeRatio';
import { layout } from '../styles/layout';
import { colors, radius } from '../styles/tokens';
import { Icon } from './Icon';

export const POSTER_ASPECT_RATIO = 2 / 3;

interface PosterFrameProps extends Pick<ViewProps, 'style'> {
  /** Null shows a placeholder. */
  uri: string | null;
  width: number;
  aspectRatio?: number;
}

/** A decorative image. A portrait one fills the frame; a landscape one fits it. */
export function PosterFrame({
  uri,
  width,
  aspectRatio = POSTER_ASPECT_RATIO,
  style,
}: PosterFrameProps) {
  const isLandscape = useLandscapeRatio(uri) !== undefined;
  return (
    <View
      aria-hidden
      style={[
        layout.centered,
        styles.frame,
        { width, height: width / aspectRatio },
        style,
      ]}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode={isLandscape ? 'contain' : 'cover'}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image" color="fieldBorder" />
      )}
    </View>
  );
}

/** The thumbnail of one of the user's photos. */
export function PosterImage({
  imageKey,
  ...frameProps
}: Omit<PosterFrameProps, 'uri'> & { imageKey: string }) {
  return <PosterFrame uri={useThumbnailUri(imageKey)} {...frameProps} />;
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.image,
    backgroundColor: colors.pill,
  },
});
