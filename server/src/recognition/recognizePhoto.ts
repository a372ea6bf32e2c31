import { MIN_CONFIDENCE } from '@foldline/contract';
import { inspectPhoto, type PhotoSubject } from './condition';
import { decodeImage, openPixels } from './image';
import { namePoster, type Naming } from './naming';
import {
  isFirmMatch,
  matchPicture,
  type PictureCatalog,
  type PictureMatch,
} from './picture';
import { estimateAspectRatio } from './sheet/aspectRatio';
import { straightenSheet } from './sheet/warp';
import {
  findWorkById,
  getPrintingHints,
  rankWorks,
  readBorder,
  readPoster,
  type OcrModels,
  type PosterReading,
  type TextIndex,
} from './text';
import type { Quad, Recognition, RgbImage, WorkMatch } from './types';

const STRAIGHTENED_EDGE = 1280;
/** With less of the sheet in the photo, straightening would invent the rest. */
const MIN_VISIBLE_SHARE = 0.9;

export interface RecognitionContext extends PictureCatalog {
  textIndex: TextIndex;
  ocrModels: OcrModels;
}

interface Identification extends PosterReading, Naming {
  /** Where the best work's reference lies in the photo, if it was found. */
  pictureMatch: PictureMatch | null;
}

function describeSheet(photo: RgbImage, { quad, visibleShare }: PictureMatch) {
  return visibleShare >= MIN_VISIBLE_SHARE
    ? { sheet: quad, aspectRatio: estimateAspectRatio(quad, photo) }
    : { sheet: null, aspectRatio: null };
}

/** Reads the whole poster only when its artwork gives no firm match. */
async function identifyPoster(
  photo: RgbImage,
  context: RecognitionContext,
): Promise<Identification> {
  const { textIndex, ocrModels } = context;
  const pictureMatches = await matchPicture(photo, context);
  const pictureEvidence = pictureMatches.map(({ reference, confidence }) => ({
    workId: reference.workId,
    confidence,
  }));

  const firmMatch = pictureMatches.find(isFirmMatch);
  if (firmMatch) {
    return {
      matches: rankWorks(textIndex, [], pictureEvidence),
      name: null,
      prefill: null,
      pictureMatch: firmMatch,
      lines: await readBorder(ocrModels, photo, firmMatch.quad),
      ...describeSheet(photo, firmMatch),
    };
  }

  const reading = await readPoster(ocrModels, photo);
  const { matches, ...naming } = namePoster(
    {
      lines: reading.lines,
      matches: rankWorks(textIndex, reading.lines, pictureEvidence),
      aspectRatio: reading.aspectRatio ?? photo.width / photo.height,
      hasSheet: reading.sheet !== null,
    },
    textIndex,
    new Date().getUTCFullYear(),
  );
  const pictureMatch = pictureMatches.find(
    ({ reference, confidence }) =>
      reference.workId === matches[0]?.workId && confidence >= MIN_CONFIDENCE,
  );
  return {
    matches,
    pictureMatch: pictureMatch ?? null,
    ...naming,
    ...reading,
    ...(pictureMatch && describeSheet(photo, pictureMatch)),
  };
}

function getBestWorkYear(
  textIndex: TextIndex,
  [best]: WorkMatch[],
): number | null {
  if (!best || best.confidence < MIN_CONFIDENCE) return null;
  return findWorkById(textIndex, best.workId)?.year ?? null;
}

function getPhotoSubject(identification: Identification): PhotoSubject {
  const { matches, pictureMatch, sheet, aspectRatio } = identification;
  const isRecognized = matches.some(
    ({ confidence }) => confidence >= MIN_CONFIDENCE,
  );
  // A weak match may be other artwork, whose differences would pass for damage.
  if (pictureMatch && isFirmMatch(pictureMatch)) {
    return {
      sheet: pictureMatch.quad,
      referenceJpeg: pictureMatch.reference.thumbnail,
      isRecognized,
    };
  }
  // Without an aspect ratio, `sheet` is only the photo's frame turned upright.
  return {
    sheet: aspectRatio === null ? null : sheet,
    referenceJpeg: null,
    isRecognized,
  };
}

async function encodeSheet(photo: RgbImage, sheet: Quad): Promise<Buffer> {
  const image = await straightenSheet(photo, sheet, STRAIGHTENED_EDGE);
  // Speed matters more than size: the image is encoded again when it is stored.
  return openPixels(image)
    .jpeg({ quality: 90, optimiseCoding: false })
    .toBuffer();
}

/** The whole pipeline for one photo. It runs in a worker thread. */
export async function recognizePhoto(
  bytes: Uint8Array,
  context: RecognitionContext,
): Promise<Recognition> {
  const photo = await decodeImage(bytes);
  const identification = await identifyPoster(photo, context);
  const { matches, name, prefill, lines, sheet, aspectRatio } = identification;
  const workYear = getBestWorkYear(context.textIndex, matches);
  return {
    matches,
    name,
    prefill,
    printingHints: getPrintingHints(lines, aspectRatio, workYear),
    ...(await inspectPhoto(photo, getPhotoSubject(identification))),
    straightenedJpeg: sheet && (await encodeSheet(photo, sheet)),
  };
}
