import { isTitleRead } from './matchTitle';
import type { TextEvidence } from './textEvidence';

/** What each feature adds to the log odds. See docs/text-recognition.md. */
const WEIGHTS = {
  intercept: -11.1,
  isComprehensiveCatalog: 1.6,
  recency: 1.5,
  titleInformation: 2.2,
  descriptiveTitleInformation: 1.9,
  titleProminence: 4,
  titleBlockShare: 3.4,
  titleAreaShare: 3,
  titleNarrowness: -10,
  creditCount: 2.5,
  creditCountWithoutTitle: 1.7,
  otherNameCount: -2,
  hasSameYear: 2.5,
  hasOnlyOtherYears: -1.1,
  isOtherEra: -2.5,
  isCited: -2,
  hasSequelSuffix: -3.3,
  isPartOfLongerTitle: -2.6,
};
type Feature = keyof typeof WEIGHTS;

export function isPartOfLongerTitle(
  { title }: TextEvidence,
  rivals: TextEvidence[],
): boolean {
  return rivals.some(
    ({ title: other }) =>
      other.key !== title.key &&
      other.key.includes(title.key) &&
      other.score > title.score + 1 &&
      isTitleRead(other),
  );
}

export function getFeatures(
  evidence: TextEvidence,
  rivals: TextEvidence[],
): Record<Feature, number | boolean> {
  const { work, title } = evidence;
  const creditCount = Math.min(evidence.creditCount, 6);
  const titleScore = Math.max(0, title.score);
  const titleInformation = Math.log1p(titleScore / 5);
  return {
    intercept: 1,
    isComprehensiveCatalog: evidence.isComprehensiveCatalog,
    // Few posters survive from the early decades.
    recency:
      work.kind === 'movie' && work.year !== null
        ? (Math.min(work.year, 1990) - 1970) / 50
        : 0,
    titleInformation,
    // Such a title is spread over the poster, so its layout earns it little.
    descriptiveTitleInformation: work.kind === 'movie' ? 0 : titleInformation,
    titleProminence: title.similarity * title.prominence,
    titleBlockShare: title.similarity * title.blockShare,
    titleAreaShare: Math.min(1, titleScore / 10) * title.areaShare,
    // Shop signs and watermarks are much narrower than a poster's title.
    titleNarrowness:
      evidence.credits.length === 0 && Math.max(0, 1 - title.width / 0.22),
    creditCount,
    creditCountWithoutTitle: creditCount * (1 - title.similarity),
    otherNameCount: Math.log1p(evidence.otherNameCount),
    hasSameYear: evidence.hasSameYear,
    hasOnlyOtherYears: evidence.hasOnlyOtherYears,
    isOtherEra: evidence.isOtherEra,
    isCited: title.isCited && title.similarity,
    hasSequelSuffix: title.hasSequelSuffix && title.similarity,
    isPartOfLongerTitle: isPartOfLongerTitle(evidence, rivals),
  };
}

/** The odds that the poster is this work rather than one outside the catalog. */
export function getTextOdds(
  evidence: TextEvidence,
  rivals: TextEvidence[],
): number {
  const features = getFeatures(evidence, rivals);
  const logOdds = (Object.keys(WEIGHTS) as Feature[]).reduce(
    (sum, name) => sum + WEIGHTS[name] * Number(features[name]),
    0,
  );
  return Math.exp(logOdds);
}
