import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';

const SIZE = 80;

export function ShutterButton({
  isReady,
  isBusy,
  onPress,
}: {
  isReady: boolean;
  isBusy: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable
      aria-label="Take photo"
      disabled={!isReady || isBusy}
      onPress={onPress}
      style={styles.ring}>
      <Gradient />
      <View style={[layout.centered, styles.disc]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.ink} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    overflow: 'hidden',
    width: SIZE,
    height: SIZE,
    padding: 5,
    borderRadius: SIZE / 2,
  },
  disc: {
    flex: 1,
    borderWidth: 4,
    borderColor: colors.viewfinder,
    borderRadius: SIZE / 2,
    backgroundColor: colors.white,
  },
});
