import { deburr } from 'es-toolkit';

const PLAIN_ASCII = /^[ -~]*$/;

/** "Æ" becomes "Ae", "³" becomes "3", and "8½" becomes "8 1⁄2". */
function expandCharacters(text: string): string {
  return deburr(
    text
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .replace(/™/g, '')
      .normalize('NFKD'),
  );
}

/** Lower-cased words without accents or punctuation, joined by one space. */
export function normalizeText(text: string): string {
  return (PLAIN_ASCII.test(text) ? text : expandCharacters(text))
    .toLowerCase()
    .replace(/[\p{M}'’`]/gu, '')
    .replace(/&/g, ' and ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/**
 * A title's words, for searching and sorting. "The Birds",
 * "Birds, The" and "BIRDS" share a key; "Alien" and "Aliens" do not.
 */
export function normalizeTitle(title: string): string {
  const key = normalizeText(title.replace(/,\s*(the|an?)\s*$/i, ''));
  // A title made only of symbols must not match every other such title.
  return key.replace(/^(the|an?) /, '') || title.trim();
}
