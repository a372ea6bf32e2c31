import type { PagedResource } from '../hooks/useResource';
import { Button } from './Button';

/** Also retries a page that failed. Draws nothing after the last page. */
export function LoadMoreButton({
  resource,
}: {
  resource: PagedResource<unknown>;
}) {
  if (!resource.hasMore) return null;
  return (
    <Button
      variant="secondary"
      label="Load more"
      isBusy={resource.isLoadingMore}
      onPress={resource.loadMore}
    />
  );
}
