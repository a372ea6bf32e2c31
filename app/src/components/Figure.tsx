import { StyleSheet, View } from 'react-native';
import { space } from '../styles/tokens';
import { AppText } from './AppText';
import { Skeleton } from './Skeleton';

const MAX_FULL_SIZE_LENGTH = 11;

/** A screen's one large amount. Long amounts step down to fit a small phone. */
export function Figure({ children }: { children: string }) {
  return (
    <AppText
      variant={children.length > MAX_FULL_SIZE_LENGTH ? 'title' : 'figure'}
      // A range may break between its amounts.
      numberOfLines={children.includes(' ') ? 2 : 1}
      adjustsFontSizeToFit
      style={styles.figure}>
      {children}
    </AppText>
  );
}

/** The loading state of a header's figure and the lines around it. */
export function FigureSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width={140} height={14} />
      <Skeleton width={200} height={38} />
      <Skeleton width={110} height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS shrinks the font and not a fixed line height, so it can end at 4 pt.
  figure: { lineHeight: undefined, flexShrink: 1 },
  skeleton: { gap: space.sm, opacity: 0.6 },
});
