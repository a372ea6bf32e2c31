import { buildWork } from '../../../test/catalog/works';
import { preselectPrinting } from './preselect';

const WORK = buildWork({
  title: 'Harbor of Glass',
  printings: [
    { year: 1979, edition: 'Re-release' },
    { sizeLabel: 'Lobby card' },
  ],
});
const NO_HINTS = {
  aspectRatio: null,
  type: null,
  year: null,
  borderText: null,
};

function preselectWith(hints) {
  return preselectPrinting(WORK, { ...NO_HINTS, ...hints }, null);
}

test.each([
  ['no evidence', {}, 'original', 1975, 'one sheet'],
  ['a tall sheet', { aspectRatio: 14 / 36 }, 'original', 1975, 'insert'],
  [
    'a shape that no format has',
    { aspectRatio: 1 },
    'original',
    1975,
    'one sheet',
  ],
  [
    'a first-release number',
    { type: 'original', year: 1975 },
    'original',
    1975,
    'one sheet',
  ],
  [
    'a known R number',
    { type: 'rerelease', year: 1979 },
    'rerelease',
    1979,
    'one sheet',
  ],
  [
    'an unknown R number',
    { type: 'rerelease', year: 1983 },
    'rerelease',
    1983,
    'one sheet',
  ],
  [
    'the copyright year of a re-release',
    { year: 1979 },
    'rerelease',
    1979,
    'one sheet',
  ],
  ['a later copyright year', { year: 1998 }, 'reproduction', null, null],
  [
    'a reprint mark',
    { type: 'reproduction', aspectRatio: 14 / 36 },
    'reproduction',
    null,
    null,
  ],
])(
  '%s preselects the expected printing',
  (_name, hints, type, year, sizeKey) => {
    expect(preselectWith(hints).printing).toMatchObject({
      type,
      year,
      sizeKey,
    });
  },
);

test('the evidence quotes the border', () => {
  const hints = { type: 'rerelease', year: 1979, borderText: 'R79/120' };
  expect(preselectWith(hints).evidence).toBe('The border reads “R79/120”.');
});
