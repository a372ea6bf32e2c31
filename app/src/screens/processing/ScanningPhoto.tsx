import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Gradient } from '../../components/Gradient';
import { POSTER_ASPECT_RATIO, PosterFrame } from '../../components/PosterImage';
import { shadows } from '../../styles/shadows';
import { colors, radius, space } from '../../styles/tokens';

const SWEEP_HEIGHT = 64;

function Sweep({ distance }: { distance: number }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: 1400 }), -1, true));
  }, [progress]);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * distance }],
  }));
  return (
    <Animated.View style={[styles.sweep, position]}>
      <Gradient
        colors={[colors.mint, colors.mint]}
        opacities={[0.7, 0]}
        end={{ x: 0, y: 0 }}
      />
    </Animated.View>
  );
}

export function ScanningPhoto({
  uri,
  isScanning,
}: {
  uri: string | null;
  isScanning: boolean;
}) {
  const isMotionReduced = useReducedMotion();
  const height = useWindowDimensions().height * (isScanning ? 0.42 : 0.3);
  return (
    <View style={styles.container}>
      <PosterFrame
        uri={uri}
        width={height * POSTER_ASPECT_RATIO}
        style={styles.photo}
      />
      {isScanning && !isMotionReduced && (
        <Sweep distance={height - SWEEP_HEIGHT} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', marginBottom: space.md },
  photo: { borderRadius: radius.button, ...shadows.raised },
  sweep: {
    position: 'absolute',
    left: -space.md,
    right: -space.md,
    height: SWEEP_HEIGHT,
    borderBottomWidth: 3,
    borderBottomColor: colors.mint,
  },
});
