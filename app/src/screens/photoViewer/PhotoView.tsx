import type { PosterPhoto } from '@foldline/contract';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LightStatusBar } from '../../components/LightStatusBar';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TopBar } from '../../components/TopBar';
import { useFullPhoto } from '../../hooks/useImages';
import type { Resource } from '../../hooks/useResource';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { ZoomableImage } from './ZoomableImage';

function PhotoStatus({ photo }: { photo: Resource<string> }) {
  if (!photo.error)
    return <ActivityIndicator aria-label="Loading" color={colors.white} />;
  const isOffline = photo.error.code === 'offline';
  return (
    <>
      <AppText color="white" align="center">
        {isOffline
          ? 'This photo will show when you are online.'
          : 'This photo did not load.'}
      </AppText>
      {!isOffline && (
        <Button variant="secondary" label="Retry" onPress={photo.refetch} />
      )}
    </>
  );
}

interface PhotoViewProps {
  title: string;
  photo: Pick<PosterPhoto, 'imageKey' | 'displayImageKey'>;
  /** Controls below the photo. */
  children?: ReactNode;
}

export function PhotoView({
  title,
  photo: { imageKey, displayImageKey },
  children,
}: PhotoViewProps) {
  const [requestedKey, setRequestedKey] = useState(displayImageKey);
  const shownKey = requestedKey === imageKey ? imageKey : displayImageKey;
  const photo = useFullPhoto(shownKey);
  const segments = [
    { value: displayImageKey, label: 'Poster' },
    { value: imageKey, label: 'Whole photo' },
  ];

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <LightStatusBar />
      <TopBar exit="close" surface="photo" title={title} />
      {photo.data ? (
        <ZoomableImage
          key={shownKey}
          uri={photo.data}
          label={`Photo of ${title}`}
        />
      ) : (
        <View style={[layout.content, layout.middle]}>
          <PhotoStatus photo={photo} />
        </View>
      )}
      <View style={layout.content}>
        {imageKey !== displayImageKey && (
          <SegmentedControl
            label="View"
            segments={segments}
            value={shownKey}
            onChange={setRequestedKey}
          />
        )}
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.viewfinder },
});
