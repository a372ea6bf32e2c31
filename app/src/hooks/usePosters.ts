import type { Poster, PosterChanges } from '@foldline/contract';
import { useMutation } from '@tanstack/react-query';
import { useUserServices } from './contexts';
import { useRecordsSelector } from './useRecords';

/** `data` is null when the poster no longer exists. */
export function usePoster(id: string) {
  return useRecordsSelector(records => records.postersById.get(id) ?? null);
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

/** Takes the id. Works offline. */
export function useDeletePoster() {
  const { posters } = useUserServices();
  return useMutation({ mutationFn: posters.deletePoster });
}
