import { formatIdentificationTable } from './identificationTable';

const CANDIDATE = {
  title: 'Chrome Meridian',
  year: 1985,
  edition: null,
  confidence: 0.949,
};
const ESTIMATE = {
  fairCents: 25_000,
  method: 'comps',
  compCount: 4,
  isSample: false,
};

function getCells(fields) {
  const row = {
    file: 'a.jpg',
    candidates: [CANDIDATE],
    estimate: ESTIMATE,
    ms: 210,
    ...fields,
  };
  return formatIdentificationTable([row]).split('\n')[1].split(/ {2,}/);
}

test('shows the best match with its value', () => {
  expect(getCells({})).toEqual([
    'a.jpg',
    'Chrome Meridian',
    '1985',
    '94%',
    '$250 (4 sales)',
    '210 ms',
  ]);
});

test('marks a confidence under 0.5 as uncertain', () => {
  expect(
    getCells({ candidates: [{ ...CANDIDATE, confidence: 0.499 }] }),
  ).toContain('49% (uncertain)');
});

test('labels a model estimate that rests on sample data', () => {
  expect(
    getCells({ estimate: { ...ESTIMATE, method: 'model', isSample: true } }),
  ).toContain('$250 (AI estimate, low confidence; Sample data)');
});

test('names the photo problem when nothing matched', () => {
  expect(
    getCells({ candidates: [], estimate: null, photoProblem: 'dark' }),
  ).toContain('No match (dark)');
});
