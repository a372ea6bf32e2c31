import type { Share } from '@foldline/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { getShareQueryKey } from '../services/queryClient';
import { useUserServices } from './contexts';
import { useResource } from './useResource';

interface ShareEndpoints<Reply> {
  getShare(id: string): Promise<Reply>;
  createShare(id: string): Promise<Reply>;
  deleteShare(id: string): Promise<unknown>;
}

function useShare<Reply extends Share>(
  id: string,
  { getShare, createShare, deleteShare }: ShareEndpoints<Reply>,
) {
  const { queryClient } = useUserServices();
  const queryKey = getShareQueryKey(id);
  const query = useQuery({ queryKey, queryFn: () => getShare(id) });
  const mutation = useMutation({
    async mutationFn(isShared: boolean): Promise<Share> {
      if (isShared) return createShare(id);
      await deleteShare(id);
      return { status: 'private' };
    },
    onMutate: () => queryClient.cancelQueries({ queryKey }),
    onSuccess: share =>
      queryClient.setQueryData(queryKey, { ...query.data, ...share }),
    // Only the response may have been lost, or the share may have been imported.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
  return { resource: useResource(query), mutation };
}

export type ShareControl = ReturnType<typeof useShare<Share>>;

/** Whether a poster's artwork is shared, and its mutation. Needs a connection. */
export function useArtworkShare(posterId: string) {
  const { api, editQueue } = useUserServices();
  return useShare(posterId, {
    ...api.artworkShares,
    async createShare(id) {
      // A queued edit may relabel the photo as a receipt.
      await editQueue.flushEdits();
      return api.artworkShares.createShare(id);
    },
  });
}

/** Whether an own sale is shared, and its mutation. Needs a connection. */
export function useSaleShare(saleId: string) {
  return useShare(saleId, useUserServices().api.saleShares);
}
