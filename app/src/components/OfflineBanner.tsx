import { formatCount } from '@foldline/contract';
import { useIsOnline, useReconnect } from '../hooks/useIsOnline';
import { useUnsentWork } from '../hooks/useSession';
import { Banner } from './Banner';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  const { editCount } = useUnsentWork();
  const reconnect = useReconnect();
  if (isOnline) return null;
  const message =
    editCount > 0
      ? `${formatCount(editCount, 'change')} will be sent when you are back online.`
      : 'You can still browse, edit and take photos.';
  return (
    <Banner
      tone="neutral"
      icon="wifi"
      title="You are offline"
      message={message}
      action={{
        label: reconnect.isPending ? 'Trying…' : 'Retry',
        onPress: () => reconnect.mutate(),
      }}
    />
  );
}
