import { toSearchKey } from '../../server/src/recognition/text/searchKey';
import type { TextLine } from '../../server/src/recognition/text/types';

/** Line heights, in long edges of the sheet. */
export const LARGE = 0.1;
export const MEDIUM = 0.04;
export const SMALL = 0.015;

const CONFIDENCE = 0.98;

/** What OCR gives for centered rows of text, from top to bottom. */
export function createLines(
  ...rows: [text: string, height: number][]
): TextLine[] {
  let bottom = 0;
  return rows.map(([text, height]) => {
    bottom += 1.2 * height;
    return {
      text,
      confidence: CONFIDENCE,
      distributions: Array.from(toSearchKey(text), symbol => ({
        [symbol]: CONFIDENCE,
      })),
      box: {
        center: { x: 1 / 3, y: bottom - height / 2 },
        width: 0.6 * height * text.length,
        height,
        angle: 0,
      },
    };
  });
}
