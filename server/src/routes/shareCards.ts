import {
  createPosterCard,
  createScanCard,
} from '../services/shareCard/shareCards';
import { defineRoute, idParamsSchema } from './defineRoute';

const CARD_RESPONSE = { contentType: 'image/jpeg', fileName: 'foldline.jpg' };

export const shareCardRoutes = [
  defineRoute({
    method: 'get',
    path: '/scans/:id/card.jpg',
    summary: "Get an image of a scan's identification and estimate, to share",
    params: idParamsSchema,
    response: CARD_RESPONSE,
    errors: ['invalid_state', 'rate_limited'],
    handle: ({ context, caller, params }) =>
      createScanCard(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/posters/:id/card.jpg',
    summary: "Get an image of a poster's identification and estimate, to share",
    params: idParamsSchema,
    response: CARD_RESPONSE,
    errors: ['rate_limited'],
    handle: ({ context, caller, params }) =>
      createPosterCard(context, caller, params.id),
  }),
];
