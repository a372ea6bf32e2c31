import type { RgbImage } from '../types';
import {
  rankDetections,
  type PictureMatch,
  type Detection,
} from './confidence';
import { findPlacements, type PictureCatalog } from './findPlacements';
import { compareAppearance } from './verification/appearance';
import { FULL_VIEW, mapToView, renderView, RETRY_VIEWS } from './views';

const FIRM_CONFIDENCE = 0.8;

/** True when neither another view nor the printed text needs to be tried. */
export function isFirmMatch(match: PictureMatch): boolean {
  return match.confidence >= FIRM_CONFIDENCE;
}

/** The works whose artwork the photo may show, best first. */
export async function matchPicture(
  photo: RgbImage,
  catalog: PictureCatalog,
): Promise<PictureMatch[]> {
  if (catalog.pictureIndex.postings.length === 0) return [];
  const fullView = await renderView(photo, FULL_VIEW);
  const detections: Detection[] = [];
  let matches: PictureMatch[] = [];
  for (const settings of [FULL_VIEW, ...RETRY_VIEWS]) {
    const view =
      settings === FULL_VIEW ? fullView : await renderView(photo, settings);
    for (const placement of await findPlacements(view, catalog)) {
      // Always on the full view, where a crop cannot hide what disagrees.
      const appearance = await compareAppearance(
        fullView.image,
        mapToView(fullView, placement.quad),
        placement.reference.thumbnail,
      );
      detections.push({ ...placement, ...appearance });
    }
    matches = rankDetections(detections, photo);
    if (matches.some(isFirmMatch)) break;
  }
  return matches;
}
