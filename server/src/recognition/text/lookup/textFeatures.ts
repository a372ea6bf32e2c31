import { clamp } from 'es-toolkit';
import {
  hasLikelierNamesake,
  isArticleUnread,
  isRemake,
  listNamesakes,
} from './namesakes';
import {
  hasBetterRival,
  hasLargerRival,
  isPartOfLongerTitle,
  isRepeatedEntry,
} from './relatives';
import type { TextEvidence } from './textEvidence';

const LEAD_CREDIT_COUNT = 3;
/** Shop signs and watermarks are narrower than this, in long edges of the sheet. */
const MIN_TITLE_WIDTH = 0.22;
/** About 16 letters. A longer match is as likely a tagline or a cited film. */
const MAX_FILM_TITLE_SCORE = 36;

function getInformation(score: number): number {
  return Math.log1p(Math.max(0, score) / 5);
}

function getCommonFeatures(evidence: TextEvidence, rivals: TextEvidence[]) {
  const { work, title, credits } = evidence;
  return {
    titleNarrowness:
      credits.length === 0 &&
      clamp(2 * (1 - title.width / MIN_TITLE_WIDTH), 0, 1),
    // Any pattern may be read as a letter or two.
    isBareInitials: credits.length === 0 && title.glyphs.length <= 2,
    isAlias: title.text !== work.title,
    isPartOfLongerTitle: isPartOfLongerTitle(evidence, rivals),
    hasBetterRival: hasBetterRival(evidence, rivals),
    hasSameYear: evidence.hasSameYear,
    hasOnlyOtherYears: evidence.hasOnlyOtherYears,
    cueGap: clamp((evidence.cueGap - 1) / 14, 0, 1),
  };
}

function getFilmFeatures(evidence: TextEvidence, rivals: TextEvidence[]) {
  const { work, title, credits, filmScore } = evidence;
  const creditInformation = Math.log1p(Math.min(evidence.creditCount, 6));
  const leadCount = credits
    .filter(({ name }) => work.credits.indexOf(name) < LEAD_CREDIT_COUNT)
    .reduce((sum, { weight }) => sum + Math.min(1, 2 * weight), 0);
  const unreadLeadShare =
    1 - leadCount / clamp(work.credits.length, 1, LEAD_CREDIT_COUNT);
  const hasBothLeads =
    credits.filter(({ name }) => work.credits.indexOf(name) < 2).length === 2;
  return {
    isFilm: true,
    // Few posters survive from the early decades.
    recency: (Math.min(work.year ?? 1950, 1950) - 1950) / 30,
    isRemake: isRemake(evidence, rivals),
    hasLikelierNamesake: hasLikelierNamesake(evidence, rivals),
    careerGap: clamp((evidence.careerGap - 5) / 25, 0, 1),
    titleInformation: getInformation(
      Math.min(title.score, MAX_FILM_TITLE_SCORE),
    ),
    titleClarity: title.similarity ** 4,
    titleProminence: title.similarity * title.prominence,
    titleBlockShare: title.similarity * title.blockShare,
    titleAreaShare: clamp(title.score / 10, 0, 1) * title.areaShare,
    titleNameShare: title.similarity * title.nameShare,
    isShortened: title.form === 'part' && title.similarity,
    isArticleUnread: credits.length === 0 && isArticleUnread(title),
    hasNamesakeWithoutArticle:
      isArticleUnread(title) &&
      listNamesakes(evidence, rivals).some(
        rival => !isArticleUnread(rival.title),
      ),
    isScattered: title.form === 'phrases' && title.similarity,
    isCited: title.isCited && title.similarity,
    hasLargerRival: credits.length === 0 && hasLargerRival(evidence, rivals),
    hasSequelSuffix: title.hasSequelSuffix && title.similarity,
    hasUnreadNumber: title.hasUnreadNumber && title.similarity,
    creditInformation,
    castWithoutTitle:
      clamp(evidence.creditCount - 1, 0, 4) * (1 - title.similarity),
    leadsWithoutTitle:
      hasBothLeads && evidence.otherNameCount === 0 && 1 - title.similarity,
    // A poster whose names are legible shows the film's leads among them. One
    // other name is often only the director's.
    unreadLeads:
      work.credits.length > 0 &&
      unreadLeadShare *
        Math.log1p(
          Math.max(0, evidence.otherNameCount - 0.8) + evidence.creditCount,
        ),
    otherNameCount:
      Math.log1p(evidence.otherNameCount) * (1 - title.similarity),
    // A release date alone gives a score of -1.
    otherKindScore: clamp((-filmScore - 1) / 2, 0, 2),
  };
}

/** Such a title describes its poster, and its words stand anywhere on it. */
function getDescriptionFeatures(
  evidence: TextEvidence,
  rivals: TextEvidence[],
) {
  const { title, creditCount, filmScore } = evidence;
  return {
    isDescribed: true,
    isRepeatedEntry: isRepeatedEntry(evidence, rivals),
    descriptionInformation: getInformation(title.score),
    descriptionShare: title.similarity,
    isQuotationOnly: title.form === 'part' && title.similarity,
    descriptionProminence: clamp(title.score / 15, 0, 1) * title.prominence,
    descriptionAreaShare: clamp(title.score / 15, 0, 1) * title.areaShare,
    descriptionCommonShare: title.commonShare,
    isWholeHeadline:
      title.form === 'whole' &&
      title.prominence * title.blockShare ** 2 * (1 - title.nameShare),
    descriptionCreditInformation: Math.log1p(creditCount),
    filmScore: clamp(filmScore / 3, 0, 2),
    nonFilmScore: clamp(-filmScore / 3, 0, 1),
  };
}

export type Feature = keyof (ReturnType<typeof getCommonFeatures> &
  ReturnType<typeof getFilmFeatures> &
  ReturnType<typeof getDescriptionFeatures>);

/** The features that apply to the work's kind, with their values. */
export function getFeatures(
  evidence: TextEvidence,
  rivals: TextEvidence[],
): [Feature, number][] {
  return Object.entries({
    ...getCommonFeatures(evidence, rivals),
    ...(evidence.work.kind === 'movie'
      ? getFilmFeatures(evidence, rivals)
      : getDescriptionFeatures(evidence, rivals)),
  }).map(([name, value]) => [name as Feature, Number(value)]);
}
