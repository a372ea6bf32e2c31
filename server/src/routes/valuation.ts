import {
  posterSchema,
  trendQuerySchema,
  trendRankingQuerySchema,
  trendRankingSchema,
  trendSchema,
  valuationSchema,
} from '@foldline/contract';
import { getTrend } from '../services/valuation/getTrend';
import {
  getPosterValuation,
  refreshValue,
} from '../services/valuation/posterValue';
import { rankTrends } from '../services/valuation/rankTrends';
import { defineRoute, idParamsSchema } from './defineRoute';

export const valuationRoutes = [
  defineRoute({
    method: 'get',
    path: '/posters/:id/valuation',
    summary: "Get a poster's estimate with its sales and printings",
    params: idParamsSchema,
    response: valuationSchema,
    handle: ({ caller, params, now }) =>
      getPosterValuation(caller, params.id, now),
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
      getTrend(caller, params.id, query.window, now),
  }),
  defineRoute({
    method: 'get',
    path: '/trends',
    summary: "Rank the user's posters by percent change",
    query: trendRankingQuerySchema,
    response: trendRankingSchema,
    errors: ['premium_required'],
    handle: ({ caller, query, now }) => rankTrends(caller, query, now),
  }),
];
