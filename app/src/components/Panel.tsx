import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, space } from '../styles/tokens';
import { DividedList } from './Divider';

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

/** A panel of rows with a divider between each two. */
export function ListPanel({ children }: { children: ReactNode }) {
  return (
    <Panel isList>
      <DividedList>{children}</DividedList>
    </Panel>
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
