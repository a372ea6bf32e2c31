import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colors, radius, space } from '../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface RadioOptionProps {
  title: string;
  description?: string;
  value?: string;
  valueNote?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioOption({
  title,
  description,
  value,
  valueNote,
  isSelected,
  onPress,
}: RadioOptionProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[layout.row, styles.option, isSelected && styles.selected]}>
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        )}
      </View>
      <View style={layout.alignEnd}>
        {value !== undefined && <AppText variant="strong">{value}</AppText>}
        {valueNote !== undefined && (
          <AppText variant="caption" color="secondary">
            {valueNote}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.button,
    backgroundColor: colors.white,
  },
  selected: {
    paddingHorizontal: space.lg - 1,
    paddingVertical: space.md - 1,
    borderWidth: 2,
    borderColor: colors.ink,
  },
});
