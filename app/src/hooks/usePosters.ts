import type { Poster, PosterChanges, PosterSale } from '@foldline/contract';
import { useMutation } from '@tanstack/react-query';
import { useUserServices } from './contexts';
import { useRecordsSelector } from './useRecords';

/** `data` is null when the poster no longer exists. */
export function usePoster(id: string) {
  return useRecordsSelector(records => records.postersById.get(id) ?? null);
}

export function useSoldPosters() {
  return useRecordsSelector(records => records.soldPosters);
}

interface EditPosterInput {
  /** The poster as it was when the form opened, not its latest version. */
  original: Poster;
  /** Validated values. Only those that differ from `original` are sent. */
  values: PosterChanges;
}

/** Works offline: resolves once the edit is stored on the phone. */
export function useEditPoster() {
  const { posters } = useUserServices();
  return useMutation({
    mutationFn: ({ original, values }: EditPosterInput) =>
      posters.editPoster(original, values),
  });
}

/** Works offline. */
export function useMovePosters() {
  const { posters } = useUserServices();
  return useMutation({
    mutationFn: (input: { posterIds: string[]; collectionId: string }) =>
      posters.movePosters(input.posterIds, input.collectionId),
  });
}

/** Works offline. Null values undo the sale. */
export function useSetSale(posterId: string) {
  const { posters } = useUserServices();
  return useMutation({
    mutationFn: (sale: PosterSale) => posters.setSale(posterId, sale),
  });
}

/** Works offline. */
export function useTagPosters() {
  const { posters } = useUserServices();
  return useMutation({ mutationFn: posters.tagPosters });
}

/** Takes the ids. Works offline. */
export function useDeletePosters() {
  const { posters } = useUserServices();
  return useMutation({ mutationFn: posters.deletePosters });
}
