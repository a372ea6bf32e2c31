import {
  wantedPosterInputSchema,
  wantedPosterListSchema,
  wantedPosterSchema,
} from '@foldline/contract';
import {
  deleteWantedPoster,
  listWantedPosters,
  saveWantedPoster,
} from '../services/lookUp/wantedPosters';
import { defineRoute, idParamsSchema } from './defineRoute';

export const wantedPosterRoutes = [
  defineRoute({
    method: 'get',
    path: '/wanted-posters',
    summary: "List the user's wanted posters with their estimates",
    response: wantedPosterListSchema,
    handle: async ({ caller, now }) => ({
      wantedPosters: await listWantedPosters(caller, now),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/wanted-posters',
    summary: 'Add a printing to the want list, or change its price limit',
    body: wantedPosterInputSchema,
    response: wantedPosterSchema,
    errors: ['not_found', 'quota_exceeded'],
    handle: ({ caller, body, now }) => saveWantedPoster(caller, body, now),
  }),
  defineRoute({
    method: 'delete',
    path: '/wanted-posters/:id',
    summary: 'Remove a poster from the want list',
    params: idParamsSchema,
    handle: ({ caller, params }) => deleteWantedPoster(caller, params.id),
  }),
];
