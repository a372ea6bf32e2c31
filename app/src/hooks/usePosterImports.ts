import type {
  ApplyImportInput,
  ImportOptions,
  ImportPreview,
} from '@foldline/contract';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { UserServices } from '../services/session/userServices';
import { useUserServices } from './contexts';
import { useResource } from './useResource';

const IMPORTS_QUERY_KEY = ['posterImports'];

function refetchRecords({ queryClient, serverData }: UserServices) {
  void queryClient.invalidateQueries({ queryKey: IMPORTS_QUERY_KEY });
  return serverData.refetchAll();
}

/** The imports that can still be undone. */
export function usePosterImports() {
  const { api } = useUserServices();
  const query = useQuery({
    queryKey: IMPORTS_QUERY_KEY,
    queryFn: api.listImports,
    staleTime: 0,
  });
  return useResource(query);
}

/** Opens the file picker, and resolves with the preview, or null on cancel. */
export function useUploadSpreadsheet() {
  return useMutation({ mutationFn: useUserServices().uploadSpreadsheet });
}

/** The preview of `upload` under `options`. Keeps the previous one while it loads. */
export function useImportPreview(
  upload: ImportPreview,
  options: ImportOptions,
) {
  const { api } = useUserServices();
  const query = useQuery({
    queryKey: ['importPreview', upload.id, options],
    queryFn: () => api.previewImport(upload.id, options),
    initialData: Object.keys(options).length === 0 ? upload : undefined,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return { ...useResource(query), isOutdated: query.isPlaceholderData };
}

/** Can be repeated safely. Accepts a collection that was just created. */
export function useApplyImport(importId: string) {
  const user = useUserServices();
  return useMutation({
    async mutationFn(input: ApplyImportInput) {
      // A row may name a collection that exists only in the queue so far.
      await user.editQueue.flushEdits();
      await user.editQueue.waitForCollection(input.collectionId);
      return user.api.applyImport(importId, input);
    },
    onSuccess: () => refetchRecords(user),
    // The server may have finished after the request timed out.
    onError: () => void refetchRecords(user),
  });
}

/** Takes the import's id. */
export function useUndoImport() {
  const user = useUserServices();
  return useMutation({
    async mutationFn(importId: string) {
      // The server keeps only the posters that it knows were changed.
      await user.editQueue.flushEdits();
      return user.api.undoImport(importId);
    },
    onSuccess: () => refetchRecords(user),
    onError: () => void refetchRecords(user),
  });
}
