import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { RadioOption } from '../../components/RadioOption';
import { Sheet } from '../../components/Sheet';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import type { SortOrder } from '../../utils/posterLists';

const SORT_OPTIONS: Record<SortOrder, { title: string; description: string }> =
  {
    value: { title: 'Value', description: 'Highest first' },
    dateAdded: { title: 'Date added', description: 'Newest first' },
    year: { title: 'Year', description: 'Oldest first' },
  };
const SORT_ORDERS = Object.keys(SORT_OPTIONS) as SortOrder[];

interface GridControlsProps {
  order: SortOrder;
  tags: string[];
  /** Null shows every poster. */
  selectedTag: string | null;
  onSort: (order: SortOrder) => void;
  onFilter: (tag: string | null) => void;
}

export function GridControls({
  order,
  tags,
  selectedTag,
  onSort,
  onFilter,
}: GridControlsProps) {
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const { title } = SORT_OPTIONS[order];

  function selectOrder(newOrder: SortOrder) {
    onSort(newOrder);
    setIsSortSheetOpen(false);
  }

  return (
    <>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={tags.length > 0 ? [null, ...tags] : []}
        keyExtractor={tag => `tag:${tag ?? ''}`}
        renderItem={({ item: tag }) => (
          <Pill
            label={tag ?? 'All'}
            isSelected={tag === selectedTag}
            onPress={() => onFilter(tag)}
          />
        )}
        ListHeaderComponent={
          <Pill
            icon="arrow-down-wide-short"
            label={title}
            aria-label={`Sort: ${title}`}
            onPress={() => setIsSortSheetOpen(true)}
          />
        }
        contentContainerStyle={styles.controls}
      />
      {isSortSheetOpen && (
        <Sheet title="Sort by" onClose={() => setIsSortSheetOpen(false)}>
          <View role="radiogroup" aria-label="Order" style={layout.stack}>
            {SORT_ORDERS.map(option => (
              <RadioOption
                key={option}
                {...SORT_OPTIONS[option]}
                isSelected={option === order}
                onPress={() => selectOrder(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: space.sm,
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
  },
});
