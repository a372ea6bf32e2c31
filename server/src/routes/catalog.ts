import { workListSchema, workQuerySchema } from '@foldline/contract';
import { createNotFoundError } from '../services/ApiError';
import { searchWorks } from '../services/lookUp/searchWorks';
import { getWorkThumbnail } from '../services/recognition/references';
import { defineRoute, idParamsSchema } from './defineRoute';

export const catalogRoutes = [
  defineRoute({
    method: 'get',
    path: '/catalog/works',
    summary: 'Search the catalog by title, alias, credit and year',
    query: workQuerySchema,
    response: workListSchema,
    handle: ({ context, caller, query }) => searchWorks(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/catalog/works/:id/thumbnail',
    summary: "Get the thumbnail of a work's reference image",
    params: idParamsSchema,
    response: {
      contentType: 'image/jpeg',
      cacheControl: 'private, max-age=86400',
    },
    errors: ['not_found'],
    async handle({ params }) {
      const thumbnail = await getWorkThumbnail(params.id);
      if (!thumbnail) throw createNotFoundError('image');
      return thumbnail;
    },
  }),
];
