import type { Account } from '@foldline/contract';
import { createApi } from '../api/endpoints';
import type { HttpClient } from '../api/httpClient';
import { loadPurchases } from '../billing/purchases';
import { readCloseUp } from '../closeUps';
import { createCollectionActions } from '../edits/collectionActions';
import { loadEditQueue } from '../edits/editQueue';
import { createPhotoActions } from '../edits/photoActions';
import { createPosterActions } from '../edits/posterActions';
import { createRejectedEditActions } from '../edits/rejectedEdits';
import { shareExport, type ExportRequest } from '../exports';
import { createImageCache } from '../images';
import { watchMarketInputs } from '../market';
import { createQueryClient } from '../queryClient';
import { createRecordsView } from '../records/recordsView';
import { loadServerData } from '../records/serverData';
import { uploadImage } from '../scans/photoUpload';
import { loadScanService } from '../scans/scanService';
import { uploadSpreadsheet } from '../spreadsheets';
import { CACHE_TABLES, UNSENT_TABLES } from '../storage/format';
import { createUserStorage } from '../storage/userStorage';
import { createLifecycle } from '../tasks/lifecycle';
import type { AppContext, UserContext } from './userContext';

function createUserContext(
  app: AppContext,
  http: HttpClient,
  userId: string,
): UserContext {
  const lifecycle = createLifecycle();
  const queryClient = createQueryClient(app.connectivity, app.timing);
  lifecycle.addCleanup(
    app.connectivity.onReconnect(() => queryClient.invalidateQueries()),
  );
  lifecycle.addCleanup(() => queryClient.clear());
  return {
    ...app,
    userId,
    http,
    api: createApi(http),
    storage: createUserStorage(app.services.storage, userId, lifecycle),
    queryClient,
    lifecycle,
  };
}

/** Builds one user's services from local storage, without using the network. */
export async function loadUserServices(
  app: AppContext,
  http: HttpClient,
  account: Account,
) {
  const context = createUserContext(app, http, account.id);
  const { storage } = context;
  const serverData = await loadServerData(context, account);
  const images = createImageCache(context, serverData);
  const [editQueue, scans, purchases] = await Promise.all([
    loadEditQueue(context, serverData, images),
    loadScanService(context, serverData),
    loadPurchases(context, serverData),
  ]);
  const recordsView = createRecordsView(serverData, editQueue);
  watchMarketInputs(context, serverData);

  async function runSyncTasks() {
    await Promise.all([
      editQueue.sendEdits(),
      scans.sendScans(),
      purchases.sendProofs(),
      images.prefetchThumbnails(),
    ]);
  }

  return {
    userId: account.id,
    api: context.api,
    http,
    queryClient: context.queryClient,
    serverData,
    recordsView,
    editQueue,
    scans,
    images,
    purchases,
    collections: createCollectionActions(context, recordsView, editQueue),
    posters: createPosterActions(recordsView, editQueue),
    photos: createPhotoActions(recordsView, editQueue),
    uploadImage: (fileUri: string) => uploadImage(context, fileUri),
    uploadSpreadsheet: () => uploadSpreadsheet(context),
    readCloseUp: (fileUri: string) => readCloseUp(context, fileUri),
    rejectedEdits: createRejectedEditActions(recordsView, editQueue),
    shareExport: (request: ExportRequest) =>
      shareExport(context, editQueue, request),
    runSyncTasks,

    startSync() {
      serverData.startFetching();
      void runSyncTasks();
    },
    /** Makes every request fail until `resumeSync` supplies a new token. */
    pauseSync: () => http.setToken(null),
    resumeSync(token: string) {
      http.setToken(token);
      void context.queryClient.invalidateQueries();
      void runSyncTasks();
    },
    stopSync: context.lifecycle.stop,

    async clearCache() {
      await Promise.all([
        storage.clearTables(CACHE_TABLES),
        images.deleteAllImages(),
      ]);
    },
    async clearUnsentWork() {
      await Promise.all([
        storage.clearTables(UNSENT_TABLES),
        scans.deleteAllPhotos(),
        editQueue.pendingPhotos.deleteAllPhotos(),
      ]);
    },
  };
}

export type UserServices = Awaited<ReturnType<typeof loadUserServices>>;
