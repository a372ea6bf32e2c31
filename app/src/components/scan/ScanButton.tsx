import { StyleSheet, View } from 'react-native';
import { useOpenScanner } from '../../navigation/useOpenScanner';
import { shadows } from '../../styles/shadows';
import { space } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Gradient } from '../Gradient';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const HEIGHT = 54;

/** The space that scrolling content leaves at its end for the button. */
export const SCAN_BUTTON_CLEARANCE = HEIGHT + space.lg;

export function ScanButton({
  collectionId,
  bottomInset = 0,
}: {
  collectionId?: string;
  bottomInset?: number;
}) {
  const openScanner = useOpenScanner(collectionId);
  return (
    <Touchable
      aria-label="Scan"
      onPress={openScanner}
      style={[styles.button, { bottom: bottomInset + space.lg }]}>
      <View style={styles.content}>
        <Gradient />
        <Icon name="camera" size={18} />
        <AppText variant="navigation">Scan</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    borderRadius: HEIGHT / 2,
    ...shadows.raised,
  },
  content: {
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: HEIGHT,
    paddingHorizontal: 20,
    borderRadius: HEIGHT / 2,
  },
});
