import {
  exportQuerySchema,
  reportQuerySchema,
  WORKBOOK_CONTENT_TYPE,
} from '@foldline/contract';
import { exportReport, exportSpreadsheet } from '../services/exports/exports';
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
      exportSpreadsheet(context, caller, query, 'renderCsv'),
  }),
  defineRoute({
    method: 'get',
    path: '/exports/posters.xlsx',
    summary: 'Export the records as an Excel workbook',
    query: exportQuerySchema,
    response: {
      contentType: WORKBOOK_CONTENT_TYPE,
      fileName: 'foldline-posters.xlsx',
    },
    errors: ['not_found', 'rate_limited'],
    handle: ({ context, caller, query }) =>
      exportSpreadsheet(context, caller, query, 'renderWorkbook'),
  }),
  defineRoute({
    method: 'get',
    path: '/exports/report.pdf',
    summary: 'Export the insurance report',
    query: reportQuerySchema,
    response: {
      contentType: 'application/pdf',
      fileName: 'foldline-report.pdf',
    },
    errors: ['not_found', 'rate_limited'],
    handle: ({ context, caller, query }) =>
      exportReport(context, caller, query),
  }),
];
