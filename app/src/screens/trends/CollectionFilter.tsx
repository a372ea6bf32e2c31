import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { RadioOption } from '../../components/RadioOption';
import { Sheet } from '../../components/Sheet';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';

interface Option {
  /** Undefined for all collections. */
  id?: string;
  name: string;
}

const ALL_COLLECTIONS: Option = { name: 'All collections' };

interface CollectionFilterProps {
  collections: Option[];
  selected?: Option;
  onSelect: (collectionId?: string) => void;
}

export function CollectionFilter({
  collections,
  selected = ALL_COLLECTIONS,
  onSelect,
}: CollectionFilterProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <Pill
        icon="chevron-down"
        label={selected.name}
        aria-label={`Showing: ${selected.name}`}
        onPress={() => setIsSheetOpen(true)}
        style={layout.shrink}
      />
      {isSheetOpen && (
        <Sheet
          title="Show the trend of"
          onClose={closeSheet}
          list={{
            data: [ALL_COLLECTIONS, ...collections],
            keyExtractor: option => option.id ?? 'all',
            renderItem: ({ item }) => (
              <View style={styles.option}>
                <RadioOption
                  title={item.name}
                  isSelected={item.id === selected.id}
                  onPress={() => {
                    onSelect(item.id);
                    closeSheet();
                  }}
                />
              </View>
            ),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ option: { paddingTop: space.sm } });
