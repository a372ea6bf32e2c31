import { createAlphabet } from './alphabet';
import { decodeFrames } from './decodeFrames';

const DICTIONARY = ['A', 'a', 'É', 'L', '&', '口'];
const CLASS_NAMES = ['blank', ...DICTIONARY, 'space'];
const ALPHABET = createAlphabet(`${DICTIONARY.join('\n')}\n`);

function decode(...frames) {
  const output = frames.flatMap(frame =>
    ALPHABET.map(({ index }) => frame[CLASS_NAMES[index]] ?? 0),
  );
  return decodeFrames(Float32Array.from(output), ALPHABET);
}

test('gives the position of each letter in the crop', () => {
  expect(
    decode({ blank: 1 }, { A: 1 }, { blank: 1 }, { L: 1 }).positions,
  ).toEqual([0.375, 0.875]);
});

test('repeats a letter only across a blank', () => {
  expect(
    decode({ A: 1 }, { A: 1 }, { L: 1 }, { blank: 1 }, { L: 1 }).text,
  ).toBe('ALL');
});

test('prefers a Latin letter to a likelier Chinese character', () => {
  expect(decode({ 口: 0.7, A: 0.3 }).text).toBe('A');
});

test('inserts a space that ranks below the blank', () => {
  expect(decode({ A: 1 }, { blank: 0.9, space: 0.1 }, { L: 1 }).text).toBe(
    'A L',
  );
});

test('omits a space that is faint beside the others of the line', () => {
  const transcript = decode(
    { A: 1 },
    { blank: 0.95, space: 0.05 },
    { L: 1 },
    { space: 1 },
    { A: 1 },
  );
  expect(transcript.text).toBe('AL A');
});

test('folds case and accents in the distribution of a letter', () => {
  expect(decode({ A: 0.5, a: 0.25, É: 0.25 }).distributions).toEqual([
    { a: 0.75, e: 0.25 },
  ]);
});

test('gives an ampersand the distributions of "and"', () => {
  expect(decode({ '&': 1 }).distributions).toEqual([
    { a: 1 },
    { n: 1 },
    { d: 1 },
  ]);
});
