import { createPoster } from '../../../test/app/support/builders';
import { createPosterSearch, listTags, sortPosters } from './posterLists';

const blank = createPoster({
  title: 'Untitled',
  year: null,
  currentValueCents: null,
  tags: ['linen'],
});
const detailed = createPoster({
  title: 'Dock Street',
  year: 1950,
  currentValueCents: 0,
  tags: ['framed', 'linen'],
  seller: 'Café Roux',
  notes: 'Gran’s gift',
});

test.each(['value', 'year'] as const)(
  'a poster without a %s sorts last',
  order => {
    expect(sortPosters([blank, detailed], order)).toEqual([detailed, blank]);
  },
);

test('tags are listed by frequency', () => {
  expect(listTags([blank, detailed])).toEqual(['linen', 'framed']);
});

test.each(['DOCK', 'framed', 'cafe', "gran's", 'linen street'])(
  'the query %j finds the poster',
  query => {
    expect(createPosterSearch([blank, detailed])(query)).toEqual([detailed]);
  },
);

test('a query is text, not a pattern', () => {
  expect(createPosterSearch([blank, detailed])('.*')).toEqual([]);
});
