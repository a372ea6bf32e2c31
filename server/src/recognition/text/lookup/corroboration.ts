import { isTitleRead } from './matchTitle';
import type { TextEvidence } from './textEvidence';
import { isPartOfLongerTitle } from './textOdds';

/** One surname, or most of one full name. */
const MIN_CREDIT_COUNT = 0.5;
/** Works that share a star need more than one surname to tell them apart. */
const SHARED_CAST_LEAD = 0.7;
const HALF_READ_SIMILARITY = 0.45;
const FULLY_READ_SIMILARITY = 0.8;
/** About 11 letters. Shorter titles turn up as other posters' phrases. */
const DISTINCTIVE_TITLE_SCORE = 25;

/** A sequel or remake that the names and the dates do not rule out. */
function isUnresolvedRelative(own: TextEvidence, rival: TextEvidence): boolean {
  if (rival === own || !rival.title.key.includes(own.title.key)) return false;
  const requiredLead =
    rival.creditCount >= MIN_CREDIT_COUNT ? SHARED_CAST_LEAD : MIN_CREDIT_COUNT;
  const isRuledOut =
    own.creditCount - rival.creditCount >= requiredLead ||
    (own.hasSameYear && !rival.hasSameYear) ||
    rival.isOtherEra;
  return !isRuledOut;
}

function isContradicted(
  evidence: TextEvidence,
  rivals: TextEvidence[],
): boolean {
  const { work, title, creditCount, hasOnlyOtherYears } = evidence;
  // A film's re-release has a later year, but the same stars.
  const mayBeRerelease = work.kind === 'movie' && creditCount > 1.5;
  const isSeriesListed =
    work.kind === 'movie' && evidence.isComprehensiveCatalog;
  return (
    title.hasSequelSuffix ||
    (title.hasUnreadNumber && !isSeriesListed) ||
    (hasOnlyOtherYears && !mayBeRerelease) ||
    isPartOfLongerTitle(evidence, rivals) ||
    rivals.some(rival => isUnresolvedRelative(evidence, rival))
  );
}

function hasTitleAndSecondFact({
  work,
  title,
  creditCount,
  hasSameYear,
}: TextEvidence): boolean {
  // Performers meet again elsewhere, so the venue in such a title must be read.
  const isRead =
    work.kind === 'movie'
      ? isTitleRead(title)
      : Math.max(title.similarity, title.wordSimilarity) >=
        FULLY_READ_SIMILARITY;
  // A band has many posters a year, and a festival named for its year has one.
  const isYearSpecific =
    work.kind !== 'music' || work.title.includes(String(work.year));
  return (
    isRead &&
    !title.isCited &&
    (creditCount >= MIN_CREDIT_COUNT || (hasSameYear && isYearSpecific))
  );
}

/** Valid only where a namesake or a sequel with this cast would be listed too. */
function isUniqueFilm({
  work,
  title,
  creditCount,
  isOtherKind,
}: TextEvidence): boolean {
  const isDistinctiveTitle =
    title.score >= DISTINCTIVE_TITLE_SCORE &&
    title.similarity >= FULLY_READ_SIMILARITY &&
    !title.isCited &&
    !isOtherKind;
  const minCreditCount = title.similarity >= HALF_READ_SIMILARITY ? 2 : 3;
  return (
    work.kind === 'movie' &&
    (isDistinctiveTitle || creditCount >= minCreditCount)
  );
}

/** Whether the text may give a firm match, as opposed to an uncertain one. */
export function isCorroborated(
  evidence: TextEvidence,
  rivals: TextEvidence[],
): boolean {
  if (isContradicted(evidence, rivals)) return false;
  if (evidence.isComprehensiveCatalog)
    return hasTitleAndSecondFact(evidence) || isUniqueFilm(evidence);
  const mayBeUnlistedSequel =
    evidence.work.kind === 'movie' && evidence.title.hasAdjoiningText;
  return hasTitleAndSecondFact(evidence) && !mayBeUnlistedSequel;
}
