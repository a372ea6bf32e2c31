import {
  addedSaleSchema,
  createOwnSaleSchema,
  salePageQuerySchema,
  salePageSchema,
  workSalePageQuerySchema,
} from '@foldline/contract';
import { addOwnSale, deleteOwnSale } from '../services/ownSales/ownSales';
import {
  loadPosterCopy,
  loadScanCopy,
  loadWorkCopy,
} from '../services/valuation/loadCopies';
import { listRelatedSales } from '../services/valuation/valueCopy';
import { defineRoute, idParamsSchema } from './defineRoute';

export const saleRoutes = [
  defineRoute({
    method: 'post',
    path: '/sales',
    summary: 'Add a sale as a comp for this user alone',
    body: createOwnSaleSchema,
    response: addedSaleSchema,
    errors: ['not_found', 'invalid_state', 'quota_exceeded'],
    handle: ({ caller, body, now }) => addOwnSale(caller, body, now),
  }),
  defineRoute({
    method: 'delete',
    path: '/sales/:id',
    summary: 'Remove a sale that this user added',
    params: idParamsSchema,
    handle: ({ caller, params, now }) => deleteOwnSale(caller, params.id, now),
  }),
  defineRoute({
    method: 'get',
    path: '/scans/:id/sales',
    summary: "List the sales of a scan's work, used or left out",
    params: idParamsSchema,
    query: salePageQuerySchema,
    response: salePageSchema,
    errors: ['invalid_state'],
    handle: async ({ caller, params, query, now }) =>
      listRelatedSales(await loadScanCopy(caller, params.id, now), query),
  }),
  defineRoute({
    method: 'get',
    path: '/posters/:id/sales',
    summary: "List the sales of a poster's work, used or left out",
    params: idParamsSchema,
    query: salePageQuerySchema,
    response: salePageSchema,
    handle: async ({ caller, params, query, now }) =>
      listRelatedSales(await loadPosterCopy(caller, params.id, now), query),
  }),
  defineRoute({
    method: 'get',
    path: '/catalog/works/:id/sales',
    summary: 'List the sales of a catalog work, used or left out',
    params: idParamsSchema,
    query: workSalePageQuerySchema,
    response: salePageSchema,
    handle: async ({ caller, params, query, now }) =>
      listRelatedSales(
        await loadWorkCopy(caller, params.id, query, now),
        query,
      ),
  }),
];
