import { buildWork } from '../../../test/catalog/works';
import { CatalogIndex } from './CatalogIndex';
import { parseDescription } from './description';
import { listPrintings } from './printings';
import { resolveUserIdentity } from './resolveIdentity';

const USER_ID = 'user';
const RERELEASE = { edition: 'Re-release' };

const WORKS = [
  buildWork({
    title: 'Jaws',
    printings: [
      {},
      { year: 1979, ...RERELEASE },
      { year: 1974, edition: 'Teaser' },
      { edition: 'Recalled' },
    ],
  }),
  buildWork({
    title: 'King Kong',
    year: 1933,
    printings: [{}, { year: 1976, ...RERELEASE }],
  }),
  buildWork({ title: 'King Kong', year: 1976 }),
  buildWork({
    title: 'Godzilla',
    year: 1954,
    usYear: 1956,
    aliases: ['Gojira'],
  }),
  buildWork({ title: 'Blue Heron', kind: 'art', year: null }),
  buildWork({
    title: 'Pale Antenna (BG-900)',
    kind: 'music',
    year: 1967,
    printings: [
      { sizeLabel: '14x20' },
      { year: 1969, edition: 'Second printing' },
    ],
  }),
];

function resolveEntry(entry) {
  const catalog = new CatalogIndex(structuredClone(WORKS));
  return resolveUserIdentity(
    parseDescription(entry),
    catalog.findNamesakes(entry.title),
    USER_ID,
  );
}

test.each([
  [{ title: 'JAWS' }, 1975, 'original', 1975],
  [{ title: 'Jaws', kind: 'other', year: 1975 }, 1975, 'original', 1975],
  [{ title: 'Jaws', year: 1976 }, 1975, 'original', 1975],
  [{ title: 'Jaws', year: 1979 }, 1975, 'rerelease', 1979],
  [{ title: 'Jaws', year: 1980 }, 1975, 'rerelease', 1979],
  [{ title: 'Jaws', year: 1979, edition: 'Original' }, 1975, 'rerelease', 1979],
  [{ title: 'Jaws', year: 1975, ...RERELEASE }, 1975, 'rerelease', 1979],
  [{ title: 'Jaws', year: 1975, edition: 'R85' }, 1975, 'rerelease', 1985],
  [{ title: 'Jaws', year: 1999 }, 1975, 'rerelease', 1999],
  [
    { title: 'Jaws', year: 1994, edition: 'Reprint' },
    1975,
    'reproduction',
    null,
  ],
  [{ title: 'King Kong', year: 1976 }, 1976, 'original', 1976],
  [
    { title: 'King Kong', year: 1976, workId: WORKS[1].id },
    1976,
    'original',
    1976,
  ],
  [{ title: 'King Kong', workId: WORKS[1].id }, 1933, 'original', 1933],
  [{ title: 'Gojira', year: 1954 }, 1954, 'original', 1956],
  [{ title: 'Godzilla', year: 1956 }, 1954, 'original', 1956],
  [{ title: 'Blue Heron', year: 2008 }, null, 'original', null],
  [{ title: 'BG-900', year: 1969 }, 1967, 'rerelease', 1969],
])('%j is the %p work’s %s of %p', (entry, workYear, type, year) => {
  expect(resolveEntry(entry)).toMatchObject({
    work: { source: 'catalog', year: workYear },
    printing: { type, year },
  });
});

test.each([
  { title: 'Jaws 2' },
  { title: 'Jaws', year: 1950 },
  { title: 'Jaws', kind: 'music' },
  { title: 'Jaws', kind: 'other' },
  { title: 'Jaws', kind: 'other', year: 1976 },
  { title: 'Jaws', kind: 'movie', year: 1999, definesWork: true },
  { title: 'King Kong' },
  { title: 'BG-900', year: 1968 },
])('%j is a work that only its user sees', entry => {
  expect(resolveEntry(entry).work).toMatchObject({
    source: 'user',
    ownerId: USER_ID,
  });
});

test.each([
  { edition: 'US one sheet' },
  { edition: 'Original, linen-backed' },
  { edition: 'Signed' },
  { edition: 'Style A' },
  { sizeLabel: '69 x 104 cm' },
])('%j is the plain original one sheet', fields => {
  expect(resolveEntry({ title: 'Jaws', ...fields }).printing.id).toBe(
    WORKS[0].printings[0].id,
  );
});

test('an advance is the work’s teaser', () => {
  expect(resolveEntry({ title: 'Jaws', edition: 'Advance' }).printing.id).toBe(
    WORKS[0].printings[2].id,
  );
});

test('a recalled advance is the work’s recalled printing', () => {
  expect(
    resolveEntry({ title: 'Jaws', edition: 'Recalled advance' }).printing.id,
  ).toBe(WORKS[0].printings[3].id);
});

test('a British 30x40 is the quad', () => {
  expect(
    resolveEntry({ title: 'Jaws', edition: 'UK', sizeLabel: '30x40' }).printing,
  ).toMatchObject({ variantKey: '', sizeKey: 'british quad' });
});

test('a shop size is not a priced old original of unknown size', () => {
  const work = buildWork({
    title: 'Hold Fast',
    kind: 'other',
    year: 1939,
    printings: [{ guidePriceCents: 14_000_00 }],
  });
  const description = parseDescription({
    title: work.title,
    sizeLabel: '11x17',
  });
  expect(
    resolveUserIdentity(description, [work], USER_ID).printing.guidePriceCents,
  ).toBeNull();
});

test('a size that is off by an inch is the known size', () => {
  expect(
    resolveEntry({ title: 'BG-900', sizeLabel: '14 x 20.6' }).printing.sizeKey,
  ).toBe('14x20');
});

test.each([
  ['a standard format is public', 'Insert', null],
  ['an unknown format is private', '8x10', USER_ID],
])('%s', (_name, sizeLabel, expected) => {
  expect(resolveEntry({ title: 'Jaws', sizeLabel }).printing.ownerId).toBe(
    expected,
  );
});

test.each(WORKS)(
  'each printing of $title ($year) resolves from its own text',
  work => {
    const printings = listPrintings(work);
    const resolvedIds = printings.map(
      ({ year, edition, sizeLabel }) =>
        resolveEntry({
          title: work.title,
          workId: work.id,
          year,
          edition,
          sizeLabel,
        }).printing.id,
    );
    expect(resolvedIds).toEqual(printings.map(printing => printing.id));
  },
);
