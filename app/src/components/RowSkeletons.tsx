import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { space } from '../styles/tokens';
import { Panel } from './Panel';
import { Skeleton } from './Skeleton';

/** The loading state of a panel of rows with thumbnails. */
export function RowSkeletons({ count }: { count: number }) {
  return (
    <Panel
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.panel}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={layout.row}>
          <Skeleton width={40} height={60} />
          <View style={[layout.fill, layout.stack]}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="40%" height={12} />
          </View>
          <Skeleton width={56} height={16} />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.xl } });
