import type { NewPoster } from '@foldline/contract';
import { useMutation } from '@tanstack/react-query';
import { useUserServices } from './contexts';
import { useRecordId } from './useRecordId';

interface AddPosterInput extends Omit<NewPoster, 'id' | 'imageKey'> {
  /** A resized photo on the phone. */
  photoUri?: string | null;
}

/** Adds a poster without a scan, and resolves with it. Needs a connection. */
export function useAddPoster() {
  const { api, editQueue, posters, serverData, uploadImage } =
    useUserServices();
  const { getId, releaseId } = useRecordId();
  return useMutation({
    async mutationFn({ photoUri, collectionId, ...fields }: AddPosterInput) {
      await editQueue.waitForCollection(collectionId);
      const poster = await api.savePoster({
        ...fields,
        id: getId({ ...fields, photoUri }),
        collectionId,
        imageKey: photoUri && (await uploadImage(photoUri)),
      });
      await serverData.storePoster(poster);
      // An attempt whose response was lost may have named another collection.
      if (poster.collectionId !== collectionId) {
        await posters.movePosters([poster.id], collectionId);
      }
      releaseId();
      return poster;
    },
    onError: () => void serverData.posters.refetchData(),
  });
}
