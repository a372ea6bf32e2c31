import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { LightStatusBar } from '../../components/LightStatusBar';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TopBar } from '../../components/TopBar';
import { useImageUri } from '../../hooks/useImages';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { ZoomableImage } from './ZoomableImage';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { imageKey, displayImageKey, title } = route.params;
  const [shownKey, setShownKey] = useState(displayImageKey);
  const uri = useImageUri(shownKey, 'full');
  const isOnline = useIsOnline();
  const segments = [
    { value: displayImageKey, label: 'Poster' },
    { value: imageKey, label: 'Whole photo' },
  ];

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <LightStatusBar />
      <TopBar exit="close" surface="photo" title={title} />
      {uri ? (
        <ZoomableImage key={shownKey} uri={uri} label={`Photo of ${title}`} />
      ) : (
        <View style={[layout.content, layout.middle]}>
          {isOnline ? (
            <ActivityIndicator aria-label="Loading" color={colors.white} />
          ) : (
            <AppText color="white" align="center">
              This photo will show when you are online.
            </AppText>
          )}
        </View>
      )}
      {imageKey !== displayImageKey && (
        <View style={layout.content}>
          <SegmentedControl
            label="View"
            segments={segments}
            value={shownKey}
            onChange={setShownKey}
          />
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.viewfinder },
});
