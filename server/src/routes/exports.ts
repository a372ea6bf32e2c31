import { exportQuerySchema } from '@foldline/contract';
import { exportCsv, exportReport } from '../services/exports/exports';
import { defineRoute } from './defineRoute';

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/exports/posters.csv',
    summary: 'Export the records as a spreadsheet',
    query: exportQuerySchema,
    response: { contentType: 'text/csv', fileName: 'foldline-posters.csv' },
    errors: ['not_found', 'rate_limited'],
    handle: ({ context, caller, query }) =>
      exportCsv(context, caller, query.collectionId),
  }),
  defineRoute({
    method: 'get',
    path: '/exports/report.pdf',
    summary: 'Export the insurance report',
    query: exportQuerySchema,
    response: {
      contentType: 'application/pdf',
      fileName: 'foldline-report.pdf',
    },
    errors: ['not_found', 'rate_limited'],
    handle: ({ context, caller, query }) =>
      exportReport(context, caller, query.collectionId),
  }),
];
