import type { PrintingCheck } from '@foldline/contract';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CloseUpState } from '../../hooks/usePrintingCheck';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { Pill } from '../Pill';

const INVITATION =
  'Add a close-up of any numbers or small print there. It’s optional and uses no scan.';
const NO_MARKS =
  'We found no number, date or publisher. Try closer, in even light, or another corner.';

interface BorderQuestionProps {
  closeUp: CloseUpState;
  /** Undefined while the server has not answered for the current close-up. */
  marks?: PrintingCheck['marks'];
}

function CloseUpError({ closeUp }: Pick<BorderQuestionProps, 'closeUp'>) {
  const { captureError, readingError, photoUri } = closeUp;
  if (captureError) {
    const settingsAction = {
      label: 'Settings',
      onPress: () => void closeUp.openSettings(),
    };
    return (
      <Banner
        tone="caution"
        icon="camera"
        message={captureError.message}
        action={
          captureError.code === 'camera_denied' ? settingsAction : undefined
        }
      />
    );
  }
  if (!readingError || !photoUri) return null;
  return (
    <Banner
      tone="down"
      icon="circle-exclamation"
      message={readingError.message}
      action={{ label: 'Retry', onPress: () => closeUp.readPhoto(photoUri) }}
    />
  );
}

function MarkList({ closeUp, marks }: BorderQuestionProps) {
  const summary = marks?.map(({ text }) => `We read ${text}.`).join(' ');
  useAnnouncement(closeUp.id && marks ? summary || NO_MARKS : undefined);
  if (closeUp.isReading) {
    return (
      <View style={layout.row}>
        <ActivityIndicator aria-hidden color={colors.ink} />
        <AppText variant="detail" color="secondary">
          Reading the small print…
        </AppText>
      </View>
    );
  }
  return (
    <>
      {marks?.map(({ text, meaning }) => (
        <AppText key={text} variant="detail" color="secondary">
          We read <AppText variant="label">{text}</AppText>. {meaning}
        </AppText>
      ))}
      {closeUp.id && marks?.length === 0 ? (
        <AppText variant="detail" color="secondary">
          {NO_MARKS}
        </AppText>
      ) : null}
    </>
  );
}

export function BorderQuestion({ closeUp, marks }: BorderQuestionProps) {
  const { photoUri, addPhoto } = closeUp;
  return (
    <View style={styles.question}>
      <View style={layout.wrapRow}>
        <AppText role="heading" variant="label" style={layout.fill}>
          2. The bottom border
        </AppText>
        {photoUri !== undefined && (
          <>
            <Pill
              icon="camera"
              label="Retake"
              onPress={() => addPhoto('camera')}
            />
            <IconButton
              icon="image"
              label="Choose another close-up"
              onPress={() => addPhoto('library')}
            />
          </>
        )}
      </View>
      {photoUri === undefined ? (
        <>
          <AppText variant="detail" color="secondary">
            {INVITATION}
          </AppText>
          <View style={layout.wrapRow}>
            <Pill
              icon="camera"
              label="Take a close-up"
              onPress={() => addPhoto('camera')}
            />
            <Pill
              icon="image"
              label="Library"
              aria-label="Choose a close-up from the library"
              onPress={() => addPhoto('library')}
            />
          </View>
        </>
      ) : (
        <Image
          accessibilityLabel="Your close-up"
          source={{ uri: photoUri }}
          resizeMode="cover"
          style={styles.photo}
        />
      )}
      <CloseUpError closeUp={closeUp} />
      <MarkList closeUp={closeUp} marks={marks} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.xs },
  photo: {
    height: 96,
    marginBottom: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.pill,
  },
});
