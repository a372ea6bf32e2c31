import { MATCH_CONFIDENCE, MAX_ALTERNATIVE_COUNT } from '@foldline/contract';
import { decodeImage, encodeJpeg } from './image';
import { matchPicture } from './picture/matchPicture';
import type { ReferenceLoader } from './picture/reference';
import type { PictureIndex } from './picture/search/pictureIndex';
import { straightenSheet } from './sheet/warp';
import type { Recognition } from './types';

export interface CatalogIndexes {
  pictureIndex: PictureIndex;
}

export interface RecognitionContext extends CatalogIndexes {
  loadReferences: ReferenceLoader;
}

export async function recognizePhoto(
  bytes: Uint8Array,
  context: RecognitionContext,
): Promise<Recognition> {
  const photo = await decodeImage(bytes);
  const matches = await matchPicture(
    photo,
    context.pictureIndex,
    context.loadReferences,
  );
  const sheet = matches.find(
    match => match.confidence >= MATCH_CONFIDENCE,
  )?.quad;
  return {
    matches: matches
      .slice(0, MAX_ALTERNATIVE_COUNT + 1)
      .map(({ reference, confidence }) => ({
        workId: reference.workId,
        confidence,
        evidence: { isArtworkMatch: true, matchedText: [] },
      })),
    prefill: null,
    printingHints: {
      aspectRatio: null,
      type: null,
      year: null,
      borderText: null,
    },
    condition: { grade: null, findings: [] },
    photoProblem: null,
    isUnreadable: false,
    straightenedJpeg: sheet
      ? await encodeJpeg(await straightenSheet(photo, sheet, 1280))
      : null,
  };
}
