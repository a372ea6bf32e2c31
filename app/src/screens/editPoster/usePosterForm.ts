import type { Poster, PosterChanges } from '@foldline/contract';
import { useFormik } from 'formik';
import { useState } from 'react';
import { toLocalDate } from '../../utils/localDate';
import { FIELD_LABELS, parseFormValues, toFormValues } from './formValues';

type DateFieldName = 'purchaseDate' | 'ownValueDate';
type TextFieldName = Exclude<keyof typeof FIELD_LABELS, DateFieldName | 'tags'>;

export function usePosterForm(
  original: Poster,
  onSubmit: (values: PosterChanges) => void,
) {
  const [focusedField, setFocusedField] = useState<TextFieldName | null>(null);
  const today = toLocalDate(new Date());
  const form = useFormik({
    initialValues: toFormValues(original),
    validate: values => parseFormValues(values, today).errors,
    onSubmit(values) {
      const { changes } = parseFormValues(values, today);
      if (changes) onSubmit(changes);
    },
  });
  const { values, errors, touched, setFieldValue } = form;

  return {
    ...form,
    focusedField,

    /** The props of a `TextField`. */
    bindText: (name: TextFieldName) => ({
      label: FIELD_LABELS[name],
      value: values[name],
      error: touched[name] ? errors[name] : undefined,
      onChangeText: (text: string) => setFieldValue(name, text),
      onFocus: () => setFocusedField(name),
      onBlur() {
        setFocusedField(null);
        void form.setFieldTouched(name);
      },
    }),

    /** The props of a `DateField`. */
    bindDate: (name: DateFieldName) => ({
      label: FIELD_LABELS[name],
      value: values[name],
      error: errors[name],
      today,
      onChange: (date: string) => setFieldValue(name, date),
      onClear: () => setFieldValue(name, null),
    }),
  };
}

export type PosterForm = ReturnType<typeof usePosterForm>;
