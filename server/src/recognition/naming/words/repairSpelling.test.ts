import { createLines, LARGE } from '../../../../../test/recognition/textLines';
import { repairSpelling } from './repairSpelling';

const createLine = text => createLines([text, LARGE])[0];

test.each([
  ['a stray space', 'BOTAN ICAL GARDEN', 'BOTANICAL GARDEN'],
  ['spaced letters', 'L I B R A R Y', 'LIBRARY'],
  ['a lost space', 'VISIT THEAQUARIUM', 'VISIT THE AQUARIUM'],
  ['a letter that looks like another', 'SAEETY FIRST', 'SAFETY FIRST'],
  ['a misreading that the word list holds', 'IOOK OUT', 'LOOK OUT'],
  ['two letters of a long word', 'WQNDEREUL', 'WONDERFUL'],
  ['a cut-off first letter', 'ATIONAL PARKS', 'NATIONAL PARKS'],
  ['a cut-off last letter', 'ANNUAL FESTIVA', 'ANNUAL FESTIVAL'],
  ['digits for letters and letters for digits', '0CT0BER 2O22', 'OCTOBER 2022'],
])('repairs %s', (_, text, expected) => {
  expect(repairSpelling(createLine(text)).toUpperCase()).toBe(expected);
});

test.each([
  ['two common words', 'A WAY OUT'],
  ['a compound name', 'THE MARROWGATE CIPHER'],
  ['a contraction', "IT'S TOP SECRET"],
  ['an initial', 'JOHN S. SMITH'],
  ['another language', 'DET BLANKA VATTNET'],
])('leaves %s as read', (_, text) => {
  expect(repairSpelling(createLine(text))).toBe(text);
});

test("takes OCR's second choice of a letter when that spells a word", () => {
  const line = createLine('BRIDXE');
  line.distributions[4] = { x: 0.6, g: 0.3 };
  expect(repairSpelling(line)).toBe('bridge');
});

test('drops a doubtful first letter when the rest is a word', () => {
  const line = createLine('THARVEST');
  line.distributions[0] = { t: 0.8 };
  expect(repairSpelling(line)).toBe('harvest');
});
