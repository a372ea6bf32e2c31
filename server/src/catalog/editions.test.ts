import { parseEdition } from './editions';
import { getEditionLabel } from './printingLabels';

const EDITIONS = [
  [' ', null, ''],
  ['Original release', 'original', ''],
  ['First printing', 'original', ''],
  ['OP-1', 'original', ''],
  ['1st', 'original', ''],
  ['Original (1975)', 'original', ''],
  ['1975 original U.S. release', 'original', ''],
  ['Original edition of 2000', 'original', ''],
  ['Original, linen-backed', 'original', ''],
  ['Original, from the Rialto’s attic', 'original', ''],
  ['Original, not a reprint', 'original', ''],
  ['Regular edition', null, ''],
  ['US one sheet', null, ''],
  ['Signed by Dawn French', null, ''],
  ['Signed and numbered 48/200', null, ''],
  ['Double-sided, rolled, near mint', null, ''],
  ['Folded version', null, ''],
  ['Folded, pinholes in the corners', null, ''],
  ['VG', null, ''],
  ['2-sided', null, ''],
  ['Not sure', null, ''],
  ['N/A', null, ''],
  ['Copy 12/200, signed', null, ''],
  ['Original, bought in France', 'original', ''],
  ['World’s Fair edition', null, 'worlds fair'],
  ['UK original', 'original', 'british'],
  ['Original teaser', 'original', 'teaser'],
  ['Original blue version', 'original', 'blue version'],
  ['Recalled one sheet', null, 'recalled'],
  ['Kraft paper, signed', null, 'kraft paper'],
  ['US re-release', 'rerelease', ''],
  ['1979 reissue', 'rerelease', ''],
  ['R79', 'rerelease', ''],
  ['Masterpiece Reprint', 'rerelease', ''],
  ['Re-release, Style B', 'rerelease', 'style b'],
  ['Second', 'rerelease', 'printing 2'],
  ['Second printing (reprint)', 'rerelease', 'printing 2'],
  ['RP-2', 'rerelease', 'printing 2'],
  ['25th Anniversary', 'rerelease', '25th anniversary'],
  ['Reprint', 'reproduction', ''],
  ['Copy', 'reproduction', ''],
  ['Modern copy', 'reproduction', ''],
  ['Modern print', 'reproduction', ''],
  ['Bought as a reprint', 'reproduction', ''],
  ['Original reproduction', 'reproduction', ''],
];

test.each(EDITIONS)(
  '%p has the type %p and the variant %p',
  (text, type, variantKey) => {
    expect(parseEdition(text)).toMatchObject({ type, variantKey });
  },
);

test.each(EDITIONS)(
  'the label for %p maps back to its keys',
  (_text, statedType, variantKey) => {
    const type = statedType ?? 'original';
    const parsed = parseEdition(getEditionLabel({ type, variantKey }));
    expect([parsed.type ?? 'original', parsed.variantKey]).toEqual([
      type,
      variantKey,
    ]);
  },
);

test.each([
  ['R79', 1979],
  ['R03', 2003],
  ['1982 re-release', 1982],
  ['Original (1975)', 1975],
  ['Edition of 2000', null],
  ['Signed in 1998', null],
  ['Original signed in 1998', null],
  ['Original, bought 1998', null],
  ['Re-release', null],
])('%p states the year %p', (text, expected) => {
  expect(parseEdition(text).year).toBe(expected);
});

test('an edition can state the format', () => {
  expect(parseEdition('Original insert').sizeKey).toBe('insert');
});

test.each([
  ['Original?', true],
  ['Probably original', true],
  ['Original, unverified', true],
  ['Original', false],
])('%p has isUncertain %p', (text, expected) => {
  expect(parseEdition(text).isUncertain).toBe(expected);
});
