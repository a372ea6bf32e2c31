import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { shadows } from '../styles/shadows';
import { colors, radius, space } from '../styles/tokens';
import { DividedList, Divider } from './Divider';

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

interface PanelRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's slice of a `ListPanel`, with the page margin, for a `FlatList`. */
export function PanelRow({ index, rowCount, children }: PanelRowProps) {
  return (
    <View style={styles.slice}>
      <Panel
        isList
        style={[
          index === 0 ? styles.top : styles.clippedTop,
          index === rowCount - 1 ? styles.bottom : styles.clippedBottom,
        ]}>
        {index > 0 && <Divider />}
        {children}
      </Panel>
    </View>
  );
}

/** Moves a panel's corners and their shadow outside the slice. */
const CLIPPED_LENGTH = 2 * radius.panel;

const styles = StyleSheet.create({
  panel: {
    padding: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.white,
    ...shadows.panel,
  },
  list: { paddingVertical: 0 },
  slice: { overflow: 'hidden', paddingHorizontal: space.page },
  top: { marginTop: space.sm },
  bottom: { marginBottom: space.lg },
  clippedTop: { marginTop: -CLIPPED_LENGTH, paddingTop: CLIPPED_LENGTH },
  clippedBottom: {
    marginBottom: -CLIPPED_LENGTH,
    paddingBottom: CLIPPED_LENGTH,
  },
});
