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
/** A shorter word resembles one of another line by chance. */
const MIN_SHIFTED_WORD_LENGTH = 6;
const MAX_MISREAD_SHARE = 0.2;
const MIN_CLEAR_CONFIDENCE = 0.8;
/** Of the shorter reading's letters. Fewer changes may be misreadings. */
const MIN_CHANGED_SHARE = 0.6;

/** Allows for misread and lost letters, since a reference is only 512 px long. */
function containsWord(text: string, word: string): boolean {
  return [...text].some((_, start) =>
    [word.length, word.length - 1].some(
      length =>
        distance(text.slice(start, start + length), word) <=
        MAX_MISREAD_SHARE * word.length,
    ),
  );
}

/** True when a major word of `phrase` occurs in `text`. */
function sharesWord(phrase: string, text: string, minLength: number): boolean {
  return getMajorWords(phrase).some(
    word => word.length >= minLength && containsWord(toSearchKey(text), word),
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
  const referenceReader = new LineRecognizer(models, reference, Infinity);
  const photoReader = new LineRecognizer(models, photo, Infinity);
  const lines = [];
  for (const box of boxes) lines.push(await referenceReader.readBox(view, box));
  for (const line of lines) {
    if (!sharesWord(title, line.text, MIN_WORD_LENGTH)) continue;
    const actual = await photoReader.readBox(photoView, line.box);
    // Curled paper can move a neighboring line into the box.
    const isShiftedLine = lines.some(
      other =>
        other !== line &&
        sharesWord(actual.text, other.text, MIN_SHIFTED_WORD_LENGTH),
    );
    if (isOtherText(toSearchKey(line.text), actual) && !isShiftedLine)
      return true;
  }
  return false;
}
