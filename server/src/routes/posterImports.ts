import {
  appliedImportListSchema,
  appliedImportSchema,
  applyImportSchema,
  importOptionsSchema,
  importPreviewSchema,
  undoneImportSchema,
} from '@foldline/contract';
import { applyImport } from '../services/posterImports/applyImport';
import { listUndoableImports } from '../services/posterImports/importStore';
import {
  createImport,
  previewImport,
} from '../services/posterImports/previewImport';
import { undoImport } from '../services/posterImports/undoImport';
import { defineRoute, idParamsSchema, uploadedFileSchema } from './defineRoute';

export const posterImportRoutes = [
  defineRoute({
    method: 'post',
    path: '/poster-imports',
    summary: 'Upload a CSV or .xlsx file and preview it, adding nothing',
    fileField: 'file',
    body: uploadedFileSchema,
    response: importPreviewSchema,
    errors: ['rate_limited', 'unavailable'],
    handle: ({ context, caller, body }) => createImport(context, caller, body),
  }),
  defineRoute({
    method: 'post',
    path: '/poster-imports/:id/preview',
    summary: 'Preview an uploaded file with other options',
    params: idParamsSchema,
    body: importOptionsSchema,
    response: importPreviewSchema,
    errors: ['invalid_state', 'rate_limited', 'unavailable'],
    handle: ({ context, caller, params, body }) =>
      previewImport(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/poster-imports/:id/apply',
    summary: "Add an uploaded file's posters",
    params: idParamsSchema,
    body: applyImportSchema,
    response: appliedImportSchema,
    errors: ['invalid_state', 'quota_exceeded', 'unavailable'],
    handle: ({ context, caller, params, body }) =>
      applyImport(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/poster-imports',
    summary: 'List the imports that can be undone',
    response: appliedImportListSchema,
    handle: async ({ caller }) => ({
      imports: await listUndoableImports(caller),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/poster-imports/:id',
    summary: 'Undo an import, except for posters changed since',
    params: idParamsSchema,
    response: undoneImportSchema,
    handle: ({ caller, params }) => undoImport(caller, params.id),
  }),
];
