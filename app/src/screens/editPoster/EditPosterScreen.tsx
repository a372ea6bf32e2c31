import type { Poster } from '@foldline/contract';
import { useState } from 'react';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormScreen } from '../../components/FormScreen';
import { RecordUnavailable } from '../../components/RecordUnavailable';
import { SectionTitle } from '../../components/SectionTitle';
import { TopBar } from '../../components/TopBar';
import { useEditPoster, usePoster } from '../../hooks/usePosters';
import type { PosterFormSection, ScreenProps } from '../../navigation/types';
import { CopyFields } from './CopyFields';
import { FIELD_LABELS } from './formValues';
import { IdentityFields } from './IdentityFields';
import { NotesFields, OwnValueFields, PurchaseFields } from './RecordFields';
import { usePosterForm, type PosterForm } from './usePosterForm';

const TITLES: Record<PosterFormSection, string> = {
  all: 'Edit poster',
  copy: 'This copy',
  notes: 'Tags and notes',
};

function SectionFields({
  section,
  form,
}: {
  section: PosterFormSection;
  form: PosterForm;
}) {
  if (section === 'notes') return <NotesFields form={form} />;
  if (section === 'copy') {
    return (
      <>
        <CopyFields form={form} />
        <PurchaseFields form={form} />
        <OwnValueFields form={form} />
      </>
    );
  }
  return (
    <>
      <IdentityFields form={form} />
      <PurchaseFields form={form} />
      <SectionTitle title={TITLES.copy} />
      <CopyFields form={form} />
      <OwnValueFields form={form} />
      <SectionTitle title={TITLES.notes} />
      <NotesFields form={form} />
    </>
  );
}

function EditPosterForm({
  original,
  section,
}: {
  original: Poster;
  section: PosterFormSection;
}) {
  const editPoster = useEditPoster();
  const form = usePosterForm(original, values =>
    editPoster.mutate({ original, values }),
  );
  const invalidLabels = Object.entries(FIELD_LABELS)
    .filter(([name]) => name in form.errors)
    .map(([, label]) => label);

  return (
    <FormScreen
      keepsEndInView={form.focusedField === 'notes'}
      topBar={<TopBar exit="close" title={TITLES[section]} />}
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
      <SectionFields section={section} form={form} />
      <FormExitGuard isDirty={form.dirty} isSaved={editPoster.isSuccess} />
    </FormScreen>
  );
}

export function EditPosterScreen({ route }: ScreenProps<'EditPoster'>) {
  const { posterId, section = 'all' } = route.params;
  const resource = usePoster(posterId);
  // The edit is based on this version, even if another one arrives meanwhile.
  const [original] = useState(resource.data);
  return original ? (
    <EditPosterForm original={original} section={section} />
  ) : (
    <RecordUnavailable noun="poster" resource={resource} />
  );
}
