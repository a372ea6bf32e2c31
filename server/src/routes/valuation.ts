import {
  posterSchema,
  trendQuerySchema,
  trendRankingQuerySchema,
  trendRankingSchema,
  trendSchema,
  valuationSchema,
  workValuationQuerySchema,
} from '@foldline/contract';
import { getPosterTrend, getWorkTrend } from '../services/valuation/getTrend';
import { loadPosterCopy, loadWorkCopy } from '../services/valuation/loadCopies';
import { refreshValue } from '../services/valuation/posterValue';
import { rankTrends } from '../services/valuation/rankTrends';
import { valueCopy } from '../services/valuation/valueCopy';
import { defineRoute, idParamsSchema } from './defineRoute';

export const valuationRoutes = [
  defineRoute({
    method: 'get',
    path: '/posters/:id/valuation',
    summary: "Get a poster's estimate with its sales and printings",
    params: idParamsSchema,
    response: valuationSchema,
    handle: async ({ caller, params, now }) =>
      valueCopy(await loadPosterCopy(caller, params.id, now), now),
  }),
  defineRoute({
    method: 'get',
    path: '/catalog/works/:id/valuation',
    summary: "Get a catalog work's estimate with its sales and printings",
    params: idParamsSchema,
    query: workValuationQuerySchema,
    response: valuationSchema,
    handle: async ({ caller, params, query, now }) =>
      valueCopy(await loadWorkCopy(caller, params.id, query, now), now),
  }),
  defineRoute({
    method: 'post',
    path: '/posters/:id/refresh-value',
    summary: "Revalue a poster, within the plan's refresh limit",
    params: idParamsSchema,
    response: posterSchema,
    errors: ['rate_limited'],
    handle: ({ caller, params, now }) => refreshValue(caller, params.id, now),
  }),
  defineRoute({
    method: 'get',
    path: '/posters/:id/trend',
    summary: "Get a poster's price history (the latest point on the free plan)",
    params: idParamsSchema,
    query: trendQuerySchema,
    response: trendSchema,
    handle: ({ caller, params, query, now }) =>
      getPosterTrend(caller, params.id, query.window, now),
  }),
  defineRoute({
    method: 'get',
    path: '/catalog/works/:id/trend',
    summary:
      "Get a catalog work's price history (the latest point on the free plan)",
    params: idParamsSchema,
    query: workValuationQuerySchema.extend(trendQuerySchema.shape),
    response: trendSchema,
    handle: ({ caller, params, query, now }) =>
      getWorkTrend(caller, params.id, query, now),
  }),
  defineRoute({
    method: 'get',
    path: '/trends',
    summary:
      "Rank the user's posters by percent change, with their daily total",
    query: trendRankingQuerySchema,
    response: trendRankingSchema,
    errors: ['premium_required', 'not_found'],
    handle: ({ caller, query, now }) => rankTrends(caller, query, now),
  }),
];
