import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'ink' : 'secondary';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant={segment.detail ? 'badge' : 'label'}
              color={color}
              align="center">
              {segment.label}
            </AppText>
            {segment.detail !== undefined && (
              <AppText variant="label" color={color} align="center">
                {segment.detail}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.button,
    backgroundColor: colors.pill,
  },
  // The border insets the highlight without shrinking the touch target.
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: space.xs,
    borderWidth: 3,
    borderColor: colors.pill,
    borderRadius: radius.button,
  },
  selected: { backgroundColor: colors.selected },
});
