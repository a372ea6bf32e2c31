import type { Poster } from '@foldline/contract';
import { Image, StyleSheet, View } from 'react-native';
import { useThumbnailUri } from '../../hooks/useImages';
import { useArtworkShare } from '../../hooks/useShares';
import { layout } from '../../styles/layout';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { Pill } from '../Pill';
import { ShareButton } from './ShareButton';

const MESSAGES = {
  private:
    'Your picture is private. Share it, and Foldline can recognize this poster for others.',
  unconfirmed:
    'Your picture is private. Once you confirm the printing, you can share it.',
  waiting:
    'Your picture is waiting for our review. No other collector sees it yet.',
  imported: 'Your picture now helps everyone, without your name. Thank you.',
  offline: 'Sharing needs a connection.',
  failed: 'We couldn’t check whether you shared this artwork.',
};

/** Never cropped, because the user agrees to share all that it shows. */
function SharedImage({ imageKey }: { imageKey: string }) {
  const uri = useThumbnailUri(imageKey);
  return (
    <Image
      source={uri ? { uri } : undefined}
      aria-label="The picture that will be shared"
      accessible
      accessibilityIgnoresInvertColors
      resizeMode="contain"
      style={styles.image}
    />
  );
}

/** Draws nothing for a poster that has no straightened image. */
export function ShareArtworkRow({
  poster,
}: {
  poster: Pick<Poster, 'id' | 'isPrintingConfirmed'>;
}) {
  const control = useArtworkShare(poster.id);
  const { data, error, refetch, isLoading, isRefetching } = control.resource;
  if (isLoading || data?.imageKey === null) return null;
  const failure = error?.code === 'offline' ? 'offline' : 'failed';
  const state =
    data?.status === 'private' && !poster.isPrintingConfirmed
      ? 'unconfirmed'
      : (data?.status ?? failure);

  return (
    <Panel style={layout.row}>
      <View style={layout.fill}>
        <AppText variant="label">Help other collectors</AppText>
        <AppText variant="caption" color="secondary">
          {MESSAGES[state]}
        </AppText>
      </View>
      {state === 'failed' && (
        <Pill
          label="Check"
          disabled={isRefetching}
          onPress={() => void refetch()}
        />
      )}
      {data && state !== 'unconfirmed' && (
        <ShareButton control={control} subject="this artwork">
          <SharedImage imageKey={data.imageKey} />
          <AppText variant="detail">
            Other collectors will see this picture with the poster’s title, year
            and credits. Your name, notes and what you paid are never shared.
            Check that the picture shows nothing personal, such as a reflection.
          </AppText>
        </ShareButton>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ image: { width: '100%', height: 180 } });
