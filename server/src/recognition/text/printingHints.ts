import { parseMarks } from '../../catalog/marks/parseMarks';
import type { PrintingHints } from '../../catalog/preselect';
import { getParagraphs } from './paragraphs';
import type { TextLine } from './types';

/** In long edges of the sheet. Anything taller belongs to the design. */
export const MAX_SMALL_PRINT_HEIGHT = 0.035;

/** `posterLines` and `borderLines` come from separate passes, each with its own view. */
export function getPrintingHints(
  posterLines: TextLine[],
  borderLines: TextLine[],
  aspectRatio: number | null,
): PrintingHints {
  const smallPrint = posterLines.filter(
    ({ box }) => box.height <= MAX_SMALL_PRINT_HEIGHT,
  );
  return {
    aspectRatio,
    marks: parseMarks([borderLines, smallPrint].flatMap(getParagraphs)),
  };
}
