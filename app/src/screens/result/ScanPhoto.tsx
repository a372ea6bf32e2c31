import type { Scan } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PosterImage } from '../../components/PosterImage';
import { Touchable } from '../../components/Touchable';
import { shadows } from '../../styles/shadows';
import { colors } from '../../styles/tokens';

const SHARE_OF_WINDOW_WIDTH = 0.235;

export function ScanPhoto({ scan }: { scan: Scan }) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { imageKey, displayImageKey, identity } = scan;
  const title = identity?.title ?? 'Your photo';
  return (
    <Touchable
      aria-label="View photo"
      onPress={() =>
        navigation.navigate('PhotoViewer', { imageKey, displayImageKey, title })
      }>
      <PosterImage
        imageKey={displayImageKey}
        width={Math.round(width * SHARE_OF_WINDOW_WIDTH)}
        style={styles.photo}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { borderWidth: 3, borderColor: colors.white, ...shadows.raised },
});
