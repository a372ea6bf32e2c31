import { randomUUID } from 'node:crypto';
import type {
  AppliedImport,
  ApplyImportInput,
  ImportPreview,
} from '@foldline/contract';
import type { HttpClient } from './HttpClient';

const BANDS = [
  'Pale Antenna',
  'The Marmalade Telescope',
  'Odell Varnum Quintet',
  'Chrome Meridian',
  'Quilted Thunder',
];
const CITIES = [
  'Portland',
  'Raleigh',
  'Austin',
  'Montréal',
  'Chicago',
  'Denver',
  'Oakland',
];

/** A made-up concert collector's sheet, header first. */
export function createConcertRows(rowCount: number): (string | number)[][] {
  const rows = Array.from({ length: rowCount }, (_row, index) => [
    BANDS[index % BANDS.length] ?? '',
    CITIES[index % CITIES.length] ?? '',
    `${((index + 4) % 12) + 1}/${((index + 13) % 28) + 1}/${1981 + (index % 41)}`,
    45 + (index % 90),
    `B-${12 + Math.floor(index / 20)}`,
    index % 3 === 0 ? 'Yes' : 'No',
  ]);
  return [
    ['Band', 'City', 'Show date', 'Paid', 'Tube', 'Was I there?'],
    ...rows,
  ];
}

export function createSheetForm(
  content: string | Uint8Array,
  fileName = 'posters.csv',
): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), fileName);
  return form;
}

export function uploadSheet(
  user: HttpClient,
  content: string | Uint8Array,
  fileName?: string,
): Promise<ImportPreview> {
  return user.requestOk(
    'POST',
    '/poster-imports',
    createSheetForm(content, fileName),
  );
}

/** The default `collectionId` does not exist, so the posters are Unsorted. */
export function applySheet(
  user: HttpClient,
  importId: string,
  input: Partial<ApplyImportInput> = {},
): Promise<AppliedImport> {
  return user.requestOk('POST', `/poster-imports/${importId}/apply`, {
    collectionId: randomUUID(),
    ...input,
  });
}

export async function importSheet(
  user: HttpClient,
  content: string | Uint8Array,
  input?: Partial<ApplyImportInput>,
): Promise<AppliedImport> {
  return applySheet(user, (await uploadSheet(user, content)).id, input);
}
