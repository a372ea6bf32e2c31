import { workListSchema, workQuerySchema } from '@foldline/contract';
import { createNotFoundError } from '../services/ApiError';
import { suggestWorks } from '../services/catalog/suggestWorks';
import { getWorkThumbnail } from '../services/recognition/references';
import { defineRoute, idParamsSchema } from './defineRoute';

export const catalogRoutes = [
  defineRoute({
    method: 'get',
    path: '/catalog/works',
    summary: 'Suggest catalog works for a partly typed title',
    query: workQuerySchema,
    response: workListSchema,
    handle: async ({ query }) => ({ works: await suggestWorks(query.query) }),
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
