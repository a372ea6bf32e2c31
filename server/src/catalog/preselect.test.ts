import { buildWork } from '../../../test/catalog/works';
import { parseMarks } from './marks/parseMarks';
import { preselectPrinting } from './preselect';

const CURRENT_YEAR = 2026;
const WORK = buildWork({
  title: 'Harbor of Glass',
  printings: [
    { year: 1979, edition: 'Re-release' },
    { sizeLabel: 'Lobby card' },
  ],
});
const ORIGINAL = { type: 'original', year: 1975, sizeKey: 'one sheet' };
const REPRODUCTION = { type: 'reproduction', year: null, sizeKey: null };

function preselectWith({ text = '', aspectRatio = null, work = WORK }) {
  const hints = { aspectRatio, marks: parseMarks([text]) };
  return preselectPrinting(work, hints, null, CURRENT_YEAR);
}

test.each([
  ['', ORIGINAL],
  ['75/155', ORIGINAL],
  ['Copyright 1976', ORIGINAL],
  ['Copyright 2075', ORIGINAL],
  ['R49/12', ORIGINAL],
  ['87/150', ORIGINAL],
  ['No reproduction allowed', ORIGINAL],
  ['Reproduction of the artwork\nis strictly prohibited', ORIGINAL],
  ['An MGM Masterpiece Reprint', { type: 'rerelease', year: 1979 }],
  ['R79/120', { type: 'rerelease', year: 1979, sizeKey: 'one sheet' }],
  ['R830042', { type: 'rerelease', year: 1983, sizeKey: 'one sheet' }],
  ['Copyright 1979', { type: 'rerelease', year: 1979 }],
  ['Copyright 1975, © 1998', REPRODUCTION],
  ['R79/120 © 1998', REPRODUCTION],
  ['R79/120 Reprint', REPRODUCTION],
  ['www.lobbyprints.com', REPRODUCTION],
])('the border %j preselects %j', (text, expected) => {
  expect(preselectWith({ text }).printing).toMatchObject(expected);
});

test.each([
  ['a tall sheet', 14 / 36, 'insert'],
  ['a shape that no format has', 1, 'one sheet'],
])('%s preselects the expected format', (_name, aspectRatio, sizeKey) => {
  expect(preselectWith({ aspectRatio }).printing).toMatchObject({
    ...ORIGINAL,
    sizeKey,
  });
});

test('a reprint mark outweighs the shape', () => {
  const { printing } = preselectWith({ text: 'Reprint', aspectRatio: 14 / 36 });
  expect(printing).toMatchObject(REPRODUCTION);
});

test.each([
  ['Death Race 2000', 'DEATH RACE 2000 New World Pictures'],
  ['The Reproduction', 'THE REPRODUCTION'],
])('the title %s is no mark', (title, text) => {
  const { printing } = preselectWith({ text, work: buildWork({ title }) });
  expect(printing).toMatchObject(ORIGINAL);
});

test('the evidence quotes the border', () => {
  expect(preselectWith({ text: 'Copyright 1979. R79/120' }).evidence).toBe(
    'The border reads “R79/120”.',
  );
});
