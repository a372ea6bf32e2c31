import { createPoster } from '../../../test/app/support/builders';
import { createPosterSearch } from './posterSearch';

const other = createPoster({
  title: 'The Atomic Kid',
  year: 1954,
  sizeLabel: null,
  credits: [],
  tags: ['linen'],
});
const poster = createPoster({
  title: 'Spider-Man: No Way Home',
  year: 2021,
  sizeLabel: 'One sheet 27x40',
  credits: ['Willem Dafoe'],
  signedBy: 'Zendaya',
  location: 'Tube B-12',
  tags: ['framed', 'linen'],
  seller: 'Café Roux & Sons',
  notes: 'Gran’s gift',
});
const searchPosters = createPosterSearch([other, poster]);

test.each([
  'SPIDERMAN',
  'spider man',
  'spider-man',
  'nowayhome',
  '2021',
  '2020s',
  'dafoe',
  'zendaya',
  'one sheet',
  '27" × 40"',
  'tube b12',
  'framed',
  'cafe roux and sons',
  "gran's",
  'linen home',
])('the query %j finds the poster', query => {
  expect(searchPosters(query)).toEqual([poster]);
});

test('a word does not match from the middle of one word into the next', () => {
  expect(searchPosters('heat')).toEqual([]);
});

test('a blank query finds every poster', () => {
  expect(searchPosters(' ')).toEqual([other, poster]);
});

test('a query is text, not a pattern', () => {
  expect(searchPosters('.*')).toEqual([]);
});
