import {
  createNewPosterSchema,
  createPosterEditSchema,
  deletePosterQuerySchema,
  photoEditSchema,
  posterPageQuerySchema,
  posterPageSchema,
  posterSchema,
  savePosterSchema,
} from '@foldline/contract';
import { z } from 'zod';
import { editPhotos } from '../services/posters/editPhotos';
import { deletePoster, editPoster } from '../services/posters/editPoster';
import { getPoster, getPosterPage } from '../services/posters/readPosters';
import { addTypedPoster, savePoster } from '../services/posters/savePoster';
import { defineRoute, idParamsSchema } from './defineRoute';

export const posterRoutes = [
  defineRoute({
    method: 'post',
    path: '/posters',
    summary: 'Add a typed poster, or save an identified scan',
    body: today => z.union([createNewPosterSchema(today), savePosterSchema]),
    response: posterSchema,
    errors: ['invalid_state', 'not_found', 'quota_exceeded'],
    handle: ({ caller, body, now }) =>
      'manual' in body
        ? addTypedPoster(caller, body, now)
        : savePoster(caller, body, now),
  }),
  defineRoute({
    method: 'get',
    path: '/posters',
    summary: 'List all posters, 500 a page',
    query: posterPageQuerySchema,
    response: posterPageSchema,
    handle: ({ caller, query }) => getPosterPage(caller, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/posters/:id',
    summary: 'Get a poster',
    params: idParamsSchema,
    response: posterSchema,
    handle: ({ caller, params }) => getPoster(caller, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/posters/:id',
    summary: 'Edit a poster or move it to another collection',
    params: idParamsSchema,
    body: createPosterEditSchema,
    response: posterSchema,
    errors: ['edit_conflict'],
    handle: ({ caller, params, body, now }) =>
      editPoster(caller, params.id, body, now),
  }),
  defineRoute({
    method: 'patch',
    path: '/posters/:id/photos',
    summary: 'Add, relabel or remove a photo, or make it the cover',
    params: idParamsSchema,
    body: photoEditSchema,
    response: posterSchema,
    errors: ['quota_exceeded'],
    handle: ({ caller, params, body, now }) =>
      editPhotos(caller, params.id, body, now),
  }),
  defineRoute({
    method: 'delete',
    path: '/posters/:id',
    summary: 'Delete a poster',
    params: idParamsSchema,
    query: deletePosterQuerySchema,
    errors: ['edit_conflict'],
    handle: ({ caller, params, query, now }) =>
      deletePoster(caller, params.id, query, now),
  }),
];
