import {
  MATCH_CONFIDENCE,
  type Kind,
  type WorkSummary,
} from '@foldline/contract';
import { meanBy } from 'es-toolkit';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { getMajorWords } from '../text/lookup/terms';
import {
  findWorkById,
  type IndexedWork,
  type TextIndex,
} from '../text/lookup/textIndex';
import { MAX_TEXT_CONFIDENCE, type RankedMatch } from '../text/rankWorks';
import { toSearchKey } from '../text/searchKey';
import {
  getSupport,
  MIN_SUBJECT_SCORE,
  scoreWords,
  SUBJECT_KINDS,
  SUBJECTS,
} from './cues';
import type { PosterText } from './posterText';
import type { ComposedTitle } from './subjects/composeTitle';
import { isKnownWord, splitWords } from './words/vocabulary';

/** Costs are subtracted from a match's log odds. */
const PARTIAL_TITLE_COST = 2;
const OTHER_EVENT_COST = 2;
const MIN_READ_WORD_SHARE = 0.75;

function getTitleKey(title: string): string {
  return toSearchKey(normalizeTitle(title));
}

function isEnglish(title: string): boolean {
  return (
    splitWords(title).every(isKnownWord) &&
    !/\b(l[ae]s?|el|il|d[eiu]|der|das)\b/i.test(title)
  );
}

/** Catalogs file one advertisement or sports poster under art, and another not. */
function getKindGroup(kind: Kind): Kind {
  return kind === 'movie' || kind === 'music' ? kind : 'other';
}

/** Words of the work's own title, as in "Grand Prix", say nothing against it. */
function getKindCost(
  work: WorkSummary,
  { subject, lead }: ComposedTitle,
  { cues }: PosterText,
): number {
  const workSubjects = SUBJECTS.filter(
    other => getKindGroup(SUBJECT_KINDS[other]) === getKindGroup(work.kind),
  );
  if (!subject || workSubjects.includes(subject)) return 0;
  // Archives file their plays and concerts under "other".
  if (work.kind === 'other' && work.credits.length === 0 && subject !== 'film')
    return 0;
  const workText = toSearchKey([work.title, ...work.credits].join(' '));
  const leadLogOdds =
    lead && !workText.includes(getTitleKey(lead.text)) ? lead.logOdds : 0;
  const cost =
    getSupport(cues, subject) +
    Math.max(0, leadLogOdds) -
    scoreWords(work.title)[subject] -
    Math.max(...workSubjects.map(other => cues.scores[other]));
  return cost >= MIN_SUBJECT_SCORE ? cost : 0;
}

/** The film "Trees" on a poster that reads "Farms Need Trees". */
function isPartOfTitle(
  work: WorkSummary,
  { title }: ComposedTitle,
  { cast }: PosterText,
): boolean {
  const [workWords, words] = [getMajorWords(work.title), getMajorWords(title)];
  return (
    words.length > workWords.length &&
    workWords.every(word => words.includes(word)) &&
    !cast.members.some(({ name }) => work.credits.includes(name))
  );
}

/** Another show of the same performer, or another poster of the same carrier. */
function isOtherEvent(work: WorkSummary, { rows }: PosterText): boolean {
  const text = toSearchKey(rows.map(row => row.text).join(' '));
  return (
    meanBy(getMajorWords(work.title), word => Number(text.includes(word))) <
    MIN_READ_WORD_SHARE
  );
}

function getTitleCost(
  work: WorkSummary,
  composed: ComposedTitle,
  poster: PosterText,
): number {
  if (work.kind === 'movie')
    return isPartOfTitle(work, composed, poster) ? PARTIAL_TITLE_COST : 0;
  if (work.kind === 'other' && work.credits.length === 0) return 0;
  return isOtherEvent(work, poster) ? OTHER_EVENT_COST : 0;
}

/** A foreign title is not taken, since US collectors use the catalog's. */
function findPrintedTitle(
  work: IndexedWork,
  { title }: ComposedTitle,
): string | undefined {
  const [key, workKey] = [getTitleKey(title), getTitleKey(work.title)];
  if (work.kind !== 'movie' || key.includes(workKey) || workKey.includes(key))
    return;
  return work.aliases?.find(
    alias => getTitleKey(alias) === key && isEnglish(alias),
  );
}

function lowerMatch(match: RankedMatch, cost: number): RankedMatch {
  const prior = Math.min(match.probability, MAX_TEXT_CONFIDENCE);
  const odds = (prior / (1 - prior)) * Math.exp(-cost);
  const probability = odds / (1 + odds);
  const confidence = Math.min(match.confidence, probability);
  return { ...match, probability, confidence };
}

/** Lowers the text matches that the poster's own name speaks against. Best first. */
export function weighMatches(
  matches: RankedMatch[],
  index: TextIndex,
  composed: ComposedTitle,
  poster: PosterText,
): RankedMatch[] {
  return matches
    .map(match => {
      const work = findWorkById(index, match.workId);
      if (!work || match.evidence.isArtworkMatch) return match;
      const cost =
        getKindCost(work, composed, poster) +
        (match.confidence < MATCH_CONFIDENCE
          ? getTitleCost(work, composed, poster)
          : 0);
      if (cost === 0)
        return { ...match, printedTitle: findPrintedTitle(work, composed) };
      return lowerMatch(match, cost);
    })
    .sort((a, b) => b.confidence - a.confidence);
}
