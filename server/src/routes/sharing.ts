import { artworkShareSchema, shareSchema } from '@foldline/contract';
import {
  getArtworkShare,
  shareArtwork,
  withdrawArtwork,
} from '../services/sharing/artworkShares';
import {
  getSaleShare,
  shareSale,
  withdrawSale,
} from '../services/sharing/saleShares';
import { defineRoute, idParamsSchema } from './defineRoute';

const ARTWORK_SHARE = { path: '/posters/:id/share', params: idParamsSchema };
const SALE_SHARE = { path: '/sales/:id/share', params: idParamsSchema };

export const sharingRoutes = [
  defineRoute({
    ...ARTWORK_SHARE,
    method: 'get',
    summary: "Get whether a poster's artwork is shared",
    response: artworkShareSchema,
    handle: ({ caller, params }) => getArtworkShare(caller, params.id),
  }),
  defineRoute({
    ...ARTWORK_SHARE,
    method: 'post',
    summary: "Offer a confirmed poster's straightened artwork to the catalog",
    response: artworkShareSchema,
    errors: ['invalid_state'],
    handle: ({ context, caller, params }) =>
      shareArtwork(context, caller, params.id),
  }),
  defineRoute({
    ...ARTWORK_SHARE,
    method: 'delete',
    summary: 'Withdraw artwork that has not been imported',
    errors: ['invalid_state'],
    handle: ({ caller, params }) => withdrawArtwork(caller, params.id),
  }),
  defineRoute({
    ...SALE_SHARE,
    method: 'get',
    summary: 'Get whether an own sale is shared',
    response: shareSchema,
    handle: ({ caller, params }) => getSaleShare(caller, params.id),
  }),
  defineRoute({
    ...SALE_SHARE,
    method: 'post',
    summary: 'Offer an own sale to all users',
    response: shareSchema,
    handle: ({ caller, params }) => shareSale(caller, params.id),
  }),
  defineRoute({
    ...SALE_SHARE,
    method: 'delete',
    summary: 'Withdraw a sale that has not been imported',
    errors: ['invalid_state'],
    handle: ({ caller, params }) => withdrawSale(caller, params.id),
  }),
];
