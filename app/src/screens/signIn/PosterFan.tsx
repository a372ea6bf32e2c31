import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import centerPoster from '../../../assets/images/welcome-center.jpg';
import leftPoster from '../../../assets/images/welcome-left.jpg';
import rightPoster from '../../../assets/images/welcome-right.jpg';
import { POSTER_ASPECT_RATIO } from '../../components/PosterImage';
import { layout } from '../../styles/layout';
import { shadows } from '../../styles/shadows';
import { colors } from '../../styles/tokens';

// In drawing order. `side` is -1 for the left and 1 for the right.
const POSTERS = [
  { source: leftPoster, side: -1, scale: 0.8 },
  { source: rightPoster, side: 1, scale: 0.8 },
  { source: centerPoster, side: 0, scale: 1 },
];

export function PosterFan() {
  const window = useWindowDimensions();
  const width = Math.min(window.width * 0.46, window.height * 0.22);
  const height = width / POSTER_ASPECT_RATIO;
  return (
    <View
      aria-hidden
      style={[layout.centered, { height: window.height * 0.45 }]}>
      {POSTERS.map(({ source, side, scale }) => (
        <View
          key={side}
          style={[
            styles.poster,
            {
              width,
              height,
              transform: [
                { translateX: side * width * 0.54 },
                { translateY: Math.abs(side) * 16 },
                { rotate: `${side * 10}deg` },
                { scale },
              ],
            },
          ]}>
          <Image source={source} style={styles.image} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    position: 'absolute',
    padding: 4,
    borderRadius: 6,
    backgroundColor: colors.white,
    ...shadows.raised,
  },
  image: { width: '100%', height: '100%' },
});
