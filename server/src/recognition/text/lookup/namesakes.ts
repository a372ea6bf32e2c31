import { splitWords } from './terms';
import type { TextEvidence } from './textEvidence';
import type { TitleEvidence } from './titleEvidence';

/** Posters of earlier films are too scarce to be the likelier version. */
const FIRST_SOUND_YEAR = 1930;

export function isArticleUnread({ text, glyphs }: TitleEvidence): boolean {
  const [first, ...rest] = splitWords(text);
  return first === 'the' && glyphs.length === rest.join('').length;
}

/** The other works whose titles have the same major words. */
export function listNamesakes(
  own: TextEvidence,
  rivals: TextEvidence[],
): TextEvidence[] {
  return rivals.filter(
    rival => rival !== own && rival.title.key === own.title.key,
  );
}

function isMoreTraded(first: TextEvidence, second: TextEvidence): boolean {
  return Boolean(first.work.hasGuidePrice) && !second.work.hasGuidePrice;
}

/** True when an earlier film of this title fits the poster as well. */
export function isRemake(own: TextEvidence, rivals: TextEvidence[]): boolean {
  return listNamesakes(own, rivals).some(
    rival =>
      rival.work.kind === 'movie' &&
      (rival.work.year ?? 0) >= FIRST_SOUND_YEAR &&
      (rival.work.year ?? 0) < (own.work.year ?? 0) &&
      !isMoreTraded(own, rival),
  );
}

/**
 * True when only a namesake of the film `own` has a guide price, or when a
 * namesake is no film and nothing on the poster suggests one.
 */
export function hasLikelierNamesake(
  own: TextEvidence,
  rivals: TextEvidence[],
): boolean {
  const suggestsFilm = own.credits.length > 0 || own.filmScore > 0;
  return listNamesakes(own, rivals).some(rival =>
    rival.work.kind === 'movie' ? isMoreTraded(rival, own) : !suggestsFilm,
  );
}
