import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, MAX_FONT_SCALE } from '../styles/tokens';
import { Field, fieldStyles, type FieldProps } from './Field';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  inputStyle?: TextInputProps['style'];
}

export function TextField({
  label,
  note,
  error,
  style,
  inputStyle,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field label={label} note={note} error={error} style={style}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          fieldStyles.box,
          fieldStyles.input,
          inputProps.multiline && styles.multiline,
          error !== undefined && fieldStyles.invalid,
          inputStyle,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // Longer text scrolls inside the field, which keeps the caret above the keyboard.
  multiline: { minHeight: 112, maxHeight: 160, textAlignVertical: 'top' },
});
