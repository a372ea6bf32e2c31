import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { space, type ColorName } from '../styles/tokens';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

export function DetailRow({ label, value, valueColor }: DetailRowProps) {
  return (
    <View accessible style={[layout.splitRow, styles.row]}>
      <AppText variant="detail" color="secondary" style={layout.shrink}>
        {label}
      </AppText>
      <AppText variant="label" color={valueColor} style={layout.shrink}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
