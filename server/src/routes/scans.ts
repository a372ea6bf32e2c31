import {
  createScanChangesSchema,
  scanListSchema,
  scanSchema,
  startScanSchema,
} from '@foldline/contract';
import { editScan } from '../services/scans/editScan';
import { getScan, listOpenScans } from '../services/scans/readScans';
import {
  discardScan,
  retryScan,
  startScan,
} from '../services/scans/scanLifecycle';
import { defineRoute, idParamsSchema } from './defineRoute';

export const scanRoutes = [
  defineRoute({
    method: 'post',
    path: '/scans',
    summary: 'Start identifying an uploaded photo',
    body: startScanSchema,
    response: scanSchema,
    errors: ['scan_limit', 'not_found', 'rate_limited'],
    handle: ({ context, caller, body }) => startScan(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/scans',
    summary: 'List the scans that are neither saved nor discarded',
    response: scanListSchema,
    handle: async ({ caller, now }) => ({
      scans: await listOpenScans(caller, now),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/scans/:id',
    summary: "Get a scan's status, matches and value",
    params: idParamsSchema,
    response: scanSchema,
    handle: ({ caller, params, now }) => getScan(caller, params.id, now),
  }),
  defineRoute({
    method: 'patch',
    path: '/scans/:id',
    summary: 'Choose a match, printing or grade, or enter a title',
    params: idParamsSchema,
    body: today => createScanChangesSchema(Number(today.slice(0, 4))),
    response: scanSchema,
    errors: ['invalid_state'],
    handle: ({ caller, params, body, now }) =>
      editScan(caller, params.id, body, now),
  }),
  defineRoute({
    method: 'post',
    path: '/scans/:id/retry',
    summary: 'Identify a failed scan again',
    params: idParamsSchema,
    response: scanSchema,
    errors: ['scan_limit', 'invalid_state', 'rate_limited'],
    handle: ({ context, caller, params }) =>
      retryScan(context, caller, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/scans/:id',
    summary: 'Discard a scan',
    params: idParamsSchema,
    errors: ['invalid_state'],
    handle: ({ context, caller, params }) =>
      discardScan(context, caller, params.id),
  }),
];
