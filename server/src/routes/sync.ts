import {
  posterSyncPageSchema,
  posterSyncQuerySchema,
} from '@foldline/contract';
import { getPosterSyncPage } from '../services/sync/syncPosters';
import { defineRoute } from './defineRoute';

export const syncRoutes = [
  defineRoute({
    method: 'get',
    path: '/sync/posters',
    summary: 'List the posters that changed since a cursor, 500 a page',
    query: posterSyncQuerySchema,
    response: posterSyncPageSchema,
    handle: ({ context, caller, query }) =>
      getPosterSyncPage(context, caller, query.cursor),
  }),
];
