import {
  accountSchema,
  addedSaleSchema,
  appliedImportListSchema,
  appliedImportSchema,
  artworkShareSchema,
  closeUpSchema,
  collectionListSchema,
  collectionSchema,
  importPreviewSchema,
  posterSchema,
  posterSyncPageSchema,
  printingCheckSchema,
  salePageSchema,
  scanListSchema,
  scanSchema,
  sessionSchema,
  shareSchema,
  trendRankingSchema,
  trendSchema,
  undoneImportSchema,
  valuationSchema,
  wantedPosterListSchema,
  wantedPosterSchema,
  workListSchema,
  type AccountChanges,
  type ApplyImportInput,
  type CollectionFields,
  type DeletePosterQuery,
  type ImportOptions,
  type NewPoster,
  type OwnSaleInput,
  type PhotoEdit,
  type PosterEdit,
  type PrintingCheckQuery,
  type PurchaseSubmission,
  type SalePageQuery,
  type SavePosterInput,
  type ScanChanges,
  type TrendRankingQuery,
  type TrendWindow,
  type WantedPosterInput,
  type WorkQuery,
  type WorkValuationQuery,
} from '@foldline/contract';
import type { z } from 'zod';
import type { HttpClient } from './httpClient';
import { parseBody } from './responses';

/** One function for each JSON call of the API. */
export function createApi({ sendRequest }: HttpClient) {
  const getJson = async <T>(
    schema: z.ZodType<T>,
    path: string,
    params?: object,
  ) => parseBody(schema, await sendRequest('GET', path, { params }));
  const postJson = async <T>(schema: z.ZodType<T>, path: string, data = {}) =>
    parseBody(schema, await sendRequest('POST', path, { data }));
  const patchJson = async <T>(
    schema: z.ZodType<T>,
    path: string,
    data: object,
  ) => parseBody(schema, await sendRequest('PATCH', path, { data }));
  const deleteResource = (path: string, params?: object) =>
    sendRequest('DELETE', path, { params });
  const createShareCalls = <T>(schema: z.ZodType<T>, basePath: string) => ({
    getShare: (id: string) => getJson(schema, `${basePath}/${id}/share`),
    createShare: (id: string) => postJson(schema, `${basePath}/${id}/share`),
    deleteShare: (id: string) => deleteResource(`${basePath}/${id}/share`),
  });

  return {
    requestCode: (email: string) =>
      sendRequest('POST', '/auth/code', { data: { email } }),
    createSession: (email: string, code: string) =>
      postJson(sessionSchema, '/auth/session', { email, code }),
    deleteSession: () => deleteResource('/auth/session'),

    getAccount: () => getJson(accountSchema, '/me'),
    updateAccount: (changes: AccountChanges) =>
      patchJson(accountSchema, '/me', changes),
    deleteAccount: () => deleteResource('/account'),
    submitProof: (submission: PurchaseSubmission) =>
      postJson(accountSchema, '/entitlement', submission),

    listCollections: async () =>
      (await getJson(collectionListSchema, '/collections')).collections,
    createCollection: (id: string, fields: CollectionFields) =>
      postJson(collectionSchema, '/collections', { id, ...fields }),
    updateCollection: (
      id: string,
      editId: string,
      changes: Partial<CollectionFields>,
    ) => patchJson(collectionSchema, `/collections/${id}`, { editId, changes }),
    deleteCollection: (id: string, editId: string) =>
      deleteResource(`/collections/${id}`, { editId }),

    listImports: async () =>
      (await getJson(appliedImportListSchema, '/poster-imports')).imports,
    previewImport: (id: string, options: ImportOptions) =>
      postJson(importPreviewSchema, `/poster-imports/${id}/preview`, options),
    applyImport: (id: string, input: ApplyImportInput) =>
      postJson(appliedImportSchema, `/poster-imports/${id}/apply`, input),
    undoImport: async (id: string) =>
      parseBody(
        undoneImportSchema,
        await deleteResource(`/poster-imports/${id}`),
      ),

    getPosterChanges: (cursor?: string) =>
      getJson(posterSyncPageSchema, '/sync/posters', { cursor }),
    getPoster: (id: string) => getJson(posterSchema, `/posters/${id}`),
    savePoster: (input: SavePosterInput | NewPoster) =>
      postJson(posterSchema, '/posters', input),
    updatePoster: (id: string, edit: PosterEdit) =>
      patchJson(posterSchema, `/posters/${id}`, edit),
    deletePoster: (id: string, query: DeletePosterQuery) =>
      deleteResource(`/posters/${id}`, query),
    changePhotos: (id: string, edit: PhotoEdit) =>
      patchJson(posterSchema, `/posters/${id}/photos`, edit),

    getValuation: (id: string) =>
      getJson(valuationSchema, `/posters/${id}/valuation`),
    refreshValue: (id: string) =>
      postJson(posterSchema, `/posters/${id}/refresh-value`),
    getTrend: (recordPath: string, query: { window: TrendWindow }) =>
      getJson(trendSchema, `${recordPath}/trend`, query),
    getTrendRanking: (query: TrendRankingQuery) =>
      getJson(trendRankingSchema, '/trends', query),

    getSalePage: (recordPath: string, query: SalePageQuery) =>
      getJson(salePageSchema, `${recordPath}/sales`, query),
    addSale: (data: OwnSaleInput) => postJson(addedSaleSchema, '/sales', data),
    removeSale: (id: string) => deleteResource(`/sales/${id}`),

    artworkShares: createShareCalls(artworkShareSchema, '/posters'),
    saleShares: createShareCalls(shareSchema, '/sales'),

    checkPrinting: (recordPath: string, query: PrintingCheckQuery) =>
      getJson(printingCheckSchema, `${recordPath}/printing-check`, query),
    startCloseUp: (imageKey: string) =>
      postJson(closeUpSchema, '/close-ups', { imageKey }),
    getCloseUp: (id: string) => getJson(closeUpSchema, `/close-ups/${id}`),

    listScans: async () => (await getJson(scanListSchema, '/scans')).scans,
    startScan: (id: string, imageKey: string) =>
      postJson(scanSchema, '/scans', { id, imageKey }),
    getScan: (id: string) => getJson(scanSchema, `/scans/${id}`),
    updateScan: (id: string, changes: ScanChanges) =>
      patchJson(scanSchema, `/scans/${id}`, changes),
    retryScan: (id: string) => postJson(scanSchema, `/scans/${id}/retry`),
    discardScan: (id: string) => deleteResource(`/scans/${id}`),

    searchWorks: (query: WorkQuery) =>
      getJson(workListSchema, '/catalog/works', query),
    getWorkValuation: (id: string, query: WorkValuationQuery) =>
      getJson(valuationSchema, `/catalog/works/${id}/valuation`, query),

    listWantedPosters: async () =>
      (await getJson(wantedPosterListSchema, '/wanted-posters')).wantedPosters,
    saveWantedPoster: (input: WantedPosterInput) =>
      postJson(wantedPosterSchema, '/wanted-posters', input),
    removeWantedPoster: (id: string) => deleteResource(`/wanted-posters/${id}`),
  };
}

export type Api = ReturnType<typeof createApi>;
