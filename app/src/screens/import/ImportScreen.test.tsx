import {
  appliedImportSchema,
  importPreviewSchema,
  MAX_IMPORT_BYTES,
} from '@foldline/contract';
import { completeRecord } from '../../../../test/app/support/completeRecord';
import {
  createCollection,
  press,
  renderScreen,
  replyWithError,
  screen,
} from '../../../../test/screens';

const FILE = { uri: 'data:text/csv,Band', name: 'Shows.csv', byteCount: 4 };
const PREVIEW = completeRecord(importPreviewSchema, {
  fileName: FILE.name,
  rowCount: 4,
  refusedCount: 1,
  refusals: [{ line: 5, reason: 'This row has no title.' }],
  columns: [
    { header: 'Band', field: 'title', example: 'Pale Antenna' },
    { header: 'Tube', field: 'notes', example: 'B-12' },
  ],
  firstPoster: { title: 'Pale Antenna, Portland', year: 1981 },
});
const APPLIED_IMPORT = completeRecord(appliedImportSchema, {
  fileName: FILE.name,
  addedCount: 3,
});

function renderImport({ file = FILE, preview, routes, ...options } = {}) {
  return renderScreen('Import', {
    ...options,
    collections: [createCollection({ name: 'Gigs' })],
    services: {
      filePicker: {
        pickSpreadsheet: async () => file,
        releaseFile: async () => {},
      },
    },
    routes: {
      'GET /poster-imports': { imports: [] },
      'POST /poster-imports': { ...PREVIEW, ...preview },
      'POST /poster-imports/:id/apply': APPLIED_IMPORT,
      'DELETE /poster-imports/:id': { removedCount: 2, keptCount: 1 },
      ...routes,
    },
  });
}

test('a refused row shows its line and reason', async () => {
  await renderImport();
  await press('Choose a file');

  await press('4 posters · 1 row needs a look');

  expect(screen.getByText('Line 5')).toBeVisible();
  expect(screen.getByText('This row has no title.')).toBeVisible();
});

test('a changed column is previewed and applied', async () => {
  const firstPoster = { ...PREVIEW.firstPoster, location: 'B-12' };
  const { api } = await renderImport({
    routes: { 'POST /poster-imports/:id/preview': { ...PREVIEW, firstPoster } },
  });
  await press('Choose a file');

  await press('Tube: Notes');
  await press('Kept in', 'radio');
  await screen.findByText('1981 · Kept in B-12');
  await press('Import 3 posters');
  await press('Import to Gigs');

  expect(await screen.findByText('3 posters imported')).toBeVisible();
  expect(
    api.listRequests('POST /poster-imports/:id/apply')[0].body.columns,
  ).toContainEqual({
    header: 'Tube',
    field: 'location',
  });
});

test('no collection is asked for when every row names one', async () => {
  await renderImport({ preview: { sortedCount: 3 } });
  await press('Choose a file');

  await press('Import 3 posters');

  expect(await screen.findByText('3 posters imported')).toBeVisible();
});

test('rows of an earlier import are skipped by default', async () => {
  const { api } = await renderImport({ preview: { duplicateCount: 2 } });
  await press('Choose a file');

  await press('Import 1 poster');
  await press('Import to Gigs');

  expect(api.listRequests('POST /poster-imports/:id/apply')).toMatchObject([
    { body: { skipDuplicates: true } },
  ]);
});

test('an earlier import can be undone', async () => {
  await renderImport({
    routes: { 'GET /poster-imports': { imports: [APPLIED_IMPORT] } },
  });

  await press('Undo Shows.csv');
  await press('Remove posters');

  expect(await screen.findByText('2 posters removed · 1 kept')).toBeVisible();
});

test.each([
  ['offline', { isOnline: false }, /needs a connection/],
  [
    'with a large file',
    { file: { ...FILE, byteCount: MAX_IMPORT_BYTES + 1 } },
    /too large/,
  ],
  [
    'after a refusal',
    {
      routes: {
        'POST /poster-imports': replyWithError('invalid_input', 'No rows.'),
      },
    },
    /No rows/,
  ],
])('the cause is shown %s', async (_name, options, message) => {
  await renderImport(options);

  await press('Choose a file');

  expect(screen.getAllByText(message).at(-1)).toBeVisible();
  expect(screen.queryByText('Check the columns')).toBeNull();
});
