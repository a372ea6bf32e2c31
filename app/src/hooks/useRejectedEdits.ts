import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import {
  listRejectedEdits,
  type RejectedEdit,
} from '../services/edits/rejectedEdits';
import { useUserServices } from './contexts';
import { useRecords } from './useRecords';

/** One entry for each record with edits that were not applied, oldest first. */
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

/** Takes `editIds`, and queues those edits over the version that won. */
export function useApplyEditsAgain() {
  const { rejectedEdits } = useUserServices();
  return useMutation({ mutationFn: rejectedEdits.applyEditsAgain });
}

/** Takes `editIds`, and deletes those edits. */
export function useDismissEdits() {
  const { rejectedEdits } = useUserServices();
  return useMutation({ mutationFn: rejectedEdits.dismissEdits });
}
