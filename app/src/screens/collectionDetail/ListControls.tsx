import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { Pill } from '../../components/Pill';
import type { SortOrder } from '../../config/preferences';
import { usePreferences } from '../../hooks/usePreferences';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';

const SORT_OPTIONS: { value: SortOrder; title: string; description: string }[] =
  [
    { value: 'value', title: 'Value', description: 'Highest first' },
    { value: 'dateAdded', title: 'Date added', description: 'Newest first' },
    { value: 'year', title: 'Year', description: 'Oldest first' },
    { value: 'title', title: 'Title', description: 'A to Z' },
  ];

interface ListControlsProps {
  tags: string[];
  /** Null shows every poster. */
  selectedTag: string | null;
  onFilter: (tag: string | null) => void;
}

export function ListControls({
  tags,
  selectedTag,
  onFilter,
}: ListControlsProps) {
  const { preferences, updatePreferences } = usePreferences();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const isGrid = preferences.posterLayout === 'grid';
  const sortTitle =
    SORT_OPTIONS.find(({ value }) => value === preferences.sortOrder)?.title ??
    '';

  return (
    <View style={styles.controls}>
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
            label={sortTitle}
            aria-label={`Sort: ${sortTitle}`}
            onPress={() => setIsSortSheetOpen(true)}
          />
        }
        style={layout.fill}
        contentContainerStyle={styles.pills}
      />
      <IconButton
        icon={isGrid ? 'list' : 'table-cells-large'}
        label={isGrid ? 'Show as a list' : 'Show as a grid'}
        onPress={() =>
          updatePreferences({ posterLayout: isGrid ? 'list' : 'grid' })
        }
      />
      {isSortSheetOpen && (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          selectedValue={preferences.sortOrder}
          onSelect={sortOrder => updatePreferences({ sortOrder })}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingRight: space.page,
  },
  pills: { gap: space.sm, paddingLeft: space.page },
});
