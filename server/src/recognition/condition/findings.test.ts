import { listFindings } from './findings';

const CREASE = { type: 'crease', position: { x: 0.5, y: 0.5 }, extent: 0.15 };
const TEAR = { type: 'tear', position: { x: 0, y: 0.5 }, extent: 0.3 };

test.each([
  ['stain', 0.2, 0.1, 0.1, 'A stain near the top left'],
  ['stain', 0.9, 0.5, 0.3, 'A large stain near the right side'],
  ['crease', 0.5, 0.5, 0.5, 'A long crease near the center'],
  ['tear', 0.2, 0.99, 0.1, 'A tear from the bottom edge'],
  ['tear', 0.01, 0.2, 0.3, 'A long tear from the left edge'],
  ['missing_corner', 1, 1, 0.1, 'Paper loss at the bottom right corner'],
])('describes a %s at (%d, %d)', (type, x, y, extent, description) => {
  expect(listFindings([{ type, position: { x, y }, extent }], null)).toEqual([
    { type, description },
  ]);
});

test('lists the worst defect first and the folds last', () => {
  const findings = listFindings([CREASE, TEAR], { horizontal: 3, vertical: 1 });
  expect(findings.map(({ type }) => type)).toEqual([
    'tear',
    'crease',
    'factory_fold',
  ]);
});

test('lists equal descriptions once', () => {
  expect(listFindings([CREASE, CREASE], null)).toHaveLength(1);
});
