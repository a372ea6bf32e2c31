import { formatDate, MIN_YEAR, type IsoDate } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';
import { TextLink } from './TextLink';
import { useServices } from '../hooks/useServices';

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  today: IsoDate;
  onChange: (date: IsoDate) => void;
  /** Omitted for a required date. */
  onClear?: () => void;
}

export function DateField({
  value,
  today,
  onChange,
  onClear,
  style,
  ...fieldProps
}: DateFieldProps) {
  const { Picker } = useServices().datePicker;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(date: IsoDate) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <View style={style}>
      <SelectField
        {...fieldProps}
        icon="calendar"
        value={value && formatDate(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {onClear && value !== null && (
        <TextLink
          variant="caption"
          label="Clear"
          aria-label={`Clear ${fieldProps.label.toLowerCase()}`}
          onPress={onClear}
          style={styles.clear}
        />
      )}
      {isPickerOpen && (
        <Picker
          value={value ?? today}
          minimumDate={`${MIN_YEAR}-01-01`}
          maximumDate={today}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On the line of the field's label.
  clear: { position: 'absolute', top: -13, right: 0 },
});
