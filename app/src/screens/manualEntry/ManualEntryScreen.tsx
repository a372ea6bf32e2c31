import {
  createManualEntrySchema,
  getFieldErrors,
  type Kind,
  type Prefill,
  type WorkSummary,
} from '@foldline/contract';
import { useFormik } from 'formik';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormScreen } from '../../components/FormScreen';
import { KindField } from '../../components/KindField';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { useScanResult, useUpdateScan } from '../../hooks/useScanResult';
import type { ScreenProps } from '../../navigation/types';
import { parseYear } from '../../utils/formInput';
import { TitleSuggestions } from './TitleSuggestions';

interface FormValues {
  title: string;
  year: string;
  kind: Kind;
  sizeLabel: string;
  workId?: string;
}

function parseValues(values: FormValues) {
  return createManualEntrySchema(new Date().getFullYear()).safeParse({
    ...values,
    year: parseYear(values.year),
  });
}

function toFormValues(source?: Prefill | null) {
  return {
    title: source?.title ?? '',
    year: String(source?.year ?? ''),
    kind: source?.kind ?? 'other',
  };
}

export function ManualEntryScreen({ route }: ScreenProps<'ManualEntry'>) {
  const { scanId } = route.params;
  const scan = useScanResult(scanId).data;
  const updateScan = useUpdateScan(scanId);
  // A rejected match fills in nothing. An earlier entry, or what was read, does.
  const unmatchedScan = scan?.chosenIndex === null ? scan : undefined;

  const form = useFormik<FormValues>({
    initialValues: {
      ...toFormValues(unmatchedScan?.identity ?? unmatchedScan?.prefill),
      sizeLabel: unmatchedScan?.identity?.sizeLabel ?? '',
    },
    validate(values) {
      const { error } = parseValues(values);
      return error && getFieldErrors(error);
    },
    onSubmit(values) {
      updateScan.mutate({ manual: parseValues(values).data });
    },
  });
  const { values } = form;
  const errors = form.submitCount > 0 ? form.errors : {};

  function selectWork(work: WorkSummary) {
    void form.setValues({ ...values, ...toFormValues(work), workId: work.id });
  }

  return (
    <FormScreen
      topBar={<TopBar exit="close" title="Which poster is it?" />}
      footer={
        <>
          <ActionError error={updateScan.error} />
          <Button
            label="Get its value"
            isBusy={updateScan.isPending}
            onPress={form.submitForm}
          />
        </>
      }>
      <TextField
        label="Title"
        placeholder="Film, band, event or artwork"
        autoFocus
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
        onChangeText={form.handleChange('year')}
      />
      <KindField
        value={values.kind}
        onChange={kind => form.setFieldValue('kind', kind)}
      />
      <TextField
        label="Size"
        note="In inches, optional"
        placeholder="For example, 27x41"
        autoCorrect={false}
        value={values.sizeLabel}
        error={errors.sizeLabel}
        onChangeText={form.handleChange('sizeLabel')}
      />
      <AppText variant="caption" color="secondary">
        This uses no further scan.
      </AppText>
      <FormExitGuard isDirty={form.dirty} isSaved={updateScan.isSuccess} />
    </FormScreen>
  );
}
