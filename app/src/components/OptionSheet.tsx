import { View } from 'react-native';
import { layout } from '../styles/layout';
import { RadioOption } from './RadioOption';
import { Sheet, type SheetProps } from './Sheet';

interface Option<Value> {
  value: Value;
  title: string;
  description?: string;
  amount?: string;
}

interface OptionSheetProps<Value> extends Pick<
  SheetProps<never>,
  'title' | 'description' | 'footer' | 'onClose'
> {
  options: Option<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** A short list of choices. Choosing one closes the sheet. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View
        role="radiogroup"
        aria-label={sheetProps.title}
        style={layout.stack}>
        {options.map(({ value, title, description, amount }) => (
          <RadioOption
            key={title}
            title={title}
            description={description}
            value={amount}
            isSelected={value === selectedValue}
            onPress={() => {
              onSelect(value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
