import { ActivityIndicator } from 'react-native';
import type { OwnRecord } from '../hooks/useSales';
import { useShareCard } from '../hooks/useShareCard';
import { colors, sizes } from '../styles/tokens';
import { IconButton, type Surface } from './IconButton';
import { showErrorToast } from './Toast';

export function ShareCardButton({
  record,
  surface,
}: {
  record: OwnRecord;
  surface: Surface;
}) {
  const shareCard = useShareCard(record);
  if (shareCard.isPending) {
    return (
      <ActivityIndicator
        aria-label="Preparing the image"
        color={surface === 'photo' ? colors.white : colors.ink}
        style={{ width: sizes.touchTarget }}
      />
    );
  }
  return (
    <IconButton
      icon="arrow-up-from-bracket"
      label="Share"
      surface={surface}
      onPress={() => shareCard.mutate(undefined, { onError: showErrorToast })}
    />
  );
}
