import {
  KIND_LABELS,
  type Printing,
  type ValuedWork,
} from '@foldline/contract';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { WorkCover } from '../../components/work/WorkCover';
import { layout } from '../../styles/layout';
import { shadows } from '../../styles/shadows';
import { space } from '../../styles/tokens';
import { formatRarity, joinDetails } from '../../utils/labels';

const SHARE_OF_WINDOW_WIDTH = 0.27;

export function WorkHeader({
  work,
  printing,
}: {
  work: ValuedWork;
  printing?: Printing;
}) {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <WorkCover
        work={work}
        width={Math.round(width * SHARE_OF_WINDOW_WIDTH)}
        style={shadows.raised}
      />
      <View style={styles.details}>
        <AppText role="heading" variant="section" numberOfLines={5}>
          {work.title}
        </AppText>
        <AppText variant="label">
          {joinDetails(KIND_LABELS[work.kind], work.year)}
        </AppText>
        {work.credits.length > 0 && (
          <AppText variant="detail" numberOfLines={3}>
            {work.credits.join(', ')}
          </AppText>
        )}
        {printing && (
          <View style={layout.wrapRow}>
            <Badge
              tone="glass"
              icon="gem"
              label={formatRarity(printing.rarity, printing.isRarityEstimated)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  details: { flex: 1, gap: space.xs },
});
