import { isNameWord, type Span, type Token } from './tokenize';
import { CONNECTORS } from './vocabulary';

const SEQUEL_WORD =
  /^(?:\d{1,2}|[ivx]{1,4}|part|episode|chapter|vol|two|three|returns)$/;
const COLOR =
  /^(?:red|blue|green|gold|silver|black|white|pink|orange|yellow|purple|gr[ae]y|brown|cream)$/;
const SUBTITLE_SEPARATOR = /^[-–—:]$/;

/** True when an unknown word before the span could begin a longer name. */
function hasUnknownPrefix(
  tokens: Token[],
  { start }: Span,
  unknownTokens: Token[],
): boolean {
  const previous = tokens
    .slice(0, start)
    .findLast(token => !CONNECTORS.has(token.word));
  if (!previous || !unknownTokens.includes(previous)) return false;
  // "John Ford's Stagecoach" names its director first.
  if (start > 1 && /'s$/i.test(previous.text)) return false;
  return !tokens
    .slice(tokens.indexOf(previous) + 1, start + 1)
    .some(token => token.startsPhrase);
}

/** True when an unknown word after the span could continue the name. */
function hasUnknownSuffix(
  tokens: Token[],
  { end }: Span,
  unknownTokens: Token[],
): boolean {
  const next = tokens.slice(end).find(token => !CONNECTORS.has(token.word));
  if (!next || !unknownTokens.includes(next)) return false;
  return !tokens
    .slice(end, tokens.indexOf(next) + 1)
    .some(
      token => token.startsPhrase && !SUBTITLE_SEPARATOR.test(token.separator),
    );
}

export function isFollowedBySequelWord(
  tokens: Token[],
  { end }: Span,
): boolean {
  const next = tokens[end]?.word === 'and' ? tokens[end + 1] : tokens[end];
  return next !== undefined && isNameWord(next) && SEQUEL_WORD.test(next.word);
}

/** "Peace Goddess (Gold)" is another print. "Gold Variant" is read as a term. */
export function isFollowedByColor(tokens: Token[], { end }: Span): boolean {
  const [next, afterNext] = tokens.slice(end, end + 2);
  const isPartOfPhrase =
    afterNext &&
    (isNameWord(afterNext) || afterNext.term?.type === 'variantNoun');
  return COLOR.test(next?.word ?? '') && !isPartOfPhrase;
}

/** False when `unknownTokens` beside the span could make it a longer name. */
export function isDelimited(
  tokens: Token[],
  span: Span,
  unknownTokens: Token[],
): boolean {
  return (
    !hasUnknownPrefix(tokens, span, unknownTokens) &&
    !hasUnknownSuffix(tokens, span, unknownTokens)
  );
}
