import { distance } from 'fastest-levenshtein';
import { findDifferingLines } from './differingLines';
import { decodeImage } from './image';
import { listDifferingPoints, type PictureMatch } from './picture';
import { getImageQuad } from './sheet/quad';
import type { OcrModels } from './text';
import { getMajorWords } from './text/lookup/terms';
import { LineRecognizer } from './text/ocr/LineRecognizer';
import { createView } from './text/ocr/view';
import { toSearchKey } from './text/searchKey';
import type { Transcript } from './text/types';
import type { RgbImage } from './types';

const MIN_WORD_LENGTH = 4;
const MAX_MISREAD_SHARE = 0.2;
const MIN_CLEAR_CONFIDENCE = 0.85;
/** Of the shorter reading's letters. Fewer changes may be misreadings. */
const MIN_CHANGED_SHARE = 0.6;

/** Allows for misread letters, since a reference is only 512 px long. */
function containsWord(text: string, word: string): boolean {
  return [...text].some(
    (_, start) =>
      distance(text.slice(start, start + word.length), word) <=
      MAX_MISREAD_SHARE * word.length,
  );
}

/** Letters that are merely missing, as under glare, are no change. */
function isOtherText(
  expected: string,
  { text, confidence }: Transcript,
): boolean {
  const actual = toSearchKey(text);
  const changeCount =
    distance(expected, actual) - Math.abs(expected.length - actual.length);
  return (
    confidence >= MIN_CLEAR_CONFIDENCE &&
    actual.length >= MIN_WORD_LENGTH &&
    changeCount >= MIN_CHANGED_SHARE * Math.min(expected.length, actual.length)
  );
}

/**
 * True when the reference prints a word of `title`, such as its city, in a place
 * where the photo clearly prints something else.
 */
export async function hasReplacedTitle(
  models: OcrModels,
  photo: RgbImage,
  match: PictureMatch,
  title: string,
): Promise<boolean> {
  const points = await listDifferingPoints(photo, match);
  if (points.length === 0) return false;
  const reference = await decodeImage(match.reference.thumbnail);
  const view = createView(getImageQuad(reference), reference);
  const photoView = { ...view, quad: match.quad };
  const boxes = await findDifferingLines(models, reference, view, points);
  const words = getMajorWords(title).filter(
    word => word.length >= MIN_WORD_LENGTH,
  );
  const referenceReader = new LineRecognizer(models, reference, Infinity);
  const photoReader = new LineRecognizer(models, photo, Infinity);
  for (const box of boxes) {
    const expected = toSearchKey(
      (await referenceReader.readBox(view, box)).text,
    );
    if (
      words.some(word => containsWord(expected, word)) &&
      isOtherText(expected, await photoReader.readBox(photoView, box))
    )
      return true;
  }
  return false;
}
