import { StyleSheet } from 'react-native';
import { colors, space } from './tokens';

export const layout = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  /** The column of content below a screen's header. */
  content: {
    paddingHorizontal: space.page,
    paddingVertical: space.lg,
    gap: space.lg,
  },
  /** Centers short scroll content vertically. */
  middle: { flexGrow: 1, justifyContent: 'center' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  /** Two ends of a line, which wrap when large text leaves no room. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  wrapRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  /** Two `halfField` children, which stack on a narrow phone. */
  fieldPair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.lg,
  },
  halfField: { flexGrow: 1, width: 150 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  alignEnd: { alignItems: 'flex-end' },
});
