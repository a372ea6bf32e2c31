import { useMutation, useQuery } from '@tanstack/react-query';
import { ignoreNotFound } from '../services/errors';
import { removeById, upsertById } from '../services/records/lists';
import { useUserServices } from './contexts';
import { useResource } from './useResource';

/** Newest first. Readable offline. */
export function useWantedPosters() {
  const { serverData } = useUserServices();
  return useResource(useQuery(serverData.wantedPosters.options));
}

/** Adds a printing or changes its limit. Needs a connection. */
export function useSaveWantedPoster() {
  const { api, serverData } = useUserServices();
  const { wantedPosters } = serverData;
  return useMutation({
    mutationFn: api.saveWantedPoster,
    onSuccess(saved) {
      if (!wantedPosters.getData()) return wantedPosters.refetchData();
      return wantedPosters.updateData(items =>
        items.some(({ id }) => id === saved.id)
          ? upsertById(items, saved)
          : [saved, ...items],
      );
    },
  });
}

/** Takes the id. Needs a connection. */
export function useRemoveWantedPoster() {
  const { api, serverData } = useUserServices();
  return useMutation({
    async mutationFn(id: string) {
      await api.removeWantedPoster(id).catch(ignoreNotFound);
      await serverData.wantedPosters.updateData(items => removeById(items, id));
    },
  });
}
