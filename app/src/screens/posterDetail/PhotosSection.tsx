import {
  listPhotos,
  MAX_PHOTOS_PER_POSTER,
  PHOTO_LABEL_NAMES,
  type Poster,
  type PosterPhoto,
} from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PosterImage } from '../../components/PosterImage';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { usePendingPhotoUri } from '../../hooks/useImages';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/tokens';
import { AddPhotoSheet } from './AddPhotoSheet';
import { EmptySectionRow } from './EmptySectionRow';

const COLUMN_COUNT = 4;
const TILE_GAP = space.sm;
const TILE_ASPECT_RATIO = 0.77;

interface PhotoTileProps {
  posterId: string;
  photo: PosterPhoto;
  width: number;
}

function PhotoTile({ posterId, photo, width }: PhotoTileProps) {
  const navigation = useNavigation();
  const { imageKey } = photo;
  const isPending = usePendingPhotoUri(imageKey) !== null;
  const name = PHOTO_LABEL_NAMES[photo.label];
  return (
    <Touchable
      aria-label={`${name} photo${isPending ? ', not sent yet' : ''}`}
      onPress={() =>
        navigation.navigate('PosterPhotos', { posterId, imageKey })
      }
      style={[styles.tile, { width }]}>
      <PosterImage
        imageKey={photo.displayImageKey}
        width={width}
        aspectRatio={TILE_ASPECT_RATIO}
      />
      <AppText variant="caption" color="secondary" align="center">
        {name}
      </AppText>
      {isPending && (
        <AppText variant="badge" color="caution" align="center">
          Not sent
        </AppText>
      )}
    </Touchable>
  );
}

function PhotoGrid({ poster, onAdd }: { poster: Poster; onAdd: () => void }) {
  const photos = listPhotos(poster);
  const rowWidth = useWindowDimensions().width - 2 * space.page;
  const width = Math.floor((rowWidth + TILE_GAP) / COLUMN_COUNT) - TILE_GAP;
  return (
    <View style={layout.stack}>
      <SectionTitle
        title="Photos"
        action={
          <AppText variant="detail" color="secondary">
            {`${photos.length} of ${MAX_PHOTOS_PER_POSTER}`}
          </AppText>
        }
      />
      <View style={styles.grid}>
        {photos.map(photo => (
          <PhotoTile
            key={photo.imageKey}
            posterId={poster.id}
            photo={photo}
            width={width}
          />
        ))}
        {photos.length < MAX_PHOTOS_PER_POSTER && (
          <Touchable
            aria-label="Add photos"
            onPress={onAdd}
            style={[styles.tile, { width }]}>
            <View style={[layout.centered, styles.addFrame]}>
              <Icon name="plus" size={14} />
            </View>
            <AppText variant="caption" color="secondary" align="center">
              Add
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

export function PhotosSection({ poster }: { poster: Poster }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <>
      {listPhotos(poster).length > 0 ? (
        <PhotoGrid poster={poster} onAdd={openSheet} />
      ) : (
        <EmptySectionRow
          icon="camera"
          title="Add photos"
          description="Front, back, details, receipt, certificate"
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <AddPhotoSheet poster={poster} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: { justifyContent: 'flex-start', gap: space.xs },
  addFrame: {
    aspectRatio: TILE_ASPECT_RATIO,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inactive,
    borderRadius: radius.image,
  },
});
