import {
  closeUpSchema,
  imageUploadSchema,
  printingCheckQuerySchema,
  printingCheckSchema,
} from '@foldline/contract';
import {
  checkPosterPrinting,
  checkScanPrinting,
} from '../services/printingCheck/checkPrinting';
import { getCloseUp, startCloseUp } from '../services/printingCheck/closeUps';
import { defineRoute, idParamsSchema } from './defineRoute';

export const printingCheckRoutes = [
  defineRoute({
    method: 'post',
    path: '/close-ups',
    summary:
      "Start reading a close-up of a poster's small print, which uses no scan",
    body: imageUploadSchema,
    response: closeUpSchema,
    errors: ['not_found', 'rate_limited'],
    handle: ({ context, caller, body }) =>
      startCloseUp(context, caller, body.imageKey),
  }),
  defineRoute({
    method: 'get',
    path: '/close-ups/:id',
    summary: 'Poll a close-up until it has been read',
    params: idParamsSchema,
    response: closeUpSchema,
    handle: ({ caller, params }) => getCloseUp(caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/scans/:id/printing-check',
    summary: "List the printings that fit a scanned poster's size and marks",
    params: idParamsSchema,
    query: printingCheckQuerySchema,
    response: printingCheckSchema,
    handle: ({ caller, params, query, now }) =>
      checkScanPrinting(caller, params.id, query, now),
  }),
  defineRoute({
    method: 'get',
    path: '/posters/:id/printing-check',
    summary: "List the printings that fit a saved poster's size and marks",
    params: idParamsSchema,
    query: printingCheckQuerySchema,
    response: printingCheckSchema,
    handle: ({ caller, params, query, now }) =>
      checkPosterPrinting(caller, params.id, query, now),
  }),
];
