import type { Defect, FoldCounts } from '../defects';
import { enlargePlane } from '../planes';
import type { Comparison } from '../reference/compareWithReference';
import type { SheetView } from '../sheetView';
import { classifyLine } from './classifyLine';
import { findFolds, listFoldPixels } from './folds';
import { buildRidgeMaps, type RidgeMap } from './ridges';
import { traceLines } from './traceLines';

/** Outside the photo the view repeats the last pixels, which draws streaks. */
function eraseHiddenPixels(
  ridgeMaps: RidgeMap[],
  { visibility, gray }: SheetView,
): void {
  if (!visibility.data.includes(0)) return;
  enlargePlane(visibility, gray).data.forEach((share, index) => {
    if (share < 0.5) for (const { data } of ridgeMaps) data[index] = 0;
  });
}

/** Erases the folds from all `ridgeMaps`, so that they are not traced. */
function eraseFolds(ridgeMaps: RidgeMap[]): FoldCounts {
  const [horizontal = [], vertical = []] = ridgeMaps
    .slice(0, 2)
    .map(ridges => findFolds(ridges).map(fold => listFoldPixels(ridges, fold)));
  for (const index of [...horizontal, ...vertical].flat()) {
    for (const { data } of ridgeMaps) data[index] = 0;
  }
  return { horizontal: horizontal.length, vertical: vertical.length };
}

/** Finds creases and tears, and tells them from factory folds. */
export function inspectLines(
  view: SheetView,
  comparison: Comparison | null,
): { defects: Defect[]; folds: FoldCounts | null } {
  const ridgeMaps = buildRidgeMaps(
    view.gray,
    comparison?.expectedDetail ?? null,
  );
  eraseHiddenPixels(ridgeMaps, view);
  const folds = eraseFolds(ridgeMaps);
  // Without a reference, a single line through the middle may be printed.
  const minFoldCount = comparison ? 1 : 2;
  return {
    defects: traceLines(ridgeMaps).flatMap(
      line => classifyLine(line, { view, ridgeMaps, comparison }) ?? [],
    ),
    folds: folds.horizontal + folds.vertical >= minFoldCount ? folds : null,
  };
}
