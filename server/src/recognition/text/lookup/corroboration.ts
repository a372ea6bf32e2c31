import { inRange } from 'es-toolkit';
import { loadNameLists } from '../../naming/names/nameLists';
import { isCommonWord } from '../../naming/words/vocabulary';
import { CERTAIN_CONFIDENCE } from '../ocr/readLine';
import {
  FULLY_READ_SIMILARITY,
  HALF_READ_SIMILARITY,
  isTitleRead,
} from './matchTitle';
import { isArticleUnread, listNamesakes } from './namesakes';
import { isPartOfLongerTitle } from './relatives';
import { getMajorWords, hasTrailingNote, parseSequelTitle } from './terms';
import type { TextEvidence } from './textEvidence';

/** In weights of credits: a full name counts 1, and a surname about half. */
const ONE_SURNAME = 0.5;
const ONE_FULL_NAME = 0.9;
const TWO_NAMES = 1.5;
const THREE_NAMES = 2.5;
/** Works that share a star need more than one surname to tell them apart. */
const SHARED_CAST_LEAD = 0.7;
/** In years. */
const DECISIVE_ERA_GAP = 12;
const MAX_SEQUEL_DELAY = 30;
/** In letters. One word may as well be a band or a destination. */
const MIN_DISTINCTIVE_LENGTHS = {
  oneWord: 10,
  oneRareWord: 8,
  severalWords: 7,
  onFilmPoster: 4,
};
/** Sequels of earlier films seldom kept the title and added a subtitle. */
const FIRST_FRANCHISE_YEAR = 1977;
const MIN_FILM_POSTER_SCORE = 2;
/** A long description need not be read whole if it is most of the lettering. */
const LONG_DESCRIPTION = { minScore: 35, minAreaShare: 0.45 };
const NEAR_DUPLICATE_TOLERANCE = 0.2;

/** True when the names or the dates speak for `own` and against `rival`. */
function isRuledOut(rival: TextEvidence, own: TextEvidence): boolean {
  const requiredLead =
    rival.creditCount >= ONE_SURNAME ? SHARED_CAST_LEAD : ONE_SURNAME;
  return (
    own.creditCount - rival.creditCount >= requiredLead ||
    (own.hasSameYear && !rival.hasSameYear) ||
    rival.cueGap - own.cueGap >= DECISIVE_ERA_GAP ||
    rival.careerGap - own.careerGap >= DECISIVE_ERA_GAP
  );
}

/** A sequel's number is often drawn as artwork, so its absence proves nothing. */
function mayBeOtherPart(own: TextEvidence, rivals: TextEvidence[]): boolean {
  const { text, key, hasUnreadNumber, glyphs, isRepeated } = own.title;
  if (isRepeated) return false;
  const { seriesKey, numerals } = parseSequelTitle(text);
  const isSubtitleRead = text.includes(':') && glyphs.length > 0.8 * key.length;
  // In a doubtful line, artwork may add a stroke to "II" or take one from "III".
  const isNumberRead =
    !hasUnreadNumber &&
    (glyphs.at(-1)?.line.confidence ?? 0) >= CERTAIN_CONFIDENCE;
  if (numerals.length > 0 && (isNumberRead || isSubtitleRead)) return false;
  const otherParts = rivals.filter(
    ({ work, title }) =>
      work.kind === 'movie' &&
      title.key !== key &&
      parseSequelTitle(title.text).seriesKey === seriesKey,
  );
  const hasFirstFilm = otherParts.some(
    ({ work, title }) =>
      title.key === seriesKey &&
      inRange((own.work.year ?? 0) - (work.year ?? 0), 0, MAX_SEQUEL_DELAY),
  );
  // A catalog that lacks the first film cannot rule it out.
  if (hasUnreadNumber && !hasFirstFilm) return true;
  return otherParts.some(part => !isRuledOut(part, own));
}

/** A "The" is often set so small that its absence proves nothing. */
function mayLackArticle(own: TextEvidence, rivals: TextEvidence[]): boolean {
  return (
    !isArticleUnread(own.title) &&
    listNamesakes(own, rivals).some(
      rival => isArticleUnread(rival.title) && !isRuledOut(rival, own),
    )
  );
}

/** False for an everyday word, and for the name of a band, a place or a team. */
function isRareWord(key: string): boolean {
  return (
    !isCommonWord(key) &&
    !loadNameLists().entries.some(entry => entry.key === key)
  );
}

function getMinDistinctiveLength({
  work,
  title,
  filmScore,
}: TextEvidence): number {
  const isFilm = work.kind === 'movie';
  if (isFilm && filmScore >= MIN_FILM_POSTER_SCORE)
    return MIN_DISTINCTIVE_LENGTHS.onFilmPoster;
  if (getMajorWords(title.text).length > 1)
    return MIN_DISTINCTIVE_LENGTHS.severalWords;
  return isFilm && filmScore > -MIN_FILM_POSTER_SCORE && isRareWord(title.key)
    ? MIN_DISTINCTIVE_LENGTHS.oneRareWord
    : MIN_DISTINCTIVE_LENGTHS.oneWord;
}

