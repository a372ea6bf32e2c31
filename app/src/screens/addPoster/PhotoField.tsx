import type { CoverSubject } from '@foldline/contract';
import { View } from 'react-native';
import { Field } from '../../components/Field';
import { Pill } from '../../components/Pill';
import { PosterFrame } from '../../components/PosterImage';
import { useCapturePhoto } from '../../hooks/useCapturePhoto';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../styles/layout';

interface PhotoFieldProps {
  uri: string | null;
  /** What the poster shows without a photo. */
  cover?: CoverSubject;
  onChange: (uri: string | null) => void;
}

export function PhotoField({ uri, cover, onChange }: PhotoFieldProps) {
  const { camera } = useServices();
  const { mutate: capturePhoto, isPending, error } = useCapturePhoto(onChange);
  return (
    <Field label="Photo" note="Optional" error={error?.message}>
      <View style={layout.row}>
        <PosterFrame uri={uri} cover={cover} width={60} />
        <View style={[layout.fill, layout.wrapRow, { rowGap: 0 }]}>
          {uri ? (
            <Pill
              icon="xmark"
              label="Remove photo"
              onPress={() => onChange(null)}
            />
          ) : (
            <>
              <Pill
                icon="camera"
                label="Take photo"
                disabled={isPending}
                onPress={() => capturePhoto('camera')}
              />
              <Pill
                icon="images"
                label="Choose photo"
                disabled={isPending}
                onPress={() => capturePhoto('library')}
              />
            </>
          )}
          {error?.code === 'camera_denied' && (
            <Pill label="Open settings" onPress={camera.openSettings} />
          )}
        </View>
      </View>
    </Field>
  );
}
