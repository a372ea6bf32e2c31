import type { Grade, ManualEntry } from '@foldline/contract';
import { useEffect, useState } from 'react';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CollectionPickerSheet } from '../../components/collection/CollectionPickerSheet';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormScreen } from '../../components/FormScreen';
import { OptionField } from '../../components/OptionField';
import { showToast } from '../../components/Toast';
import { TopBar } from '../../components/TopBar';
import { GRADE_OPTIONS } from '../../components/value/GradeSheet';
import { useAddPoster } from '../../hooks/useAddPoster';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { ManualEntryFields } from '../manualEntry/ManualEntryFields';
import { useManualEntryForm } from '../manualEntry/useManualEntryForm';
import { PhotoField } from './PhotoField';

export function AddPosterScreen({
  navigation,
  route,
}: ScreenProps<'AddPoster'>) {
  const isOnline = useIsOnline();
  const addPoster = useAddPoster();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [conditionGrade, setConditionGrade] = useState<Grade>();
  /** Set while the collection is being chosen. */
  const [manual, setManual] = useState<ManualEntry | null>(null);
  const form = useManualEntryForm({}, setManual);
  const { title, kind = 'other' } = form.values;

  const posterId = addPoster.data?.id;
  // In an effect, so that the exit guard has been unmounted first.
  useEffect(() => {
    if (!posterId) return;
    showToast('Poster added');
    navigation.replace('PosterDetail', { posterId });
  }, [posterId, navigation]);

  return (
    <FormScreen
      topBar={<TopBar exit="close" title="Add a poster" />}
      footer={
        <>
          {!manual && <ActionError error={addPoster.error} />}
          <Button
            label="Add to a collection"
            isBusy={addPoster.isPending}
            onPress={form.submitForm}
          />
        </>
      }>
      {!isOnline && (
        <Banner icon="wifi" message="Adding a poster needs a connection." />
      )}
      <ManualEntryFields form={form} autoFocus />
      <OptionField
        label="Condition"
        note="Optional"
        options={GRADE_OPTIONS}
        value={conditionGrade ?? null}
        onChange={setConditionGrade}
      />
      <PhotoField
        uri={photoUri}
        cover={title.trim() ? { title, kind, year: null } : undefined}
        onChange={setPhotoUri}
      />
      <AppText variant="caption" color="secondary">
        This uses no scan. You can add what you paid and your notes afterwards.
      </AppText>
      {manual && (
        <CollectionPickerSheet
          title="Add to a collection"
          verb="Add"
          initialCollectionId={route.params?.collectionId}
          action={addPoster}
          onConfirm={({ id }) =>
            addPoster.mutate({
              collectionId: id,
              manual,
              conditionGrade,
              photoUri,
            })
          }
          onClose={() => setManual(null)}
        />
      )}
      {!posterId && (
        <FormExitGuard
          isDirty={form.dirty || Boolean(photoUri ?? conditionGrade)}
          isSaved={false}
        />
      )}
    </FormScreen>
  );
}
