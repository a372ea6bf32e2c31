import type { Resource } from '../hooks/useResource';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

/** The error or offline state of a resource. Draws nothing without an error. */
export function LoadError({ resource }: { resource: Resource<unknown> }) {
  const { error, refetch, isRefetching } = resource;
  if (!error) return null;
  const isOffline = error.code === 'offline';
  return (
    <StateMessage
      icon={isOffline ? 'wifi' : 'triangle-exclamation'}
      iconBackground="cautionTint"
      title={isOffline ? 'You are offline' : 'This did not load'}
      message={error.message}>
      <Button
        label="Retry"
        variant="secondary"
        isBusy={isRefetching}
        onPress={refetch}
      />
    </StateMessage>
  );
}
