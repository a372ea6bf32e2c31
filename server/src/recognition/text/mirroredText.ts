import { sumBy } from 'es-toolkit';
import { cropQuad } from '../sheet/quad';
import type { RgbImage } from '../types';
import { LineRecognizer } from './ocr/LineRecognizer';
import type { OcrModels } from './ocr/models';
import { getPhotoQuad, type View } from './ocr/view';
import type { TextLine, Transcript } from './types';

/** Mirrored lettering is read as other letters, but seldom this confidently. */
const MIN_CLEAR_CONFIDENCE = 0.93;
/** With this many clear letters, the photo is the right way round. */
const MIN_DECISIVE_LETTER_COUNT = 25;
const MIN_MIRRORED_LETTER_COUNT = 6;
const MAX_PROBE_COUNT = 3;
/** Only a part of a long line is read. In line heights. */
const MAX_PROBE_LENGTH = 7;
/** These read the same in a mirror or upside down, and so prove nothing. */
const UNINFORMATIVE_CHARACTERS = /[HIOXlox]|[^A-Za-z]/g;

function countClearLetters({ text, confidence }: Transcript): number {
  return confidence >= MIN_CLEAR_CONFIDENCE
    ? text.replace(UNINFORMATIVE_CHARACTERS, '').length
    : 0;
}

/** True when the largest of `lines` are far more legible in a mirror. */
export async function isTextMirrored(
  models: OcrModels,
  photo: RgbImage,
  { view, lines }: { view: View; lines: TextLine[] },
): Promise<boolean> {
  if (sumBy(lines, countClearLetters) >= MIN_DECISIVE_LETTER_COUNT)
    return false;
  const getSize = ({ box, text }: TextLine) => box.height * text.length;
  const probes = lines
    .toSorted((a, b) => getSize(b) - getSize(a))
    .slice(0, MAX_PROBE_COUNT);
  const recognizer = new LineRecognizer(models, photo, Infinity);
  const minLetterCount =
    MIN_MIRRORED_LETTER_COUNT + sumBy(probes, countClearLetters);
  // Mirrored text may also have been taken for upside-down text.
  for (const isUpsideDown of [false, true]) {
    let letterCount = 0;
    for (const { box } of probes) {
      const end = Math.min(1, (MAX_PROBE_LENGTH * box.height) / box.width);
      const mirrored = cropQuad(
        getPhotoQuad(view, box),
        isUpsideDown
          ? { right: end, top: 1, bottom: 0 }
          : { left: end, right: 0 },
      );
      letterCount += countClearLetters(await recognizer.readQuad(mirrored));
      if (letterCount >= minLetterCount) return true;
    }
  }
  return false;
}
