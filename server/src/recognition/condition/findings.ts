import type { ConditionFinding } from '@foldline/contract';
import type { Point } from '../types';
import type { Defect, FoldCounts } from './defects';
import { getDeduction, isMajorDefect } from './grade';

const AREA_NAMES = [
  ['top left', 'top', 'top right'],
  ['left side', 'center', 'right side'],
  ['bottom left', 'bottom', 'bottom right'],
];

function getAreaName({ x, y }: Point): string {
  const getThird = (share: number) => Math.min(2, Math.floor(share * 3));
  return AREA_NAMES[getThird(y)]![getThird(x)]!;
}

function getEdgeName({ x, y }: Point): string {
  if (Math.min(x, 1 - x) < Math.min(y, 1 - y))
    return x < 0.5 ? 'left' : 'right';
  return y < 0.5 ? 'top' : 'bottom';
}

function describeDefect(defect: Defect): string {
  const isMajor = isMajorDefect(defect);
  const area = getAreaName(defect.position);
  switch (defect.type) {
    case 'crease':
      return `A ${isMajor ? 'long' : 'short'} crease near the ${area}`;
    case 'tear':
      return `A ${isMajor ? 'long tear' : 'tear'} from the ${getEdgeName(defect.position)} edge`;
    case 'stain':
      return `A ${isMajor ? 'large stain' : 'stain'} near the ${area}`;
    case 'missing_corner':
      return `Paper loss at the ${area} corner`;
    case 'fading':
      return 'Faded colors across the sheet';
  }
}

function describeFolds({ horizontal, vertical }: FoldCounts): string {
  const directions = [
    ...(horizontal > 0 ? ['across'] : []),
    ...(vertical > 0 ? ['down'] : []),
  ];
  const subject =
    horizontal + vertical === 1 ? 'A factory fold' : 'Factory folds';
  return `${subject} ${directions.join(' and ')} the sheet (not counted as damage)`;
}

/** The worst defect first and the folds last, with no sentence twice. */
export function listFindings(
  defects: Defect[],
  folds: FoldCounts | null,
): ConditionFinding[] {
  const findings = defects
    .toSorted((first, second) => getDeduction(second) - getDeduction(first))
    .map((defect): ConditionFinding => ({
      type: defect.type,
      description: describeDefect(defect),
    }))
    .filter(
      ({ description }, index, all) =>
        all.findIndex(other => other.description === description) === index,
    );
  return folds
    ? [...findings, { type: 'factory_fold', description: describeFolds(folds) }]
    : findings;
}
