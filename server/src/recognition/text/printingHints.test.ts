import {
  createLines,
  LARGE,
  SMALL,
} from '../../../../test/recognition/textLines';
import { getPrintingHints } from './printingHints';

function listMarkTexts(posterLines, borderLines = []) {
  return getPrintingHints(posterLines, borderLines, null).marks.map(
    ({ text }) => text,
  );
}

test('combines the border with the small print elsewhere', () => {
  expect(
    listMarkTexts(
      createLines(['Copyright 1972', SMALL]),
      createLines(['R72/210', SMALL]),
    ),
  ).toEqual(['R72/210', '© 1972']);
});

test('ignores a word in the headline', () => {
  expect(listMarkTexts(createLines(['REPRODUCTION', LARGE]))).toEqual([]);
});

test('joins a warning that wraps over two lines, in any order of reading', () => {
  const lines = createLines(
    ['Reproduction of the artwork', SMALL],
    ['is prohibited', SMALL],
  );
  expect(listMarkTexts(lines.toReversed())).toEqual([]);
});

test('keeps distant lines apart', () => {
  const lines = createLines(
    ['Copying is prohibited', SMALL],
    ['JAWS', LARGE],
    ['Reprint', SMALL],
  );
  expect(listMarkTexts(lines)).toEqual(['Reprint']);
});

test('ignores a number with a doubtful digit', () => {
  const lines = createLines(['R72/210', SMALL]);
  lines[0].distributions[2] = { 2: 0.5, 7: 0.45 };
  expect(listMarkTexts(lines)).toEqual([]);
});

test('a zero that may be the letter O is not doubtful', () => {
  const lines = createLines(['R70/21', SMALL]);
  lines[0].distributions[2] = { 0: 0.5, o: 0.45 };
  expect(listMarkTexts(lines)).toEqual(['R70/21']);
});
