import { formatCount } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { ScanThumbnail } from '../../components/scan/ScanThumbnail';
import { Touchable } from '../../components/Touchable';
import { useScansToReview } from '../../hooks/useScans';
import { useOpenScan } from '../../navigation/useOpenScan';
import { layout } from '../../styles/layout';
import { colors, space } from '../../styles/tokens';
import { joinDetails } from '../../utils/labels';
import {
  getReviewStatus,
  getScanTitle,
  REVIEW_LABELS,
  summarizeScans,
} from '../../utils/scanReview';

const THUMBNAIL_COUNT = 3;

/** One strip, however many scans wait. A single scan opens without the list. */
export function ScansToReview() {
  const navigation = useNavigation();
  const openScan = useOpenScan();
  const scans = useScansToReview();
  if (scans.length === 0) return null;
  const onlyScan = scans.length === 1 ? scans[0] : undefined;
  const offlineCount = scans.filter(scan => scan.stage === 'offline').length;
  return (
    <>
      {offlineCount > 0 && (
        <Banner
          icon="cloud-arrow-up"
          title="Will identify when online"
          message={`${formatCount(offlineCount, 'photo is', 'photos are')} safe on this phone.`}
        />
      )}
      <Panel isList>
        <Touchable
          onPress={() =>
            onlyScan ? openScan(onlyScan) : navigation.navigate('ScanReview')
          }
          style={[layout.row, styles.strip]}>
          <View style={styles.thumbnails}>
            {scans.slice(0, THUMBNAIL_COUNT).map((scan, index) => (
              <ScanThumbnail
                key={scan.id}
                scan={scan}
                width={30}
                style={[styles.thumbnail, index > 0 && styles.overlap]}
              />
            ))}
          </View>
          <View style={layout.fill}>
            <AppText variant="strong">Scans to review</AppText>
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {onlyScan
                ? joinDetails(
                    getScanTitle(onlyScan),
                    REVIEW_LABELS[getReviewStatus(onlyScan)],
                  )
                : summarizeScans(scans)}
            </AppText>
          </View>
          <Icon name="chevron-right" size={12} color="secondary" />
        </Touchable>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: space.md },
  thumbnails: { flexDirection: 'row' },
  thumbnail: { borderWidth: 1.5, borderColor: colors.white, borderRadius: 6 },
  overlap: { marginLeft: -space.lg },
});
