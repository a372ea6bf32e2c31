import { normalizeText } from '../../catalog/normalizeTitle';

/** Only a to z and digits, since OCR is unreliable on spaces and punctuation. */
export function toSearchKey(text: string): string {
  return normalizeText(text).replace(/[^a-z0-9]/g, '');
}

/** For each symbol of the search key of `text`, its offset in `text`. */
export function getTextOffsets(text: string): number[] {
  return text
    .split('')
    .flatMap((character, offset) =>
      Array.from(toSearchKey(character), () => offset),
    );
}
