import { useMemo, useState } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import type { PosterView } from '../../services/edits/applyEdits';
import { listTags, sortPosters } from '../../utils/posterLists';

/** The sorted and filtered posters, and the props of their `ListControls`. */
export function usePosterFilter(allPosters: PosterView[]) {
  const order = usePreferences().preferences.sortOrder;
  const [requestedTag, setRequestedTag] = useState<string | null>(null);

  const tags = useMemo(() => listTags(allPosters), [allPosters]);
  // The last poster with the requested tag may have been edited or moved.
  const selectedTag = tags.find(tag => tag === requestedTag) ?? null;
  const posters = useMemo(
    () =>
      sortPosters(
        allPosters.filter(
          poster => selectedTag === null || poster.tags.includes(selectedTag),
        ),
        order,
      ),
    [allPosters, selectedTag, order],
  );

  return {
    posters,
    controlProps: { tags, selectedTag, onFilter: setRequestedTag },
  };
}
