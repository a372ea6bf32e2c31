import type { Poster } from '@foldline/contract';
import { useFormik } from 'formik';
import { useState } from 'react';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormScreen } from '../../components/FormScreen';
import { RecordUnavailable } from '../../components/RecordUnavailable';
import { TopBar } from '../../components/TopBar';
import { useEditPoster, usePoster } from '../../hooks/usePosters';
import type { ScreenProps } from '../../navigation/types';
import { toLocalDate } from '../../utils/localDate';
import { FIELD_LABELS, parseFormValues, toFormValues } from './formValues';
import { PosterFields } from './PosterFields';

function EditPosterForm({ original }: { original: Poster }) {
  const editPoster = useEditPoster();
  const [focusedField, setFocusedField] = useState<string | null>(null);
  const today = toLocalDate(new Date());

  const form = useFormik({
    initialValues: toFormValues(original),
    validate: values => parseFormValues(values, today).errors,
    onSubmit(values) {
      const { changes } = parseFormValues(values, today);
      if (changes) editPoster.mutate({ original, values: changes });
    },
  });
  const invalidLabels = Object.entries(FIELD_LABELS)
    .filter(([name]) => name in form.errors)
    .map(([, label]) => label);

  return (
    <FormScreen
      keepsEndInView={focusedField === 'notes'}
      topBar={<TopBar exit="close" title="Edit poster" />}
      footer={
        <>
          {form.submitCount > 0 && !form.isValid && (
            <ErrorBanner
              message={`Not saved. Check: ${invalidLabels.join(', ')}`}
            />
          )}
          {editPoster.error && (
            <ErrorBanner message={editPoster.error.message} />
          )}
          <Button
            label="Save"
            isBusy={editPoster.isPending}
            onPress={form.submitForm}
          />
        </>
      }>
      <PosterFields form={form} today={today} onFocusChange={setFocusedField} />
      <FormExitGuard isDirty={form.dirty} isSaved={editPoster.isSuccess} />
    </FormScreen>
  );
}

export function EditPosterScreen({ route }: ScreenProps<'EditPoster'>) {
  const resource = usePoster(route.params.posterId);
  // The edit is based on this version, even if another one arrives meanwhile.
  const [original] = useState(resource.data);
  return original ? (
    <EditPosterForm original={original} />
  ) : (
    <RecordUnavailable noun="poster" resource={resource} />
  );
}
