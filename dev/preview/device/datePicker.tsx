import { useRef } from 'react';
import { Dialog, DialogActions } from '../../../app/src/components/Dialog';
import type {
  DatePicker,
  DatePickerProps,
} from '../../../app/src/services/device';
import { colors, fonts, radius } from '../../../app/src/styles/tokens';

const INPUT_STYLE = {
  padding: 14,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radius.button,
  font: `16px ${fonts.regular}`,
};

function Picker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  function confirmDate() {
    if (inputRef.current?.reportValidity()) onConfirm(inputRef.current.value);
  }
  return (
    <Dialog title="Choose a date" onCancel={onCancel}>
      <input
        ref={inputRef}
        aria-label="Date"
        type="date"
        required
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={INPUT_STYLE}
      />
      <DialogActions
        confirm={{ label: 'Done', onPress: confirmDate }}
        onCancel={onCancel}
      />
    </Dialog>
  );
}

export const datePicker: DatePicker = { Picker };
