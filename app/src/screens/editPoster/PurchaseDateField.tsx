import { formatDate, MIN_YEAR, type IsoDate } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SelectField } from '../../components/SelectField';
import { TextLink } from '../../components/TextLink';
import { useServices } from '../../hooks/useServices';
import { FIELD_LABELS } from './formValues';

interface PurchaseDateFieldProps extends Pick<ViewProps, 'style'> {
  value: IsoDate | null;
  today: IsoDate;
  error?: string;
  onChange: (date: IsoDate | null) => void;
}

export function PurchaseDateField({
  value,
  today,
  error,
  onChange,
  style,
}: PurchaseDateFieldProps) {
  const { Picker } = useServices().datePicker;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(date: IsoDate) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <View style={style}>
      <SelectField
        label={FIELD_LABELS.purchaseDate}
        icon="calendar"
        value={value && formatDate(value)}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {value !== null && (
        <TextLink
          variant="caption"
          label="Clear"
          aria-label="Clear date"
          onPress={() => onChange(null)}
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
