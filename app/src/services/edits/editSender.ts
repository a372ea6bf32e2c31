import type { Collection } from '@foldline/contract';
import type { Api } from '../api/endpoints';
import { ignoreNotFound } from '../errors';
import { removeById, upsertById } from '../records/lists';
import type { ServerData } from '../records/serverData';
import type { PosterVersions } from './posterVersions';
import type { Edit, QueuedPhotoEdit } from './types';

/** Returns a function that sends one edit and caches the server's response. */
export function createEditSender(
  api: Api,
  serverData: ServerData,
  versions: PosterVersions,
  sendPhotoEdit: (edit: QueuedPhotoEdit) => Promise<void>,
) {
  const storeCollection = (collection: Collection) =>
    serverData.collections.updateData(items => upsertById(items, collection));

  return async function sendEdit(edit: Edit): Promise<void> {
    const { id: editId, targetId } = edit;
    switch (edit.type) {
      case 'createCollection':
        return storeCollection(
          await api.createCollection(targetId, edit.fields),
        );
      case 'updateCollection':
        return storeCollection(
          await api.updateCollection(targetId, editId, edit.fields),
        );
      case 'deleteCollection':
        await api.deleteCollection(targetId, editId).catch(ignoreNotFound);
        return serverData.collections.updateData(items =>
          removeById(items, targetId),
        );
      case 'updatePoster': {
        const base = versions.resolveVersion(targetId, edit.baseUpdatedAt);
        const poster = await api.updatePoster(targetId, {
          editId,
          baseUpdatedAt: base,
          changes: edit.changes,
        });
        versions.recordVersion(targetId, base, poster.updatedAt);
        return serverData.storePoster(poster);
      }
      case 'deletePoster': {
        const base = versions.resolveVersion(targetId, edit.baseUpdatedAt);
        const { basePhotoVersion } = edit;
        await api
          .deletePoster(targetId, {
            editId,
            baseUpdatedAt: base,
            basePhotoVersion,
          })
          .catch(ignoreNotFound);
        return serverData.removePoster(targetId);
      }
      case 'changePhoto':
        return sendPhotoEdit(edit);
    }
  };
}
