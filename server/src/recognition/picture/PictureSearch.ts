import { maxBy, sumBy } from 'es-toolkit';
import { getImageQuad, projectQuad } from '../sheet/quad';
import type { Quad, RgbImage } from '../types';
import { FIRM_CONFIDENCE, isFirmMatch, rankDetections } from './confidence';
import type { Detection, PictureMatch } from './detection';
import { mirrorFeatures } from './features/mirrorFeatures';
import { findPlacements, type PictureCatalog } from './findPlacements';
import { searchIndex } from './search/searchIndex';
import { compareVariants } from './variants';
import { compareAppearance } from './verification/appearance';
import {
  listRetryFramings,
  renderFullView,
  renderRetryView,
  type View,
} from './views';

/** A detection with less than this is not worth a view of its own. */
const PROMISING = { inlierCount: 10, agreeingCellCount: 6, visibleShare: 0.5 };
const MIRROR_FEATURE_COUNT = 350;
const MIN_MIRROR_GROUP_SIZE = 10;

function isPromising(detection: Detection): boolean {
  return (
    detection.inlierCount >= PROMISING.inlierCount &&
    detection.agreeingCellCount >= PROMISING.agreeingCellCount &&
    detection.visibleShare >= PROMISING.visibleShare
  );
}

/** Looks for the catalog's artwork in one photo, one view at a time. */
export class PictureSearch {
  /** The works whose artwork the photo may show, best first. */
  matches: PictureMatch[] = [];
  private readonly detections: Detection[] = [];

  private constructor(
    readonly photo: RgbImage,
    private readonly catalog: PictureCatalog,
    /** Null when the catalog has no references. */
    private readonly fullView: View | null,
  ) {}

  /** Searches the full view, which finds nearly every poster. */
  static async start(
    photo: RgbImage,
    catalog: PictureCatalog,
  ): Promise<PictureSearch> {
    const hasReferences = catalog.pictureIndex.postings.length > 0;
    const fullView = hasReferences ? await renderFullView(photo) : null;
    const search = new PictureSearch(photo, catalog, fullView);
    if (fullView) await search.searchView(fullView, fullView);
    return search;
  }

  findFirmMatch(): PictureMatch | undefined {
    return this.matches.find(isFirmMatch);
  }

  /** Also true when several works share the probability, as variants may. */
  hasFoundArtwork(): boolean {
    return (
      sumBy(this.matches, ({ confidence }) => confidence) >= FIRM_CONFIDENCE
    );
  }

  /** True when the photo's mirror image is worth a search of its own. */
  mayBeMirrored(): boolean {
    if (!this.fullView || this.hasFoundArtwork()) return false;
    const { features, image } = this.fullView;
    return searchIndex(
      this.catalog.pictureIndex,
      mirrorFeatures(features, image.width, MIRROR_FEATURE_COUNT),
    ).some(
      ({ correspondences }) => correspondences.length >= MIN_MIRROR_GROUP_SIZE,
    );
  }

  /** For a distant or steep poster. `sheet` is its outline, if that is known. */
  async searchRetryViews(sheet: Quad | null): Promise<void> {
    for (const framing of listRetryFramings(this.photo, sheet)) {
      if (!this.fullView || this.hasFoundArtwork()) return;
      await this.searchView(
        await renderRetryView(this.photo, framing),
        this.fullView,
      );
    }
  }

  /** A rough placement tells how to view the sheet from the front. */
  private async searchView(view: View, fullView: View): Promise<void> {
    const detections = await this.addDetections(view, fullView);
    const best = maxBy(
      detections.filter(isPromising),
      ({ agreeingCellCount }) => agreeingCellCount,
    );
    if (!best || this.hasFoundArtwork()) return;
    const { quad, reference } = best;
    const aspectRatio = reference.width / reference.height;
    await this.addDetections(
      await renderRetryView(this.photo, { quad, aspectRatio }),
      fullView,
    );
  }

  private async addDetections(
    view: View,
    { image }: View,
  ): Promise<Detection[]> {
    const detections: Detection[] = [];
    for (const placement of await findPlacements(view, this.catalog)) {
      // Always on the full view, where a crop cannot hide what disagrees.
      const appearance = await compareAppearance(
        image,
        projectQuad(placement.quad, this.photo, getImageQuad(image)),
        placement.reference.thumbnail,
      );
      detections.push({ ...placement, ...appearance });
    }
    this.detections.push(...detections);
    const bestPerWork = rankDetections(this.detections, this.photo);
    this.matches = rankDetections(
      await compareVariants(this.photo, bestPerWork),
      this.photo,
    );
    return detections;
  }
}

/** The matches of the full view and, if none is firm, of the retry views. */
export async function matchPicture(
  photo: RgbImage,
  catalog: PictureCatalog,
): Promise<PictureMatch[]> {
  const search = await PictureSearch.start(photo, catalog);
  await search.searchRetryViews(null);
  return search.matches;
}
