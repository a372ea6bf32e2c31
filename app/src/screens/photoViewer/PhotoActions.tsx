import {
  PHOTO_LABEL_NAMES,
  PHOTO_LABELS,
  type PhotoChange,
  type Poster,
  type PosterPhoto,
} from '@foldline/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ConfirmDialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { Pill } from '../../components/Pill';
import { showErrorToast } from '../../components/Toast';
import { useChangePhoto } from '../../hooks/usePhotos';
import { layout } from '../../styles/layout';

const LABEL_OPTIONS = PHOTO_LABELS.map(value => ({
  value,
  title: PHOTO_LABEL_NAMES[value],
}));

export function PhotoActions({
  poster,
  photo,
}: {
  poster: Poster;
  photo: PosterPhoto;
}) {
  const { mutate } = useChangePhoto(poster);
  const [openAction, setOpenAction] = useState<'relabel' | 'remove' | null>(
    null,
  );
  const { imageKey } = photo;
  const labelName = PHOTO_LABEL_NAMES[photo.label];
  const closeAction = () => setOpenAction(null);

  function changePhoto(change: PhotoChange) {
    closeAction();
    mutate(change, { onError: showErrorToast });
  }

  return (
    <View style={layout.splitRow}>
      <Pill
        icon="tag"
        label={labelName}
        aria-label={`Label: ${labelName}`}
        onPress={() => setOpenAction('relabel')}
      />
      {imageKey === poster.imageKey ? (
        <Badge tone="ink" icon="star" label="Cover" />
      ) : (
        <Pill
          label="Make cover"
          onPress={() => changePhoto({ action: 'setCover', imageKey })}
        />
      )}
      <IconButton
        icon="trash"
        label="Remove this photo"
        surface="photo"
        onPress={() => setOpenAction('remove')}
      />
      {openAction === 'relabel' && (
        <OptionSheet
          title="What does it show?"
          options={LABEL_OPTIONS}
          selectedValue={photo.label}
          onSelect={label =>
            changePhoto({ action: 'relabel', imageKey, label })
          }
          onClose={closeAction}
        />
      )}
      {openAction === 'remove' && (
        <ConfirmDialog
          title="Remove this photo?"
          message="This cannot be undone."
          confirm={{
            label: 'Remove photo',
            variant: 'destructive',
            onPress: () => changePhoto({ action: 'remove', imageKey }),
          }}
          onCancel={closeAction}
        />
      )}
    </View>
  );
}
