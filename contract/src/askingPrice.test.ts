import { judgeAskingPrice } from './askingPrice';

function judge(dollars, { isConfirmed = false, ...fields } = {}) {
  const valuation = {
    estimate: { fairCents: 1_345_00 },
    verdictInterval: { lowCents: 1_000_40, highCents: 1_800_00 },
    printings: ['original', 'rerelease', 'reproduction'].map(type => ({
      id: type,
      type,
    })),
    printingId: 'original',
    ...fields,
  };
  return judgeAskingPrice(dollars * 100, valuation, isConfirmed);
}

test.each([
  [999, 'below', 'up'],
  [1_000, 'within', 'up'],
  [1_800, 'within', 'up'],
  [1_801, 'above', 'down'],
])(
  'places $%d for a confirmed original %s the interval',
  (dollars, position, tone) => {
    expect(judge(dollars, { isConfirmed: true })).toMatchObject({
      position,
      tone,
    });
  },
);

test('warns of a price far below an unconfirmed original', () => {
  expect(judge(150)).toEqual({
    position: 'warning',
    tone: 'caution',
    headline: '89% below an original',
    detail: 'Priced like a reproduction',
  });
});

test('warns of half the value even within a wide interval', () => {
  const verdictInterval = { lowCents: 300_00, highCents: 6_000_00 };
  expect(judge(600, { verdictInterval }).position).toBe('warning');
});

test('warns of a price far below an unconfirmed re-release', () => {
  expect(judge(150, { printingId: 'rerelease' }).headline).toBe(
    '89% below a re-release',
  );
});

test.each([150, 900, 1_345])(
  'never approves $%d for an unconfirmed original',
  dollars => {
    expect(judge(dollars).tone).toBe('caution');
  },
);

test('calls a far lower price low once the printing is confirmed', () => {
  expect(judge(150, { isConfirmed: true })).toMatchObject({
    headline: 'Low price',
    detail: '89% below fair value',
  });
});

test('does not warn of a cheap reproduction', () => {
  expect(judge(150, { printingId: 'reproduction' }).position).toBe('below');
});

test('qualifies a high price for a presumed reproduction', () => {
  expect(judge(9_000, { printingId: 'reproduction' })).toMatchObject({
    tone: 'caution',
    headline: 'High price, if a reproduction',
  });
});

test('gives no verdict without a sale of the work', () => {
  expect(judge(150, { verdictInterval: null })).toBeNull();
});
