/** Words that join the others of a title, and stay in lower case inside it. */
const CONNECTIVES = new Set(
  'a an and as at but by de del der des di du et for from in la le of on or the to und vs with'.split(
    ' ',
  ),
);
const ACRONYM =
  /^(wpa|ccc|usa|ussr|uso|nyc|fbi|cia|nasa|ufo|tv|dj|ymca|ywca|raf|nba|nfl|nhl|mlb|ncaa|bbc|nbc|cbs|mgm|rca|ibm|bmw)$/i;
const ROMAN_NUMERAL = /^(?=.)(xl|x{0,3})(ix|iv|v?i{0,3})$/i;
/** McAllister, DeLuxe. OCR also mixes the cases of stylized capitals at random. */
const MIXED_CASE_NAME = /^(Mac|De|La|Le|Van)\p{Lu}\p{Ll}{2,}$/u;
const WORD = /[\p{L}\d]+(?:['’]\p{L}+)*/gu;

export function isConnective(word: string): boolean {
  return CONNECTIVES.has(word);
}

function formatWord(word: string, offset: number, title: string): string {
  const lowerCase = word.toLowerCase();
  const [before, after] = [
    title.slice(0, offset),
    title.slice(offset + word.length),
  ];
  const isInner = /[\p{L}\d,'’][ -]$/u.test(before) && /^\.? \S|^-/.test(after);
  const isInitial = word.length === 1 && after.startsWith('.');
  if (isInner && isConnective(lowerCase) && !isInitial) return lowerCase;
  if (ACRONYM.test(word) || ROMAN_NUMERAL.test(word)) return word.toUpperCase();
  if (MIXED_CASE_NAME.test(word)) return word;
  return lowerCase.replace(
    /^\p{L}|(?<=^(?:mc|[od]['’]))\p{L}(?=\p{L}{2})(?!lock)/gu,
    letter => letter.toUpperCase(),
  );
}

/** `text` in title case, without the quotation marks and ornaments around it. */
export function formatTitle(text: string): string {
  return text
    .replace(/\.{2,}|[^\p{L}\d.,:;!?'’&$%/-]+/gu, ' ')
    .replace(/(?<=[,:;!?]|\p{L}{2}\.)(?=\p{L})/gu, ' ')
    .replace(/ &|& /g, ' & ')
    .replace(/ +/g, ' ')
    .replace(/ (?=[,:;!?])/g, '')
    .replace(/^[ .,:;!?'’&/-]+|[ ,:;&/-]+$/g, '')
    .replace(/(?<=\p{L}{4}|\d| )\.$/u, '')
    .trim()
    .replace(WORD, formatWord);
}
