import type { NewPoster } from '@foldline/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useUserServices } from './contexts';
import { useServices } from './useServices';

interface AddPosterInput extends Omit<NewPoster, 'id' | 'imageKey'> {
  /** A resized photo on the phone. */
  photoUri?: string | null;
}

/** Adds a poster without a scan, and resolves with it. Needs a connection. */
export function useAddPoster() {
  const { api, editQueue, serverData, uploadImage } = useUserServices();
  const { createId } = useServices();
  // A retry keeps the id, so that a lost response adds no second poster.
  const idRef = useRef<string | null>(null);
  return useMutation({
    async mutationFn({ photoUri, ...input }: AddPosterInput) {
      idRef.current ??= createId();
      await editQueue.waitForCollection(input.collectionId);
      const poster = await api.savePoster({
        ...input,
        id: idRef.current,
        imageKey: photoUri && (await uploadImage(photoUri)),
      });
      await serverData.storePoster(poster);
      idRef.current = null;
      return poster;
    },
  });
}
