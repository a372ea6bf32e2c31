import { listPhotos, PHOTO_LABEL_NAMES } from '@foldline/contract';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PosterImage } from '../../components/PosterImage';
import { RecordUnavailable } from '../../components/RecordUnavailable';
import { Touchable } from '../../components/Touchable';
import { usePoster } from '../../hooks/usePosters';
import type { ScreenProps } from '../../navigation/types';
import { useGoBack } from '../../navigation/useGoBack';
import { colors, radius, space } from '../../styles/tokens';
import { PhotoActions } from './PhotoActions';
import { PhotoView } from './PhotoView';

export function PosterPhotosScreen({ route }: ScreenProps<'PosterPhotos'>) {
  const goBack = useGoBack();
  const resource = usePoster(route.params.posterId);
  const [selectedKey, setSelectedKey] = useState(route.params.imageKey);
  const poster = resource.data;
  const photos = poster ? listPhotos(poster) : [];
  const selected =
    photos.find(photo => photo.imageKey === selectedKey) ?? photos[0];
  const isEmpty = Boolean(poster) && !selected;

  useEffect(() => {
    if (isEmpty) goBack();
  }, [isEmpty, goBack]);

  if (!poster) return <RecordUnavailable noun="poster" resource={resource} />;
  if (!selected) return null;
  return (
    <PhotoView title={poster.title} photo={selected}>
      {photos.length > 1 && (
        <View role="radiogroup" aria-label="Photos">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.thumbnails}>
            {photos.map((photo, index) => (
              <Touchable
                key={photo.imageKey}
                role="radio"
                aria-label={`${PHOTO_LABEL_NAMES[photo.label]}, ${index + 1} of ${photos.length}`}
                aria-checked={photo === selected}
                onPress={() => setSelectedKey(photo.imageKey)}
                style={[
                  styles.thumbnail,
                  photo === selected && styles.selected,
                ]}>
                <PosterImage
                  imageKey={photo.displayImageKey}
                  width={40}
                  aspectRatio={0.8}
                />
              </Touchable>
            ))}
          </ScrollView>
        </View>
      )}
      <PhotoActions key={selected.imageKey} poster={poster} photo={selected} />
    </PhotoView>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  thumbnail: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.viewfinder,
    borderRadius: radius.button,
  },
  selected: { borderColor: colors.white },
});
