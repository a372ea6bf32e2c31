import { RefreshControl, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Resource } from '../hooks/useResource';

/** On Android the scroll view passes itself in as `children`, with `style`. */
export function PullToRefresh({
  resource,
  ...viewProps
}: { resource: Resource<unknown> } & ViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <RefreshControl
      refreshing={resource.isRefetching}
      onRefresh={resource.refetch}
      progressViewOffset={insets.top}
      {...viewProps}
    />
  );
}
