import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ScanThumbnail } from '../../components/scan/ScanThumbnail';
import { Touchable } from '../../components/Touchable';
import { RowEstimate } from '../../components/value/RowEstimate';
import type { ScanProgress } from '../../services/scans/scanProgress';
import { layout } from '../../styles/layout';
import { colors, space } from '../../styles/tokens';
import { describeIdentity } from '../../utils/labels';
import {
  getReviewGroup,
  getReviewStatus,
  getScanTitle,
  REVIEW_LABELS,
} from '../../utils/scanReview';

function RowEnd({ scan: { stage, summary } }: { scan: ScanProgress }) {
  if (stage === 'uploading' || stage === 'identifying') {
    return <ActivityIndicator aria-hidden color={colors.ink} />;
  }
  if (!summary?.identity)
    return <Icon name="chevron-right" size={12} color="secondary" />;
  const { estimate, identity, isPrintingConfirmed } = summary;
  return (
    <RowEstimate estimate={estimate}>
      {!isPrintingConfirmed && (
        <AppText variant="caption" color="secondary">
          {identity.edition === null ? 'if original' : 'unconfirmed'}
        </AppText>
      )}
    </RowEstimate>
  );
}

interface ScanRowProps {
  scan: ScanProgress;
  disabled: boolean;
  onPress: (scan: ScanProgress) => void;
}

export function ScanRow({ scan, disabled, onPress }: ScanRowProps) {
  const group = getReviewGroup(scan);
  const label = REVIEW_LABELS[getReviewStatus(scan)];
  const identity = scan.summary?.identity;
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress(scan)}
      style={[layout.row, styles.row]}>
      <ScanThumbnail scan={scan} width={44} />
      <View style={[layout.fill, styles.text]}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <AppText variant="strong" numberOfLines={2}>
              {getScanTitle(scan)}
            </AppText>
            {(identity || group === 'active') && (
              <AppText variant="caption" color="secondary" numberOfLines={2}>
                {identity ? describeIdentity(identity) : label}
              </AppText>
            )}
          </View>
          <RowEnd scan={scan} />
        </View>
        {group === 'blocked' && (
          <View style={layout.wrapRow}>
            <Badge tone="caution" icon="triangle-exclamation" label={label} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  text: { gap: space.xs },
});
