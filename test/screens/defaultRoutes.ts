import { randomUUID } from 'node:crypto';
import { applyPhotoChange, posterSyncPageSchema } from '@foldline/contract';
import { remove } from 'es-toolkit';
import {
  createCollection,
  createPoster,
  createScan,
  createTrend,
  createTrendRanking,
  createValuation,
} from '../app/support/builders';
import { completeRecord } from '../app/support/completeRecord';
import { replyWithError } from './StubApi';

/** Routes that read and write `records` without the server's rules. */
export function createDefaultRoutes(records) {
  const { account, collections, posters, scans } = records;
  const findRecord = (list, id) =>
    list.find(record => record.id === id) ?? replyWithError('not_found')();
  const updateRecord = (list, id, changes) =>
    Object.assign(findRecord(list, id), changes);
  const removeRecord = (list, id) => void remove(list, item => item.id === id);
  function addRecord(list, record) {
    list.push(record);
    return record;
  }

  return {
    'GET /health': {},
    'POST /auth/code': {},
    'POST /auth/session': () => ({ token: randomUUID(), account }),
    'DELETE /auth/session': {},
    'GET /me': account,
    'DELETE /account': {},

    'GET /collections': { collections },
    'POST /collections': ({ body }) =>
      addRecord(collections, createCollection(body)),
    'PATCH /collections/:id': ({ params, body }) =>
      updateRecord(collections, params.id, body.changes),
    'DELETE /collections/:id': ({ params }) =>
      removeRecord(collections, params.id),

    'GET /sync/posters': () =>
      completeRecord(posterSyncPageSchema, { isReset: true, posters }),
    'GET /posters/:id': ({ params }) => findRecord(posters, params.id),
    'POST /posters': ({ body }) => {
      const { identity, estimate } = body.scanId
        ? updateRecord(scans, body.scanId, { status: 'saved' })
        : { estimate: null };
      return addRecord(
        posters,
        createPoster({ ...identity, estimate, ...body.manual, ...body }),
      );
    },
    'PATCH /posters/:id': ({ params, body }) =>
      updateRecord(posters, params.id, body.changes),
    'PATCH /posters/:id/photos': ({ params, body }) =>
      updateRecord(
        posters,
        params.id,
        applyPhotoChange(findRecord(posters, params.id), body.change),
      ),
    'DELETE /posters/:id': ({ params }) => removeRecord(posters, params.id),
    'GET /posters/:id/valuation': createValuation(),
    'GET /posters/:id/trend': createTrend(),
    'GET /posters/:id/share': { status: 'private', imageKey: null },
    'GET /sales/:id/share': { status: 'private' },
    'GET /trends': () => createTrendRanking(posters),
    'GET /catalog/works': { works: [] },
    'GET /catalog/works/:id/valuation': createValuation(),
    'GET /catalog/works/:id/trend': createTrend(),
    'GET /wanted-posters': { wantedPosters: [] },

    'POST /images': () => ({ imageKey: randomUUID() }),
    'GET /images/:imageKey': {},
    'GET /scans': () => ({
      scans: scans.filter(scan => scan.status !== 'saved'),
    }),
    'POST /scans': ({ body }) => addRecord(scans, createScan(body)),
    'GET /scans/:id': ({ params }) => findRecord(scans, params.id),
    'PATCH /scans/:id': ({ params, body }) =>
      updateRecord(scans, params.id, body),
    'DELETE /scans/:id': ({ params }) => removeRecord(scans, params.id),
  };
}
