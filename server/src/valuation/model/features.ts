import { getItemType } from '../items';
import type { Item } from '../types';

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
  signed: 0.2,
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

function getEraFeatures({ kind, year }: Item): Feature[] {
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
export function getTitleWords({ titleKey }: Item): string[] {
  return titleKey.split(' ').map(word => word.replace(/(?<=...)s$/, ''));
}

function getWordFeatures(item: Item): Feature[] {
  const words = getTitleWords(item);
  const [creditKey] = item.creditKeys;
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

export function getFeatures(item: Item): Feature[] {
  return [
    ...createFeatures('kind', [item.kind]),
    ...getEraFeatures(item),
    ...createFeatures('credit', item.creditKeys.slice(0, MAX_CREDIT_COUNT)),
    ...createFeatures('size', [item.sizeKey ?? 'unstated']),
    ...createFeatures('type', [getItemType(item)]),
    ...createFeatures('edition', [item.editionKey]),
    ...createFeatures('signed', item.isSigned ? ['yes'] : []),
    ...getWordFeatures(item),
  ];
}
