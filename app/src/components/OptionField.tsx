import { useState } from 'react';
import type { FieldProps } from './Field';
import { OptionSheet } from './OptionSheet';
import { SelectField } from './SelectField';

interface OptionFieldProps<Value> extends FieldProps {
  options: { value: Value; title: string; description?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A field that opens its own sheet of options. */
export function OptionField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={options.find(option => option.value === value)?.title ?? null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
