import { MAX_LENGTH } from '@foldline/contract';
import { StyleSheet, TextInput, View } from 'react-native';
import { fieldStyles } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { colors, MAX_FONT_SCALE, sizes, space } from '../../styles/tokens';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps) {
  return (
    <View style={styles.field}>
      <TextInput
        aria-label="Search the catalog"
        placeholder="Title, artist or band"
        placeholderTextColor={colors.secondary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_LENGTH.title}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        style={[fieldStyles.box, fieldStyles.input, styles.input]}
      />
      <View style={styles.searchIcon}>
        <Icon name="magnifying-glass" size={14} color="secondary" />
      </View>
      {value !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChangeText('')}
          style={[layout.centered, styles.clearButton]}>
          <Icon name="circle-xmark" color="secondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center', marginTop: space.md },
  input: { paddingHorizontal: sizes.touchTarget, borderColor: colors.white },
  searchIcon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
