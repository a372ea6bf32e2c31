import { addDays, isoDateSchema } from '@foldline/contract';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { RowError } from '../report';
import { createDateParser, detectDateOrder } from './date';

const TODAY = '2027-01-08';
const FUZZ_OPTIONS = { seed: 1, numRuns: 300 };
const parseDate = createDateParser('mdy', TODAY);

test.each([
  '2026-09-04',
  '2026/9/4',
  '2026-09-04T23:30:00-08:00',
  '20260904',
  '202609041830',
  '9/4/2026',
  '09/04/26 6:30 PM',
  'Sep-04-26',
  'Sept. 4, 2026',
  'Friday, September 4th, 2026',
  '4 SEP 2026',
  '04-Sep-26',
  '46269',
])('reads %p', text => {
  expect(parseDate(text)).toBe('2026-09-04');
});

test.each([
  '2026-02-30',
  '2026',
  'Sep 2026',
  '13/13/2026',
  '1250',
  'yesterday',
])('refuses %p', text => {
  expect(() => parseDate(text)).toThrow(`"${text}" is not a date`);
});

test('does not guess an unknown date order', () => {
  expect(() => createDateParser(undefined, TODAY)('01/02/2026')).toThrow(
    '--date-order',
  );
});

test('refuses a future date', () => {
  expect(() => parseDate('2027-01-09')).toThrow('is in the future');
});

test.each([
  ['1/31/2026', 'mdy'],
  ['31.01.2026', 'dmy'],
  ['01/02/2026', 'ambiguous'],
  ['02/02/2026', null],
  ['2026-01-02', null],
])('%p shows the date order %p', (text, expected) => {
  expect(detectDateOrder(text)).toBe(expected);
});

test.each([
  ['M/d/yyyy', 'mdy'],
  ['MMM-dd-yy', 'mdy'],
  ['EEE, MMMM do, yyyy', 'mdy'],
  ['dd.MM.yy', 'dmy'],
  ['d MMM yyyy HH:mm', 'dmy'],
])('reads back any date formatted as %s', (pattern, order) => {
  fc.assert(
    fc.property(fc.nat(15_000), daysAgo => {
      const date = addDays(TODAY, -daysAgo);
      return (
        createDateParser(order, TODAY)(format(`${date}T12:00`, pattern)) ===
        date
      );
    }),
    FUZZ_OPTIONS,
  );
});

test('any text gives a valid past date or a RowError', () => {
  const part = fc.oneof(
    fc.nat(40),
    fc.nat(70_000),
    fc.constantFrom('Feb', '2024', ''),
  );
  const dateLikeText = fc
    .tuple(fc.array(part, { maxLength: 4 }), fc.constantFrom(...'/-. :'))
    .map(([parts, separator]) => parts.join(separator));
  fc.assert(
    fc.property(fc.oneof(dateLikeText, fc.string({ unit: 'binary' })), text => {
      try {
        const date = parseDate(text);
        return isoDateSchema.safeParse(date).success && date <= TODAY;
      } catch (error) {
        return error instanceof RowError;
      }
    }),
    { ...FUZZ_OPTIONS, numRuns: 1_000 },
  );
});
