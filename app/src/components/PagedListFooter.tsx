import { View } from 'react-native';
import type { PagedResource } from '../hooks/useResource';
import { layout } from '../styles/layout';
import { Button } from './Button';
import { Disclaimer } from './Disclaimer';

/** Ends a list of estimates that loads a page at a time. */
export function PagedListFooter({
  resource,
}: {
  resource: PagedResource<unknown>;
}) {
  return (
    <View style={layout.content}>
      {resource.hasMore && (
        <Button
          variant="secondary"
          label="Load more"
          isBusy={resource.isLoadingMore}
          onPress={resource.loadMore}
        />
      )}
      <Disclaimer />
    </View>
  );
}
