import { partition } from 'es-toolkit';
import { useStore } from 'zustand';
import { isPhotoUpload, isQueued } from '../services/edits/types';
import { useDataContext, useUserServices } from './contexts';
import { useScansToReview } from './useScans';

/**
 * Usable while signed out. The actions reject with AppError. `endReason` tells
 * Sign-in whether the last session expired or its account was deleted.
 */
export function useSession() {
  const { status, endReason, session, user } = useDataContext();
  const { requestCode, verifyCode, signOut, deleteAccount } = session;
  return {
    status,
    endReason,
    /** True while signed in, and after a session has expired. */
    hasUser: user !== null,
    requestCode,
    verifyCode,
    signOut,
    deleteAccount,
  };
}

/**
 * What the server does not have yet. After sign-out it stays on the phone, and
 * is sent when the same user signs in again.
 */
export function useUnsentWork() {
  const { editQueue, purchases } = useUserServices();
  const edits = useStore(editQueue.store, state => state.items);
  // A rejected upload counts too, because its photo is only on this phone.
  const [uploads, otherEdits] = partition(edits, isPhotoUpload);
  const editCount = otherEdits.filter(isQueued).length;
  const scanCount = useScansToReview().filter(scan => !scan.imageKey).length;
  const purchaseCount = useStore(
    purchases.outboxStore,
    state => state.items.filter(entry => entry.proof).length,
  );
  return { editCount, photoCount: scanCount + uploads.length, purchaseCount };
}
