import { getTokenEnd, type Span, type Token } from './tokenize';

const MINOR_WORDS = new Set(
  'a an the and or of in on at to for from by with vs'.split(' '),
);
const TWO_LETTER_WORDS =
  /^(?:a[hlmnst]|b[ey]|d[eoru]|e[dl]|go|h[ei]|i[fnst]|l[ae]|m[ery]|no|o[fhnrz]|s[ot]|to|u[ps]|we)$/;
/** Roman numerals, codes such as "AK47", and letters without a vowel. */
const UPPER_CASE_WORD =
  /^(?:[ivx]+|[a-z]+\d+|[b-df-hj-np-tv-xz]+|\dd|usa|ussr|fbi|ufo)$/;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}'’]*/gu;
const QUOTED_NAME = /^["“]([^"“”]+)["”]$|^['‘](.+)['’]$/;

/** True unless the name is written in capitals alone or in lower case alone. */
export function hasMixedCase(name: string): boolean {
  const mainPart = name.replace(/(?<=.)\(.*/, '');
  return /\p{Lu}/u.test(mainPart) && /\p{Ll}/u.test(mainPart);
}

function capitalizeWord(word: string, offset: number, name: string): string {
  const isInner =
    /[\p{L}\p{N},] $/u.test(name.slice(0, offset)) &&
    name[offset + word.length] === ' ';
  if (isInner && MINOR_WORDS.has(word)) return word;
  const isUpperCase =
    word.length === 2
      ? !TWO_LETTER_WORDS.test(word)
      : UPPER_CASE_WORD.test(word);
  return isUpperCase
    ? word.toUpperCase()
    : word.replace(/^(?:[odl]['’])?./u, start => start.toUpperCase());
}

/** The title for a new work: "MAKE ART NOT WAR" gives "Make Art Not War". */
export function spellName(name: string): string {
  const unquoted = name
    .replace(QUOTED_NAME, '$1$2')
    .replace(/(?<=\p{L}{4}) ?[.:,]$/u, '');
  return hasMixedCase(unquoted)
    ? unquoted
    : unquoted.toLowerCase().replace(WORD, capitalizeWord);
}

/** The text of `span` as `title` spells it, with the punctuation that ends it. */
export function sliceName(title: string, tokens: Token[], span: Span): string {
  const end = getTokenEnd(tokens[span.end - 1]);
  const name = title.slice(tokens[span.start]?.start, end);
  if (/\([^)]*$/.test(name)) return `${name})`;
  const isInitial = /\.\p{L}$/u.test(name);
  const ending = (isInitial ? /^\./ : /^[!?](?![!?])/).exec(title.slice(end));
  return name + (ending?.[0] ?? '');
}
