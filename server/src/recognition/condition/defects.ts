import type { ConditionFinding } from '@foldline/contract';
import type { Point } from '../types';

export interface Defect {
  type: Exclude<ConditionFinding['type'], 'factory_fold'>;
  /** As shares of the sheet's width and height. A tear lies where it starts. */
  position: Point;
  /** Its length or diameter as a share of the sheet's long edge. */
  extent: number;
}

export interface FoldCounts {
  horizontal: number;
  vertical: number;
}
