import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  listSetAsideEdits,
  type SetAsideEdit,
} from '../services/edits/setAsideEdits';
import { useUserServices } from './contexts';

/** Edits that lost a conflict or were refused, oldest first. */
export function useSetAsideEdits(): SetAsideEdit[] {
  const { editQueue, recordsView } = useUserServices();
  const edits = useStore(editQueue.store, state => state.items);
  const records = useStore(recordsView, state => state.records);
  return useMemo(
    () => (records ? listSetAsideEdits(edits, records) : []),
    [edits, records],
  );
}

/** Takes the edit's id, and queues it over the version that won. */
export function useApplyEditAgain() {
  const { setAside } = useUserServices();
  return useMutation({ mutationFn: setAside.applyEditAgain });
}

/** Takes the edit's id, and deletes the edit. */
export function useDismissEdit() {
  const { setAside } = useUserServices();
  return useMutation({ mutationFn: setAside.dismissEdit });
}
