import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../styles/layout';

const EXPLANATIONS = {
  denied: {
    title: 'Camera access is off',
    message:
      'Foldline uses the camera only to photograph posters. Allow it in your phone’s settings, or choose a photo you already have.',
  },
  failed: {
    title: 'The camera did not start',
    message:
      'Another app may be using it. Try again, or choose a photo you already have.',
  },
};

interface CameraUnavailableProps {
  reason: keyof typeof EXPLANATIONS;
  isBusy: boolean;
  onRetry: () => void;
  onPickPhoto: () => void;
}

export function CameraUnavailable({
  reason,
  isBusy,
  onRetry,
  onPickPhoto,
}: CameraUnavailableProps) {
  const { camera } = useServices();
  return (
    <View style={layout.screen}>
      <TopBar exit="close" title="Scan" />
      <ScrollView contentContainerStyle={[layout.content, layout.middle]}>
        <StateMessage icon="camera" {...EXPLANATIONS[reason]}>
          {reason === 'denied' ? (
            <Button label="Open settings" onPress={camera.openSettings} />
          ) : (
            <Button label="Retry" onPress={onRetry} />
          )}
          <Button
            variant="secondary"
            icon="images"
            label="Choose from library"
            isBusy={isBusy}
            onPress={onPickPhoto}
          />
        </StateMessage>
      </ScrollView>
    </View>
  );
}
