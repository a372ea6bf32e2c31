import { layout } from '../styles/layout';
import { AppText } from './AppText';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string | null;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a system picker. */
export function SelectField({
  value,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const text = value ?? 'Choose';
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[
          fieldStyles.box,
          layout.row,
          fieldProps.error !== undefined && fieldStyles.invalid,
        ]}>
        <AppText
          color={value === null ? 'secondary' : 'ink'}
          style={layout.fill}>
          {text}
        </AppText>
        <Icon name={icon} size={14} />
      </Touchable>
    </Field>
  );
}
