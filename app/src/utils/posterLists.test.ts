import { createPoster } from '../../../test/app/support/builders';
import { listTags, sortPosters } from './posterLists';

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

test('titles sort without their article, case and accents', () => {
  const titles = ['The Birds', 'Éclair', 'jaws', 'A Star Is Born'];
  const posters = titles.map(title => createPoster({ title })).reverse();
  expect(sortPosters(posters, 'title').map(({ title }) => title)).toEqual(
    titles,
  );
});
