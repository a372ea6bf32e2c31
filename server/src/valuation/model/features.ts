import { normalizeCredit } from '../../catalog/credits';
import type { Identity } from '../../catalog/types';

export interface Feature {
  group: FeatureGroup;
  key: string;
  value: number;
}

/** Prior variance of a weight, as a share of the variance between printings. */
const FACT_SHARES = {
  kind: 0.3,
  year: 0.1,
  decade: 0.1,
  credit: 0.3,
  size: 0.3,
  type: 0.5,
  edition: 0.1,
};

/** Scaled by how much title words proved to explain. */
const WORD_SHARES = { word: 0.55, lastWord: 0.25, creditWord: 0.2 };

type FeatureGroup = keyof typeof FACT_SHARES | keyof typeof WORD_SHARES;

const MAX_CREDIT_COUNT = 4;
const REFERENCE_YEAR = 1975;
const YEARS_PER_UNIT = 25;

export function isWordGroup(
  group: FeatureGroup,
): group is keyof typeof WORD_SHARES {
  return group in WORD_SHARES;
}

export function getVarianceShare(
  group: FeatureGroup,
  wordShare: number,
): number {
  return isWordGroup(group)
    ? WORD_SHARES[group] * wordShare
    : FACT_SHARES[group];
}

export function getFeatureKey(
  group: FeatureGroup,
  name: string | null,
): string {
  return `${group}:${name}`;
}

export function getDecade(year: number): number {
  return year - (year % 10);
}

/** Scales to unit length, so that a long title or cast carries no extra weight. */
function createFeatures(
  group: FeatureGroup,
  names: (string | null)[],
): Feature[] {
  const distinctNames = [...new Set(names)].filter(name => name !== null);
  return distinctNames.map(name => ({
    group,
    key: getFeatureKey(group, name),
    value: 1 / Math.sqrt(distinctNames.length),
  }));
}

export function getCreditKeys({ work }: Identity): string[] {
  return work.credits.slice(0, MAX_CREDIT_COUNT).map(normalizeCredit);
}

function getEraFeatures({
  work: { kind },
  printing: { year },
}: Identity): Feature[] {
  if (year === null) return [];
  return [
    {
      group: 'year',
      key: getFeatureKey('year', kind),
      value: (year - REFERENCE_YEAR) / YEARS_PER_UNIT,
    },
    ...createFeatures('decade', [`${kind} ${getDecade(year)}`]),
  ];
}

/** Without a plural "s", so that "Flowers" and "Flower" share a word. */
export function getTitleWords({ work }: Identity): string[] {
  return work.titleKey.split(' ').map(word => word.replace(/(?<=...)s$/, ''));
}

function getWordFeatures(identity: Identity): Feature[] {
  const words = getTitleWords(identity);
  const [creditKey] = getCreditKeys(identity);
  return [
    ...createFeatures('word', words),
    // The last word often names the object or its series: "poster", "Myths".
    ...createFeatures('lastWord', words.slice(-1)),
    ...createFeatures(
      'creditWord',
      creditKey ? words.map(word => `${creditKey}:${word}`) : [],
    ),
  ];
}

function computeFeatures(identity: Identity): Feature[] {
  const { type, variantKey, sizeKey } = identity.printing;
  return [
    ...createFeatures('kind', [identity.work.kind]),
    ...getEraFeatures(identity),
    ...createFeatures('credit', getCreditKeys(identity)),
    ...createFeatures('size', [sizeKey ?? 'unstated']),
    ...createFeatures('type', [type]),
    ...createFeatures('edition', [`${type} ${variantKey}`]),
    ...getWordFeatures(identity),
  ];
}

/** Cross-validation asks for each identity's features a dozen times. */
const featureCache = new WeakMap<Identity, Feature[]>();

export function getFeatures(identity: Identity): Feature[] {
  const features = featureCache.get(identity) ?? computeFeatures(identity);
  featureCache.set(identity, features);
  return features;
}
