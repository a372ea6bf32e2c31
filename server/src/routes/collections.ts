import {
  collectionEditSchema,
  collectionListSchema,
  collectionSchema,
  deleteCollectionQuerySchema,
  newCollectionSchema,
} from '@foldline/contract';
import { listCollections } from '../services/collections/readCollections';
import {
  createCollection,
  deleteCollection,
  editCollection,
} from '../services/collections/writeCollections';
import { defineRoute, idParamsSchema } from './defineRoute';

export const collectionRoutes = [
  defineRoute({
    method: 'get',
    path: '/collections',
    summary: 'List the collections with their counts and totals',
    response: collectionListSchema,
    handle: async ({ caller }) => ({
      collections: await listCollections(caller),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/collections',
    summary: 'Create a collection',
    body: newCollectionSchema,
    response: collectionSchema,
    errors: ['name_taken', 'not_found', 'quota_exceeded'],
    handle: ({ caller, body, now }) => createCollection(caller, body, now),
  }),
  defineRoute({
    method: 'patch',
    path: '/collections/:id',
    summary: "Change a collection's name or theme",
    params: idParamsSchema,
    body: collectionEditSchema,
    response: collectionSchema,
    errors: ['name_taken', 'invalid_state'],
    handle: ({ caller, params, body, now }) =>
      editCollection(caller, params.id, body, now),
  }),
  defineRoute({
    method: 'delete',
    path: '/collections/:id',
    summary: 'Delete a collection and move its posters to Unsorted',
    params: idParamsSchema,
    query: deleteCollectionQuerySchema,
    errors: ['invalid_state'],
    handle: ({ caller, params, query, now }) =>
      deleteCollection(caller, params.id, query.editId, now),
  }),
];
