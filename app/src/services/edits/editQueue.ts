import { MAX_RETRY_COUNT } from '@foldline/contract';
import {
  AppError,
  createError,
  hasErrorCode,
  isTransientError,
  toAppError,
  toFailure,
} from '../errors';
import type { ImageCache } from '../images';
import type { ServerData } from '../records/serverData';
import type { UserContext } from '../session/userContext';
import { loadDurableList } from '../storage/durableList';
import { loadPendingPhotos } from '../storage/pendingPhotos';
import { canSync, createSyncTask } from '../tasks/syncTask';
import { createEditSender } from './editSender';
import { createPhotoSender } from './photoSender';
import { createPosterVersions } from './posterVersions';
import {
  isPhotoEdit,
  isPhotoUpload,
  isPosterEdit,
  isQueued,
  isVersionedEdit,
  listUploadKeys,
  type Edit,
  type EditRequest,
} from './types';

/** After this many 5xx responses, an edit is rejected to unblock the queue. */
const MAX_SERVER_ERROR_COUNT = 6;

/** Stores edits, then sends them one at a time and in order. */
export async function loadEditQueue(
  context: UserContext,
  serverData: ServerData,
  images: ImageCache,
) {
  const edits = await loadDurableList<Edit>(context.storage, 'edits');
  const pendingPhotos = await loadPendingPhotos(
    context,
    listUploadKeys(edits.getItems()),
  );
  const versions = createPosterVersions();
  const sendEdit = createEditSender(
    context.api,
    serverData,
    versions,
    createPhotoSender(context, serverData, images, pendingPhotos),
  );
  const getQueuedEdits = () => edits.getItems().filter(isQueued);
  let failureCount = 0;
  let lastTransientError: unknown;

  /** `versions` is lost on a restart, so queued edits store their new base. */
  async function persistBaseVersions() {
    for (const edit of getQueuedEdits()) {
      if (!isVersionedEdit(edit)) continue;
      const base = versions.resolveVersion(edit.targetId, edit.baseUpdatedAt);
      if (base !== edit.baseUpdatedAt) {
        await edits.updateItem(edit.id, { baseUpdatedAt: base });
      }
    }
  }

  async function rejectEdit(edit: Edit, error: unknown) {
    // Loads the version that won first, because applying again is based on it.
    if (hasErrorCode(error, 'edit_conflict', 'not_found', 'name_taken')) {
      if (isPosterEdit(edit)) await serverData.reloadPoster(edit.targetId);
      else await serverData.collections.refetchData();
    }
    await edits.updateItem(edit.id, { rejection: toFailure(error) });
  }

  /** Also deletes the edit's pending photo, unless another edit uploads it. */
  async function removeEdit(id: string) {
    const edit = edits.findItem(id);
    await edits.removeItem(id);
    if (!edit || !isPhotoEdit(edit)) return;
    const { imageKey } = edit.change;
    if (!listUploadKeys(edits.getItems()).includes(imageKey)) {
      await pendingPhotos.deletePhoto(imageKey);
    }
  }

  async function shouldRetry(edit: Edit, error: unknown): Promise<boolean> {
    const isUpload = isPhotoUpload(edit);
    // An upload can keep failing on a connection that carries the other edits.
    const isCounted =
      hasErrorCode(error, 'internal', 'unavailable') ||
      (isUpload && hasErrorCode(error, 'timeout', 'interrupted'));
    if (!isCounted) return isTransientError(error);
    // An outage says nothing about this edit, so it is not counted.
    await context.connectivity.probeServer();
    if (canSync(context)) failureCount += 1;
    return (
      failureCount < (isUpload ? 1 + MAX_RETRY_COUNT : MAX_SERVER_ERROR_COUNT)
    );
  }

  async function processEdit(edit: Edit) {
    try {
      await sendEdit(edit);
      // Removal comes last, so that a crash at any step only repeats the edit.
      await persistBaseVersions();
      await removeEdit(edit.id);
    } catch (error) {
      if (await shouldRetry(edit, error)) {
        lastTransientError = error;
        throw error;
      }
      await rejectEdit(edit, error);
    }
    failureCount = 0;
  }

  const sendEdits = createSyncTask(context, async () => {
    while (canSync(context)) {
      const edit = edits.getItems().find(isQueued);
      if (!edit) return;
      await processEdit(edit);
    }
  });

  /** Resolves once the edits are stored. Sending continues in the background. */
  async function enqueueEdits(requests: EditRequest[]) {
    await edits.addItems(
      requests.map(request => ({
        ...request,
        id: context.services.createId(),
        rejection: null,
      })),
    );
    await persistBaseVersions();
    void sendEdits();
  }

  /** Rejects with the cause unless `isSent` holds after one try and one retry. */
  async function flushEdits(isSent = () => getQueuedEdits().length === 0) {
    if (!isSent()) await sendEdits();
    if (!isSent()) await sendEdits();
    if (isSent()) return;
    throw canSync(context)
      ? toAppError(lastTransientError)
      : createError('offline');
  }

  /** Rejects unless the server has the collection that this phone created. */
  async function waitForCollection(collectionId: string) {
    const findCreation = () =>
      edits
        .getItems()
        .find(
          edit =>
            edit.type === 'createCollection' && edit.targetId === collectionId,
        );
    await flushEdits(() => findCreation()?.rejection !== null);
    const rejection = findCreation()?.rejection;
    if (rejection) throw new AppError(rejection);
  }

  return {
    store: edits.store,
    findEdit: edits.findItem,
    dismissEdit: removeEdit,
    pendingPhotos,
    getQueuedEdits,
    enqueueEdits,
    sendEdits,
    flushEdits,
    waitForCollection,
  };
}

export type EditQueue = Awaited<ReturnType<typeof loadEditQueue>>;
