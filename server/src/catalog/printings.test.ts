import { buildWork } from '../../../test/catalog/works';
import { getPrintingLabel } from './printingLabels';
import { listPrintings } from './printings';

function listLabels(fields) {
  const printings = listPrintings(
    buildWork({ title: 'Harbor of Glass', ...fields }),
  );
  return printings.map(printing => getPrintingLabel(printing, printings));
}

test('a film has the formats of its era, then its later printings', () => {
  const printings = [
    { year: 1985, edition: 'Re-release' },
    { edition: 'Teaser' },
  ];
  expect(listLabels({ year: 1982, printings })).toEqual([
    'Original · One sheet 27x41',
    'Original · Insert 14x36',
    'Original · Half sheet 22x28',
    'Original · Lobby card 11x14',
    'Teaser',
    '1985 re-release',
    'Reproduction',
  ]);
});

test.each([{ year: 2005 }, { kind: 'music' }, { kind: 'art', printings: [] }])(
  'a work with %j offers an original and a reproduction',
  fields => {
    expect(listLabels(fields)).toEqual(['Original', 'Reproduction']);
  },
);
