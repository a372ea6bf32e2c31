import type { Poster } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { HeroHeader } from '../../components/HeroHeader';
import { IconCircle } from '../../components/IconCircle';
import { PosterFrame } from '../../components/PosterImage';
import { Touchable } from '../../components/Touchable';
import { useThumbnailUri } from '../../hooks/useImages';
import { useLandscapeRatio } from '../../hooks/useLandscapeRatio';
import { layout } from '../../styles/layout';
import { shadows } from '../../styles/shadows';
import { colors, sizes } from '../../styles/tokens';

export function PosterHero({ poster }: { poster: Poster }) {
  const { id: posterId, imageKey, displayImageKey } = poster;
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const uri = useThumbnailUri(displayImageKey);
  const landscapeRatio = useLandscapeRatio(uri);
  const background = (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      {uri && (
        <Image source={{ uri }} blurRadius={24} style={styles.blurredImage} />
      )}
    </View>
  );
  if (!imageKey || !displayImageKey) {
    return (
      <HeroHeader hasTopBar background={background}>
        <View style={layout.centered}>
          <PosterFrame
            uri={null}
            cover={poster}
            width={Math.round(width * 0.38)}
            style={styles.poster}
          />
        </View>
      </HeroHeader>
    );
  }
  return (
    <HeroHeader hasTopBar background={background}>
      <Touchable
        aria-label="View photo"
        onPress={() =>
          navigation.navigate('PosterPhotos', { posterId, imageKey })
        }
        style={layout.centered}>
        <PosterFrame
          uri={uri}
          width={Math.round(width * (landscapeRatio ? 0.58 : 0.38))}
          aspectRatio={landscapeRatio}
          style={styles.poster}
        />
        <View style={styles.expandIcon}>
          <IconCircle
            icon="expand"
            background="darkGlass"
            color="white"
            size={sizes.touchTarget}
          />
        </View>
      </Touchable>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.ink },
  blurredImage: { flex: 1, opacity: 0.55, transform: [{ scale: 1.2 }] },
  poster: shadows.raised,
  expandIcon: { position: 'absolute', right: -8, bottom: -8 },
});
