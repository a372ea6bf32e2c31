import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { useImageUri } from '../hooks/useImages';
import { layout } from '../styles/layout';
import { colors, radius } from '../styles/tokens';
import { Icon } from './Icon';

export const POSTER_ASPECT_RATIO = 2 / 3;

interface PosterFrameProps extends Pick<ViewProps, 'style'> {
  /** Null shows a placeholder. */
  uri: string | null;
  width: number;
}

/** A decorative image cropped to the shape of a poster. */
export function PosterFrame({ uri, width, style }: PosterFrameProps) {
  return (
    <View
      aria-hidden
      style={[
        layout.centered,
        styles.frame,
        { width, height: width / POSTER_ASPECT_RATIO },
        style,
      ]}>
      {uri ? (
        <Image
          source={{ uri }}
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
  return (
    <PosterFrame uri={useImageUri(imageKey, 'thumbnail')} {...frameProps} />
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.image,
    backgroundColor: colors.pill,
  },
});
