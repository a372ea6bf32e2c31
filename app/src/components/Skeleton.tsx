import type { ComponentClass } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { colors, radius } from '../styles/tokens';
import { Gradient } from './Gradient';

// The library renders any component, but its types admit only classes.
const Shimmer = createShimmerPlaceholder(Gradient as unknown as ComponentClass);
const SHIMMER_COLORS = [
  colors.pill,
  colors.pill,
  colors.page,
  colors.pill,
  colors.pill,
];
// The distance that the highlight travels: wider than any phone's content.
const SHIMMER_TRAVEL = 400;

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  borderRadius?: number;
}

/** A loading block in the shape of the content that will replace it. */
export function Skeleton({
  width = '100%',
  height,
  borderRadius = radius.image,
}: SkeletonProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={[styles.block, { width, height, borderRadius }]}>
      {!isMotionReduced && (
        <Shimmer
          isInteraction={false}
          width={SHIMMER_TRAVEL}
          shimmerColors={SHIMMER_COLORS}
          style={styles.shimmer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { overflow: 'hidden', backgroundColor: colors.pill },
  shimmer: { width: '100%', height: '100%' },
});
