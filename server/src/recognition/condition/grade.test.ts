import { GRADES } from '@foldline/contract';
import fc from 'fast-check';
import { computeGrade } from './grade';

const CENTER = { x: 0.5, y: 0.5 };
const defectArbitrary = fc.record({
  type: fc.constantFrom('crease', 'tear', 'stain', 'fading', 'missing_corner'),
  position: fc.constant(CENTER),
  extent: fc.double({ min: 0, max: 1, noNaN: true }),
});

function getGradeIndex(defects) {
  return GRADES.indexOf(computeGrade('C8', defects));
}

test.each([
  ['crease', 0.15, 'C8'],
  ['crease', 0.5, 'C7'],
  ['tear', 0.1, 'C7'],
  ['tear', 0.25, 'C6'],
  ['stain', 0.1, 'C7'],
  ['missing_corner', 0.1, 'C6'],
  ['fading', 1, 'C6'],
])('one %s with an extent of %d gives %s', (type, extent, expected) => {
  expect(computeGrade('C8', [{ type, extent, position: CENTER }])).toBe(
    expected,
  );
});

test('the grade stops at C3', () => {
  const tears = Array(20).fill({ type: 'tear', extent: 1, position: CENTER });
  expect(computeGrade('C8', tears)).toBe('C3');
});

test('a further defect never raises the grade', () => {
  fc.assert(
    fc.property(
      fc.array(defectArbitrary),
      defectArbitrary,
      (defects, added) => {
        expect(getGradeIndex([...defects, added])).toBeGreaterThanOrEqual(
          getGradeIndex(defects),
        );
      },
    ),
    { seed: 1 },
  );
});

test('larger defects never raise the grade', () => {
  fc.assert(
    fc.property(fc.array(defectArbitrary), defects => {
      const enlarged = defects.map(defect => ({
        ...defect,
        extent: 2 * defect.extent,
      }));
      expect(getGradeIndex(enlarged)).toBeGreaterThanOrEqual(
        getGradeIndex(defects),
      );
    }),
    { seed: 1 },
  );
});