/** Works that share a title divide its probability, so only the title is tested. */
function isDistinctive(evidence: TextEvidence): boolean {
  const { work, title } = evidence;
  return (
    title.glyphs.length >= getMinDistinctiveLength(evidence) &&
    title.similarity >= FULLY_READ_SIMILARITY &&
    !title.isCited &&
    // A cataloger adds a note where other posters have the same words.
    !hasTrailingNote(work.title)
  );
}

function isFilmCorroborated(
  evidence: TextEvidence,
  rivals: TextEvidence[],
  hasSecondFact: boolean,
): boolean {
  const { title, creditCount, otherNameCount, hasOnlyOtherYears } = evidence;
  // A director or a star may return in a remake, so one name does not date a film.
  const mayBeUnlistedRemake =
    (otherNameCount >= 2 && creditCount < ONE_FULL_NAME) ||
    (hasOnlyOtherYears && creditCount < TWO_NAMES);
  const hasSubtitle =
    title.hasSubtitle &&
    (evidence.work.year ?? Infinity) >= FIRST_FRANCHISE_YEAR;
  const mayBeUnlistedSequel =
    (hasSubtitle || title.isCited) && creditCount < THREE_NAMES;
  const mayBeOtherKind =
    evidence.filmScore <= -MIN_FILM_POSTER_SCORE && creditCount < TWO_NAMES;
  if (
    mayBeUnlistedRemake ||
    mayBeUnlistedSequel ||
    mayBeOtherKind ||
    mayLackArticle(evidence, rivals) ||
    mayBeOtherPart(evidence, rivals)
  )
    return false;
  const subtitledParts = rivals.filter(
    rival =>
      rival.title.form === 'part' && rival.title.key.startsWith(title.key),
  );
  return (
    (isDistinctive(evidence) && subtitledParts.length < 2) ||
    (isTitleRead(title) && (hasSecondFact || evidence.hasSameYear)) ||
    creditCount >=
      (title.similarity >= HALF_READ_SIMILARITY ? TWO_NAMES : THREE_NAMES)
  );
}

/** True when another title with nearly the same words was read as fully. */
function hasNearDuplicate(own: TextEvidence, rivals: TextEvidence[]): boolean {
  return rivals.some(
    ({ work, title, filmScore }) =>
      (work.kind === 'movie'
        ? filmScore > -MIN_FILM_POSTER_SCORE
        : title.key !== own.title.key) &&
      title.similarity >= own.title.similarity - NEAR_DUPLICATE_TOLERANCE &&
      title.score >= own.title.score * (1 - NEAR_DUPLICATE_TOLERANCE),
  );
}

function isDescriptionCorroborated(
  evidence: TextEvidence,
  hasSecondFact: boolean,
): boolean {
  const { work, title, hasSameYear, hasOnlyOtherYears } = evidence;
  const isNamedForYear = work.title.includes(String(work.year));
  if (isNamedForYear && !hasSameYear) return false;
  // Performers meet again elsewhere, and a band has many posters a year.
  if (work.kind === 'music' || work.kind === 'sports') {
    return (
      title.similarity >= FULLY_READ_SIMILARITY &&
      (hasSecondFact || isNamedForYear) &&
      !hasOnlyOtherYears
    );
  }
  const isLongDescription =
    title.score >= LONG_DESCRIPTION.minScore &&
    title.areaShare >= LONG_DESCRIPTION.minAreaShare &&
    !hasTrailingNote(work.title);
  return (
    !hasOnlyOtherYears &&
    (isLongDescription ||
      isDistinctive(evidence) ||
      (isTitleRead(title) && hasSecondFact))
  );
}

/** True when the text continues a film's title, as a sequel's poster does. */
export function isContradicted(
  evidence: TextEvidence,
  rivals: TextEvidence[],
): boolean {
  const { work, title } = evidence;
  return (
    work.kind === 'movie' &&
    isTitleRead(title) &&
    (title.hasSequelSuffix || isPartOfLongerTitle(evidence, rivals))
  );
}

/**
 * Whether the text may give a firm match, as opposed to an uncertain one. A weak
 * match of the artwork counts as one more fact, and overrides no doubt.
 */
export function isCorroborated(
  evidence: TextEvidence,
  rivals: TextEvidence[],
  isArtworkMatch: boolean,
): boolean {
  const hasSecondFact = isArtworkMatch || evidence.creditCount >= ONE_SURNAME;
  return evidence.work.kind === 'movie'
    ? isFilmCorroborated(evidence, rivals, hasSecondFact)
    : isDescriptionCorroborated(evidence, hasSecondFact) &&
        (hasSecondFact || !hasNearDuplicate(evidence, rivals));
}
