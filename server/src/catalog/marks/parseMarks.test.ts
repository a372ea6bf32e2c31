import { parseMarks } from './parseMarks';

test.each([
  ['R72/210', { type: 'nss_number', year: 1972, isRerelease: true }],
  ['LITHO IN U.S.A. R-63/14', { text: 'R-63/14', year: 1963 }],
  ['R820106', { type: 'nss_number', year: 1982, isRerelease: true }],
  ['78OO12', { text: '780012', year: 1978, isRerelease: false }],
  ['PLANET VESPER 56/214', { type: 'fraction', text: '56/214' }],
  ['48 / 200', { type: 'fraction', numerator: 48, denominator: 200 }],
  ['Copyright 194l', { type: 'copyright', text: '© 1941' }],
  ['C1977, 1993', { type: 'copyright', year: 1993 }],
  ['2OlO Copper Heron Press', { type: 'copyright', text: '2010', year: 2010 }],
  ['REPRINT', { type: 'reproduction_word', text: 'REPRINT' }],
  ['THISISAREPRODUCTION', { type: 'reproduction_word' }],
  ['Reproduction. All rights reserved', { type: 'reproduction_word' }],
  ['Reprint. Unauthorized copying is prohibited.', { text: 'Reprint' }],
  ['A Meridian Re-Release', { type: 'rerelease_word', text: 'Re-Release' }],
  ['AN M-G-M MASTERPIECE\nREPRINT', { type: 'rerelease_word' }],
  ['PORTALPUBLICATIONS LTD', { type: 'publisher' }],
  ['0 17681 04526 3', { type: 'barcode', year: 1974 }],
  ['5 780012 304717', { type: 'barcode' }],
  ['Visit www.lobbyprints.com', { text: 'www.lobbyprints.com', year: 1994 }],
  ['Sausalito,CA94965', { type: 'postal_code', year: 1963 }],
  ['New York, N.Y. 10019-4201', { type: 'postal_code', year: 1983 }],
  ['Mississauga, Ontario L5T 2J8', { text: 'L5T 2J8', year: 1971 }],
  ['Leicester LE19 1WZ, UK', { type: 'postal_code', text: 'LE19 1WZ' }],
  ['BG-105', { code: 'BG-105', printingNumber: null }],
  ['FD 5(2)', { code: 'FD-5', printingNumber: 2 }],
  ['BG-105-RP-2', { code: 'BG-105', printingNumber: 2 }],
  ['The Family Dog No. 26-3', { code: 'FD-26', printingNumber: 3 }],
  ['Second printing', { type: 'printing_number', printingNumber: 2 }],
  ['One Sheet Style "C"', { type: 'style', letter: 'c' }],
])('parses one mark from %j', (text, expected) => {
  expect(parseMarks([text])).toMatchObject([expected]);
});

test.each([
  ['a short warning', 'No reproduction allowed'],
  ['a wrapped warning', 'Reproduction of the artwork\nis strictly prohibited'],
  ['a warning that starts a line above', 'Unauthorized\nreproduction'],
  ['a warning whose end is cut off', 'Reproduction in whole or in'],
  ['a French warning', 'Reproduction interdite'],
  ['joined words', 'THESE POSTERS WEREPRINTEDINU.S.A.'],
  ['a joined credit', 'AN ASTROLUX PICTUREPRODUCTION, A PICTURERELEASE'],
  ['a facsimile signature', 'Facsimile signature'],
  ['a full date', 'Friday 6/14/69'],
  ['a list of years', '1977197819791980'],
  ['a telephone number', 'Tickets 415-555-0134'],
  ['a house number', '1985 Market Street, Bay Ticket Company'],
  ['a lithographer’s job number', 'Morgan Litho Co. 23415 Ohio 17302'],
  ['a number beside a hall’s name', 'Bill Graham Civic Auditorium #12-3'],
  ['a number with a doubtful digit', 'R6?/214'],
])('parses no mark from %s', (_description, text) => {
  expect(parseMarks([text])).toEqual([]);
});

test('a warning does not reach into another paragraph', () => {
  expect(parseMarks(['Reprint', 'Copying is prohibited'])).toHaveLength(1);
});

test('a mark that two passes read is listed once', () => {
  expect(parseMarks(['R79/120', 'R 79/120'])).toHaveLength(1);
});
