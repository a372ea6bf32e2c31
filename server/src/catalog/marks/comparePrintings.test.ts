import { buildWork } from '../../../../test/catalog/works';
import { getPrintingLabel } from '../printingLabels';
import { listPrintings } from '../printings';
import { comparePrintings, describeConflict } from './comparePrintings';
import { interpretMarks } from './interpretMarks';
import { parseMarks } from './parseMarks';
import { describeSize, listSizeOptions } from './sizeCheck';

const CURRENT_YEAR = 2026;
const FILM = buildWork({
  title: 'Planet Vesper',
  year: 1956,
  printings: [
    {},
    { edition: 'Style B' },
    { year: 1963, edition: 'Re-release' },
  ],
});
const CONCERT = buildWork({
  title: 'Pale Antenna (BG-105)',
  kind: 'music',
  year: 1968,
  printings: [
    { sizeLabel: '14x21' },
    { edition: 'Second printing', sizeLabel: '14x21' },
  ],
});
const ONE_SHEET = { width: 27, height: 41, unit: 'in' };
const ORIGINAL = 'Original · One sheet 27x41';

function interpretText(work, text) {
  return interpretMarks(parseMarks([text]), work, CURRENT_YEAR);
}

function checkCopy(work, text, size = null) {
  const observations = { findings: interpretText(work, text), size };
  const listed = listPrintings(work);
  const { newPrintings, suggestion } = comparePrintings(
    { work, printing: listed[0] },
    observations,
    null,
  );
  const printings = listPrintings({
    ...work,
    printings: [...work.printings, ...newPrintings],
  });
  return {
    suggestion: getPrintingLabel(suggestion, printings),
    fitting: printings
      .filter(printing => describeConflict(printing, observations) === null)
      .map(printing => getPrintingLabel(printing, printings)),
  };
}

test.each([
  ['', [ORIGINAL, 'Style B', '1963 re-release']],
  ['56/214', [ORIGINAL, 'Style B']],
  ['56/214 Style B', ['Style B']],
  ['R63/214', ['1963 re-release']],
  ['R71/88', ['1971 re-release']],
  ['63/214', ['1963 re-release']],
  ['New York, NY 10019', ['1963 re-release']],
  ['56/214 © 1994', []],
  ['56/214 Portal Publications', []],
  ['0 17681 04526 3', []],
])('a one sheet marked %j fits %j and the reproduction', (text, expected) => {
  expect(checkCopy(FILM, text, ONE_SHEET).fitting).toEqual([
    ...expected,
    'Reproduction',
  ]);
});

test.each([
  ['BG-105', ['Original', 'Second printing']],
  ['BG-105-1', ['Original', 'Second printing']],
  ['BG-105-2', ['Second printing']],
  ['BG-105(3)', ['Third printing']],
  ['BG-106-2', ['Original', 'Second printing']],
  ['San Francisco, CA 94115', ['Original', 'Second printing']],
  ['www.lobbyprints.com', []],
])(
  'a concert poster marked %j fits %j and the reproduction',
  (text, expected) => {
    expect(checkCopy(CONCERT, text).fitting).toEqual([
      ...expected,
      'Reproduction',
    ]);
  },
);

test.each([
  [{ width: 36, height: 14, unit: 'in' }, 'Original · Insert 14x36'],
  [{ width: 35.5, height: 91, unit: 'cm' }, 'Original · Insert 14x36'],
  [{ width: 40, height: 60, unit: 'in' }, 'Original · 40x60'],
  [{ width: 24, height: 36, unit: 'in' }, 'Reproduction'],
])('the size %j suggests %s', (size, expected) => {
  expect(checkCopy(FILM, '', size).suggestion).toBe(expected);
});

test('a known re-release is offered in the measured format', () => {
  const insert = { width: 14, height: 36, unit: 'in' };
  expect(checkCopy(FILM, 'R63/214', insert).suggestion).toBe(
    '1963 re-release · Insert 14x36',
  );
});

test('a later date alone suggests the reproduction, not a later re-release', () => {
  expect(checkCopy(FILM, '© 1960').suggestion).toBe('Reproduction');
});

test('48/200 is a copy number on a concert poster', () => {
  expect(interpretText(CONCERT, '48/200')).toMatchObject([
    { copyNumber: '48/200' },
  ]);
});

test('48/200 is an NSS number on a film poster', () => {
  const [finding] = interpretText(
    buildWork({ title: 'Tide', year: 1948 }),
    '48/200',
  );
  expect(finding.meaning).toContain('NSS number is from 1948');
  expect(finding.copyNumber).toBeUndefined();
});

test.each(['10/31', '14/15'])('the date %s is no copy number', text => {
  expect(interpretText(CONCERT, text)).toEqual([]);
});

test('the size options are the work’s formats, then the usual reprint size', () => {
  expect(listSizeOptions(CONCERT)).toMatchObject([
    { width: 14, height: 21 },
    { width: 24, height: 36 },
  ]);
});

test.each([
  [27, 40, /usually 27×41/],
  [24, 36, /common size for reprints/],
  [19, 33, /No printing that we know/],
])('the size %i x %i gets a warning', (width, height, expected) => {
  expect(describeSize({ width, height, unit: 'in' }, FILM)).toMatch(expected);
});

test('the size of an original gets no warning', () => {
  expect(describeSize(ONE_SHEET, FILM)).toBeNull();
});
