import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import {
  listRejectedEdits,
  type RejectedEdit,
} from '../services/edits/rejectedEdits';
import { useUserServices } from './contexts';
import { useRecords } from './useRecords';

/** Edits that lost a conflict or were refused, oldest first. */
export function useRejectedEdits(): RejectedEdit[] {
  const { editQueue } = useUserServices();
  const edits = useStore(editQueue.store, state => state.items);
  const records = useRecords().data;
  return useMemo(
    () => (records ? listRejectedEdits(edits, records) : []),
    [edits, records],
  );
}

/** Calls `listener` with the poster's title or collection's name. */
export function useRejectionListener(listener: (targetName: string) => void) {
  const { rejectedEdits } = useUserServices();
  useEffect(
    () => rejectedEdits.onRejection(listener),
    [rejectedEdits, listener],
  );
}

/** Takes the edit's id, and queues it over the version that won. */
export function useApplyEditAgain() {
  const { rejectedEdits } = useUserServices();
  return useMutation({ mutationFn: rejectedEdits.applyEditAgain });
}

/** Takes the edit's id, and deletes the edit. */
export function useDismissEdit() {
  const { rejectedEdits } = useUserServices();
  return useMutation({ mutationFn: rejectedEdits.dismissEdit });
}
