import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { POSTER_ASPECT_RATIO } from '../../components/PosterImage';
import { colors, radius, space } from '../../styles/tokens';

// Each corner is the top left one, rotated into position.
const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

const FRAMING_HINT = [
  'Fit the whole poster, borders included.',
  'Tilt a little to avoid glare.',
];
const INTERRUPTION_HINT = [
  'The camera is busy.',
  'It starts again when the call or other app lets go of it.',
];

export function FramingGuide({ isInterrupted }: { isInterrupted: boolean }) {
  const [hint, detail] = isInterrupted ? INTERRUPTION_HINT : FRAMING_HINT;
  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        {CORNERS.map((position, index) => (
          <View
            key={index}
            style={[
              styles.corner,
              position,
              { transform: [{ rotate: `${index * 90}deg` }] },
            ]}
          />
        ))}
      </View>
      <View style={styles.hint}>
        <AppText color="white" align="center">
          {hint}
        </AppText>
        <AppText variant="detail" color="white" align="center">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    // Touches reach the preview beneath, for focus and zoom.
    pointerEvents: 'none',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
  },
  frame: {
    flex: 1,
    maxHeight: 480,
    aspectRatio: POSTER_ASPECT_RATIO,
    maxWidth: '100%',
  },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.panel,
    borderColor: colors.mint,
  },
  hint: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.darkGlass,
  },
});
