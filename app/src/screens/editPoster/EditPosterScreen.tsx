import type { Poster } from '@foldline/contract';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { FormScreen } from '../../components/FormScreen';
import { RecordUnavailable } from '../../components/RecordUnavailable';
import { TopBar } from '../../components/TopBar';
import { useEditPoster, usePoster } from '../../hooks/usePosters';
import type { ScreenProps } from '../../navigation/types';
import { toLocalDate } from '../../utils/localDate';
import { FIELD_LABELS, parseFormValues, toFormValues } from './formValues';
import { PosterFields } from './PosterFields';

function EditPosterForm({ original }: { original: Poster }) {
  const navigation = useNavigation();
  const editPoster = useEditPoster();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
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

  usePreventRemove(form.dirty && !editPoster.isSuccess, ({ data }) =>
    setBlockedAction(data.action),
  );
  // In an effect, so that the guard above has been lifted first.
  useEffect(() => {
    if (editPoster.isSuccess) navigation.goBack();
  }, [editPoster.isSuccess, navigation]);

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
      {blockedAction && (
        <ConfirmDialog
          title="Discard your changes?"
          message="They have not been saved."
          confirm={{
            label: 'Discard changes',
            variant: 'destructive',
            onPress: () => navigation.dispatch(blockedAction),
          }}
          cancelLabel="Keep editing"
          onCancel={() => setBlockedAction(null)}
        />
      )}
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
