import { formatCount } from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ScanThumbnail } from '../../components/scan/ScanThumbnail';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScansToReview } from '../../hooks/useScans';
import { layout } from '../../styles/layout';
import { colors, space } from '../../styles/tokens';

/** The latest photo and the number of scans. Draws nothing before the first. */
export function ReviewButton(touchableProps: TouchableProps) {
  const scans = useScansToReview();
  const [latestScan] = scans;
  const countText = formatCount(scans.length, 'scan');
  useAnnouncement(latestScan && `${countText} to review`);
  if (!latestScan) return null;
  return (
    <Touchable
      aria-label={`Review ${countText}`}
      style={layout.centered}
      {...touchableProps}>
      <ScanThumbnail scan={latestScan} width={40} style={styles.thumbnail} />
      <View style={styles.label}>
        <Badge label={`Review ${scans.length}`} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderWidth: 2, borderColor: colors.white },
  label: { marginTop: -space.sm },
});
