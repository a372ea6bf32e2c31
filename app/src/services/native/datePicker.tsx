import type { IsoDate } from '@foldline/contract';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Dialog, DialogActions } from '../../components/Dialog';
import { colors } from '../../styles/tokens';
import { toLocalDate } from '../../utils/localDate';
import type { DatePicker, DatePickerProps } from '../device';

/** At noon, a daylight saving change cannot move the instant to another day. */
function toLocalNoon(date: IsoDate): Date {
  return parseISO(`${date}T12:00`);
}

/** The library's component would reset the selection on every render. */
function AndroidDatePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const confirmDate = useEffectEvent(onConfirm);
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      minimumDate: toLocalNoon(minimumDate),
      maximumDate: toLocalNoon(maximumDate),
      onValueChange: (_event, instant) => confirmDate(toLocalDate(instant)),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, minimumDate, maximumDate]);

  return null;
}

/** UIDatePicker is an inline view, so the app supplies the dialog. */
function IosDatePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Dialog title="Choose a date" onCancel={onCancel}>
      <DateTimePicker
        mode="date"
        display="spinner"
        value={toLocalNoon(selectedDate)}
        minimumDate={toLocalNoon(minimumDate)}
        maximumDate={toLocalNoon(maximumDate)}
        onValueChange={(_event, instant) =>
          setSelectedDate(toLocalDate(instant))
        }
        textColor={colors.ink}
        style={styles.spinner}
      />
      <DialogActions
        confirm={{ label: 'Done', onPress: () => onConfirm(selectedDate) }}
        onCancel={onCancel}
      />
    </Dialog>
  );
}

function Picker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

export const datePicker: DatePicker = { Picker };

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
