import { getImageQuad } from '../sheet/quad';
import type { Quad, Recognition, RgbImage } from '../types';
import { assessCondition } from './assessCondition';
import { measureGlareShare } from './glare';
import { findPhotoProblem } from './photoQuality';
import { compareWithReference } from './reference/compareWithReference';
import { renderSheetView, type SheetView } from './sheetView';

/** In pixels. On a smaller sheet a crease is much thinner than a pixel. */
const MIN_LONG_EDGE = 320;
const MIN_SHORT_EDGE = 128;

/** What identification found out about the photo. */
export interface PhotoSubject {
  /** The upright sheet, or null when its outline is unknown. */
  sheet: Quad | null;
  /** The matched reference image, whose corners are those of `sheet`. */
  referenceJpeg: Uint8Array | null;
  /** True when a work of the catalog matched. */
  isRecognized: boolean;
}

export type Inspection = Pick<
  Recognition,
  'condition' | 'photoProblem' | 'isUnreadable'
>;

function isLargeEnough({ gray: { width, height } }: SheetView): boolean {
  return (
    Math.max(width, height) >= MIN_LONG_EDGE &&
    Math.min(width, height) >= MIN_SHORT_EDGE
  );
}

/** Judges the quality of the photo, and then the condition of the sheet. */
export async function inspectPhoto(
  photo: RgbImage,
  { sheet, referenceJpeg, isRecognized }: PhotoSubject,
): Promise<Inspection> {
  const view = await renderSheetView(photo, sheet ?? getImageQuad(photo));
  const hasSheet = sheet !== null && isLargeEnough(view);
  const comparison =
    hasSheet && referenceJpeg
      ? await compareWithReference(view, referenceJpeg)
      : null;
  // Outside a sheet, a bright spot may be a lamp or a window.
  const glareShare = hasSheet ? measureGlareShare(view, comparison) : 0;
  const photoProblem = findPhotoProblem(photo, view, glareShare);
  const lacksDetail = photoProblem === 'blurred' || photoProblem === 'dark';
  return {
    condition:
      hasSheet && !lacksDetail
        ? assessCondition(view, comparison, glareShare)
        : { grade: null, findings: [] },
    photoProblem,
    isUnreadable: lacksDetail && !isRecognized,
  };
}
