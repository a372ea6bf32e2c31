import { NO_COPY_DETAILS } from '@foldline/contract';
import { buildWork } from '../../../test/catalog/works';
import { isAutographed, parseCopyDetails } from './copyDetails';

test.each([
  ['Original, linen-backed', 'movie', { backing: 'linen' }],
  [
    'Signed by Lenore Quist, framed',
    'movie',
    { isSigned: true, signedBy: 'Lenore Quist', frame: 'Framed' },
  ],
  ['Unsigned, unframed, unrestored', 'movie', {}],
  ['Signed in the plate', 'art', {}],
  ['48/200', 'music', { copyNumber: '48/200' }],
  ['48/200', 'movie', {}],
])('%p on a %s poster states %j', (edition, kind, expected) => {
  expect(parseCopyDetails(edition, kind)).toEqual(expected);
});

test.each([
  ['Signed', 'movie', true],
  ['Signed', 'art', false],
  ['Signed', 'music', true],
  ['Signed 48/200', 'music', false],
  ['Signed by Mara Voss', 'music', false],
  ['Signed by Pale Antenna, 48/200', 'music', true],
])('%p on a %s poster is an autograph: %p', (edition, kind, expected) => {
  const work = buildWork({
    title: 'Pale Antenna',
    kind,
    credits: ['Pale Antenna', 'Mara Voss'],
  });
  const copy = { ...NO_COPY_DETAILS, ...parseCopyDetails(edition, kind) };
  expect(isAutographed(copy, work)).toBe(expected);
});
