import {
  listPhotos,
  PHOTO_LABEL_NAMES,
  PHOTO_LABELS,
  type PhotoLabel,
  type Poster,
} from '@foldline/contract';
import { useState } from 'react';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { useAddPhotos } from '../../hooks/usePhotos';
import { useServices } from '../../hooks/useServices';

const LABEL_SEGMENTS = PHOTO_LABELS.map(value => ({
  value,
  label: PHOTO_LABEL_NAMES[value],
}));

function getDefaultLabel(poster: Poster): PhotoLabel {
  const usedLabels = listPhotos(poster).map(photo => photo.label);
  if (!usedLabels.includes('front')) return 'front';
  return usedLabels.includes('back') ? 'detail' : 'back';
}

export function AddPhotoSheet({
  poster,
  onClose,
}: {
  poster: Poster;
  onClose: () => void;
}) {
  const { camera } = useServices();
  const { mutate, error, isPending, variables } = useAddPhotos(poster);
  const [label, setLabel] = useState(getDefaultLabel(poster));

  function closeUnlessCancelled(photoCount: number) {
    if (photoCount > 0) onClose();
  }

  const getButtonProps = (source: 'camera' | 'library') => ({
    disabled: isPending,
    isBusy: isPending && variables.source === source,
    onPress: () =>
      mutate({ source, label }, { onSuccess: closeUnlessCancelled }),
  });

  return (
    <Sheet
      title="Add photos"
      description="Receipts and certificates go in your insurance report, and are never shared with other collectors."
      onClose={onClose}>
      <Field label="What does it show?">
        <SegmentedControl
          label="Label"
          segments={LABEL_SEGMENTS}
          value={label}
          onChange={setLabel}
        />
      </Field>
      <ActionError error={error} />
      {error?.code === 'camera_denied' && (
        <Button
          variant="secondary"
          label="Open settings"
          onPress={camera.openSettings}
        />
      )}
      <Button icon="camera" label="Take photo" {...getButtonProps('camera')} />
      <Button
        variant="secondary"
        icon="images"
        label="Choose from library"
        {...getButtonProps('library')}
      />
    </Sheet>
  );
}
