import '../../../../test/native/datePickerModules';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { datePicker } from './datePicker';

// Overlay needs a portal host and Reanimated's native runtime.
jest.mock('../../components/Overlay', () => ({
  Overlay: ({ children }) => children,
}));

const onConfirm = jest.fn();
const onCancel = jest.fn();

function createPicker() {
  return (
    <datePicker.Picker
      value="2024-03-23"
      minimumDate="1890-01-01"
      maximumDate="2026-12-31"
      onConfirm={date => onConfirm(date)}
      onCancel={() => onCancel()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  test('Done confirms the initial date when nothing was selected', () => {
    render(createPicker());
    fireEvent.press(screen.getByText('Done'));
    expect(onConfirm).toHaveBeenCalledWith('2024-03-23');
  });

  test('Done confirms the selected date', () => {
    render(createPicker());
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date(1999, 11, 31, 12),
    );
    fireEvent.press(screen.getByText('Done'));
    expect(onConfirm.mock.calls).toEqual([['1999-12-31']]);
  });
}

if (Platform.OS === 'android') {
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockReturnValue();
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  const getDialogOptions = () => openDialog.mock.lastCall[0];

  test('opens at local noon of the initial date', () => {
    render(createPicker());
    expect(getDialogOptions().value).toEqual(new Date(2024, 2, 23, 12));
  });

  test.each([0, 23])(
    'confirms the local date of a selection at hour %i',
    hour => {
      render(createPicker());
      getDialogOptions().onValueChange({}, new Date(2025, 0, 5, hour, 30));
      expect(onConfirm).toHaveBeenCalledWith('2025-01-05');
    },
  );

  test('dismissing the dialog cancels', () => {
    render(createPicker());
    getDialogOptions().onDismiss();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('a render with new callbacks does not reopen the dialog', () => {
    render(createPicker());
    screen.rerender(createPicker());
    expect(openDialog).toHaveBeenCalledTimes(1);
  });
}
