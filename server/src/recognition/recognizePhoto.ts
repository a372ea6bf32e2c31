import { MIN_CONFIDENCE } from '@foldline/contract';
import { inspectPhoto, type PhotoSubject } from './condition';
import {
  identifyPoster,
  type Identification,
  type RecognitionContext,
} from './identifyPoster';
import { decodeImage, openPixels } from './image';
import { isFirmMatch } from './picture';
import { getImageQuad } from './sheet/quad';
import { straightenSheet } from './sheet/warp';
import { getPrintingHints, readBorder } from './text';
import type { Quad, Recognition, RgbImage } from './types';

const STRAIGHTENED_EDGE = 1280;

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
  const identification = await identifyPoster(
    await decodeImage(bytes),
    context,
  );
  const { photo, matches, name, prefill, lines, sheet, aspectRatio } =
    identification;
  // libvips resizes and encodes on its own threads while this one computes.
  const [borderLines, inspection, straightenedJpeg] = await Promise.all([
    readBorder(
      context.ocrModels,
      photo,
      identification.pictureMatch?.quad ?? sheet ?? getImageQuad(photo),
    ),
    inspectPhoto(photo, getPhotoSubject(identification)),
    sheet && encodeSheet(photo, sheet),
  ]);
  return {
    matches,
    name,
    prefill,
    printingHints: getPrintingHints(lines, borderLines, aspectRatio),
    ...inspection,
    straightenedJpeg,
  };
}
