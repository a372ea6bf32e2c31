import type { ReactElement } from 'react';
import type { FlatListProps } from 'react-native';

/** Rows of unbounded number, of which only those near the viewport are mounted. */
export type RowList<Item> = Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'onEndReached'
> & { ListFooterComponent?: ReactElement | null };
