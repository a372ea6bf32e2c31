import { MATCH_CONFIDENCE, MIN_CONFIDENCE } from '@foldline/contract';
import { omit } from 'es-toolkit';
import { openPixels, readPixels } from './image';
import { getFrame, namePoster, type Naming } from './naming';
import {
  PictureSearch,
  trimBackground,
  type PictureCatalog,
  type PictureMatch,
} from './picture';
import { hasReplacedTitle } from './replacedTitle';
import { estimateAspectRatio } from './sheet/aspectRatio';
import {
  createEvidenceFinder,
  findWorkById,
  getCertainty,
  isTextMirrored,
  rankWorks,
  readPoster,
  type EvidenceFinder,
  type OcrModels,
  type PosterReading,
  type RankedMatch,
  type TextIndex,
  type TextLine,
} from './text';
import type { RgbImage, WorkMatch } from './types';

/** With less of the sheet in the photo, straightening would invent the rest. */
const MIN_VISIBLE_SHARE = 0.9;
const OTHER_EVENT_CONFIDENCE = 0.35;
/** A clear line this long, in long edges of the photo, is neither far nor steep. */
const NEAR_LINE = { minWidth: 0.3, minConfidence: 0.9 };

export interface RecognitionContext extends PictureCatalog {
  textIndex: TextIndex;
  ocrModels: OcrModels;
}

interface PhotoContext extends RecognitionContext {
  findEvidence: EvidenceFinder;
}

export interface Identification extends PosterReading, Naming {
  /** What the quads refer to: a mirrored photo is turned the right way round. */
  photo: RgbImage;
  /** Where the best work's reference lies in the photo, if it was found. */
  pictureMatch: PictureMatch | null;
}

function describeSheet(photo: RgbImage, { quad, visibleShare }: PictureMatch) {
  return visibleShare >= MIN_VISIBLE_SHARE
    ? { sheet: quad, aspectRatio: estimateAspectRatio(quad, photo) }
    : { sheet: null, aspectRatio: null };
}

function rankEvidence(
  { textIndex, findEvidence }: PhotoContext,
  search: PictureSearch,
  lines: TextLine[],
): RankedMatch[] {
  const pictures = search.matches.map(({ reference, confidence }) => ({
    workId: reference.workId,
    confidence,
  }));
  const pictureWorks = pictures.flatMap(
    ({ workId }) => findWorkById(textIndex, workId) ?? [],
  );
  return rankWorks(findEvidence(lines, pictureWorks), pictures);
}

function getBestConfidence([best]: WorkMatch[]): number {
  return best?.confidence ?? 0;
}

/** A film's artwork under another title is a foreign release of the same work. */
async function showsOtherEvent(
  photo: RgbImage,
  match: PictureMatch,
  { textIndex, ocrModels }: RecognitionContext,
): Promise<boolean> {
  const work = findWorkById(textIndex, match.reference.workId);
  if (work?.kind !== 'music' && work?.kind !== 'sports') return false;
  return hasReplacedTitle(ocrModels, photo, match, work.title);
}

/** No retry view can show such a poster better than the full view did. */
function fillsPhoto({ aspectRatio, lines }: PosterReading): boolean {
  return (
    aspectRatio === null &&
    lines.some(
      ({ box, confidence }) =>
        box.width >= NEAR_LINE.minWidth &&
        confidence >= NEAR_LINE.minConfidence,
    )
  );
}

/** Null without a firm picture match. */
async function identifyByPicture(
  search: PictureSearch,
  context: PhotoContext,
): Promise<Identification | null> {
  const { photo } = search;
  const firmMatch = search.findFirmMatch();
  if (!firmMatch) return null;
  const maxConfidence = (await showsOtherEvent(photo, firmMatch, context))
    ? OTHER_EVENT_CONFIDENCE
    : 1;
  const pictureMatch = await trimBackground(photo, firmMatch);
  return {
    photo,
    matches: rankEvidence(context, search, []).map(match => ({
      ...omit(match, ['probability']),
      confidence: Math.min(match.confidence, maxConfidence),
    })),
    name: null,
    prefill: null,
    pictureMatch,
    lines: [],
    ...describeSheet(photo, pictureMatch),
  };
}

/** The retry views are searched only when `reading` leaves the work in doubt. */
async function identifyByReading(
  search: PictureSearch,
  reading: PosterReading,
  context: PhotoContext,
): Promise<Identification> {
  const { photo } = search;
  let matches = rankEvidence(context, search, reading.lines);
  if (getBestConfidence(matches) < MATCH_CONFIDENCE && !fillsPhoto(reading)) {
    await search.searchRetryViews(reading.aspectRatio ? reading.sheet : null);
    const byPicture = await identifyByPicture(search, context);
    if (byPicture) return byPicture;
    if (search.matches.some(({ confidence }) => confidence >= MIN_CONFIDENCE))
      matches = rankEvidence(context, search, reading.lines);
  }
  const naming = namePoster(
    {
      lines: reading.lines,
      matches,
      ...getFrame(reading, photo),
    },
    context.textIndex,
    new Date().getUTCFullYear(),
  );
  const pictureMatch = search.matches.find(
    ({ reference, confidence }) =>
      reference.workId === naming.matches[0]?.workId &&
      confidence >= MIN_CONFIDENCE,
  );
  return {
    photo,
    pictureMatch: pictureMatch ?? null,
    ...naming,
    ...reading,
    ...(pictureMatch && describeSheet(photo, pictureMatch)),
  };
}

async function searchMirrorImage(
  photo: RgbImage,
  catalog: PictureCatalog,
): Promise<PictureSearch> {
  return PictureSearch.start(
    await readPixels(openPixels(photo).flop()),
    catalog,
  );
}

/**
 * Tries the cheapest evidence first: the artwork, then the text. A front camera
 * may save a mirror image, which either of them can reveal.
 */
export async function identifyPoster(
  photo: RgbImage,
  sharedContext: RecognitionContext,
): Promise<Identification> {
  const { ocrModels, textIndex } = sharedContext;
  const findEvidence = createEvidenceFinder(textIndex);
  const context = { ...sharedContext, findEvidence };
  const readText = (image: RgbImage) =>
    readPoster(ocrModels, image, lines => getCertainty(findEvidence(lines)));

  let search = await PictureSearch.start(photo, context);
  if (search.mayBeMirrored()) {
    const mirrorSearch = await searchMirrorImage(photo, context);
    if (mirrorSearch.hasFoundArtwork()) search = mirrorSearch;
  }
  const byPicture = await identifyByPicture(search, context);
  if (byPicture) return byPicture;

  const reading = await readText(search.photo);
  if (
    search.hasFoundArtwork() ||
    !(await isTextMirrored(ocrModels, photo, reading))
  ) {
    return identifyByReading(search, reading, context);
  }
  search = await searchMirrorImage(photo, context);
  return (
    (await identifyByPicture(search, context)) ??
    identifyByReading(search, await readText(search.photo), context)
  );
}
