import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, space } from '../styles/tokens';

interface PanelProps extends ViewProps {
  /** For rows that bring their own vertical padding. */
  isList?: boolean;
}

/** The white card on which most content sits. */
export function Panel({ isList, style, ...viewProps }: PanelProps) {
  return (
    <View style={[styles.panel, isList && styles.list, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.white,
    boxShadow: shadows.panel,
  },
  list: { paddingVertical: 0 },
});
