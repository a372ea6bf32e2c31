import { fitTitle, getMonogram } from './fitTitle';

test.each([
  ['King Kong', 'KK'],
  ['The Godfather', 'GO'],
  ['Rain on Calloway Pier', 'RC'],
  ['M', 'M'],
  ['七人の侍', '七人'],
  ['%', ''],
])('the monogram of %p is %p', (title, expected) => {
  expect(getMonogram(title)).toBe(expected);
});

test('a title of 200 characters is cut rather than made illegible', () => {
  expect(fitTitle('WORD '.repeat(40), 90, 50)).toMatchObject({
    fontSize: 9,
    lineCount: 4,
  });
});
