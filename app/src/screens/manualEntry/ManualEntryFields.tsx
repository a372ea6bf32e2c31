import { MIN_YEAR, type WorkSummary } from '@foldline/contract';
import { KindField } from '../../components/KindField';
import { TextField } from '../../components/TextField';
import { TitleSuggestions } from './TitleSuggestions';
import type { ManualEntryForm } from './useManualEntryForm';

export function ManualEntryFields({
  form,
  autoFocus,
}: {
  form: ManualEntryForm;
  autoFocus?: boolean;
}) {
  const { values, touched } = form;
  const errors = form.submitCount > 0 ? form.errors : {};

  /** A suggestion never replaces a year or kind that the user entered. */
  function selectWork(work: WorkSummary) {
    const workYear =
      work.year && work.year >= MIN_YEAR ? String(work.year) : '';
    const isYearTyped = touched.year && values.year.trim() !== '';
    void form.setValues({
      ...values,
      title: work.title,
      year: isYearTyped ? values.year : workYear,
      kind: touched.kind ? values.kind : work.kind,
      workId: work.id,
    });
  }

  function enterValue(field: 'year' | 'kind', value: string) {
    void form.setFieldTouched(field, true, false);
    void form.setFieldValue(field, value);
  }

  return (
    <>
      <TextField
        label="Title"
        placeholder="Film, band, event or artwork"
        autoFocus={autoFocus}
        autoCapitalize="words"
        value={values.title}
        error={errors.title}
        onChangeText={title =>
          form.setValues({ ...values, title, workId: undefined })
        }
      />
      {values.workId === undefined && (
        <TitleSuggestions text={values.title} onSelect={selectWork} />
      )}
      <TextField
        label="Year"
        note="Of this printing, if you know it"
        inputMode="numeric"
        value={values.year}
        error={errors.year}
        onChangeText={year => enterValue('year', year)}
      />
      <KindField
        value={values.kind ?? 'other'}
        onChange={kind => enterValue('kind', kind)}
      />
      <TextField
        label="Edition"
        note="Optional"
        placeholder="Original, re-release, teaser…"
        value={values.edition}
        error={errors.edition}
        onChangeText={form.handleChange('edition')}
      />
      <TextField
        label="Size"
        note="Optional"
        placeholder="27x41, or 69 x 104 cm"
        autoCorrect={false}
        value={values.sizeLabel}
        error={errors.sizeLabel}
        onChangeText={form.handleChange('sizeLabel')}
      />
    </>
  );
}
