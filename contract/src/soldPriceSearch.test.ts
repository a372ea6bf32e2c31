import { getSoldPriceQuery, getSoldPriceSearches } from './soldPriceSearch';

const JAWS = {
  title: 'Jaws',
  kind: 'movie',
  year: 1975,
  sizeLabel: 'One sheet 27x41',
};

test.each([
  [JAWS, 'Jaws 1975 original one sheet poster'],
  [
    { ...JAWS, year: 1979, printingType: 'rerelease' },
    'Jaws 1979 one sheet poster',
  ],
  [{ ...JAWS, printingType: 'reproduction' }, 'Jaws reprint poster'],
  [{ ...JAWS, sizeLabel: '24 x 36' }, 'Jaws 1975 original poster'],
  [
    { title: 'Pale Antenna, Portland', kind: 'music', year: null },
    'Pale Antenna Portland original poster',
  ],
  [
    { title: 'Job', kind: 'art', year: 1896, credits: ['Alphonse Mucha'] },
    'Alphonse Mucha Job 1896 original poster',
  ],
  [
    { title: 'Tour -Live "Again" (Red)', kind: 'music', year: null },
    'Tour Live Again Red original poster',
  ],
])('the query for %j is "%s"', (subject, query) => {
  expect(getSoldPriceQuery(subject)).toBe(query);
});

test('a title stays one parameter of each address', () => {
  const subject = { title: 'Tom & Zoë #2', kind: 'other', year: null };
  const [ebay, archive] = getSoldPriceSearches(subject).map(({ url }) =>
    Object.fromEntries(new URL(url).searchParams),
  );
  const query = 'Tom & Zoë #2 original poster';
  expect(ebay).toMatchObject({ _nkw: query, LH_Sold: '1' });
  expect(archive).toEqual({ keyword: query, status: 'archive' });
});
