import { MATCH_CONFIDENCE, titleSchema } from '@foldline/contract';
import { omit, sumBy } from 'es-toolkit';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { findWorkById, type TextIndex } from '../text/lookup/textIndex';
import type { RankedMatch } from '../text/rankWorks';
import type { TextLine } from '../text/types';
import type { PosterName, Recognition, WorkMatch } from '../types';
import { getTitleProbability } from './confidence';
import { SUBJECT_KINDS } from './cues';
import { findEra } from './era';
import type { Frame } from './isOnPoster';
import { parsePosterText } from './posterText';
import { composeTitle } from './subjects/composeTitle';
import { weighMatches } from './weighMatches';

/** Nothing has confirmed a name that was only read, so it is never a firm match. */
const MAX_NAME_CONFIDENCE = MATCH_CONFIDENCE - 0.01;
const MIN_LISTED_CONFIDENCE = 0.05;
const MAX_CREDIT_COUNT = 4;

export interface NamingInput extends Frame {
  lines: TextLine[];
  /** The catalog's matches for the same photo, best first. */
  matches: RankedMatch[];
}

export type Naming = Pick<Recognition, 'matches' | 'name' | 'prefill'>;

function isWorthListing(
  name: PosterName,
  matches: WorkMatch[],
  index: TextIndex,
): boolean {
  const isCoveredBy = ({ workId, confidence }: WorkMatch) =>
    confidence >= MATCH_CONFIDENCE ||
    (confidence >= name.confidence &&
      normalizeTitle(findWorkById(index, workId)?.title ?? '') ===
        normalizeTitle(name.title));
  return name.confidence >= MIN_LISTED_CONFIDENCE && !matches.some(isCoveredBy);
}

/** Names a poster from its own words, and weighs `matches` against that name. */
export function namePoster(
  input: NamingInput,
  index: TextIndex,
  currentYear: number,
): Naming {
  const poster = parsePosterText(input.lines, index, currentYear);
  const composed = composeTitle(poster, index);
  const { subject, lead, quotes } = composed;
  const title = titleSchema.safeParse(composed.title).data ?? null;
  const kind = subject && SUBJECT_KINDS[subject];
  const era = findEra(poster, subject === 'film', currentYear);
  const prefill =
    (title ?? kind ?? era.year) === null
      ? null
      : { title, kind, year: era.year };
  const weighed = weighMatches(input.matches, index, composed, poster);
  const matches = weighed.map(match => omit(match, ['probability']));
  if (title === null) return { matches, name: null, prefill };

  const unlistedProbability = 1 - sumBy(weighed, match => match.probability);
  const cast =
    subject === 'film' ? poster.cast.members.map(member => member.name) : [];
  const name = {
    title,
    kind: kind ?? 'other',
    ...era,
    credits: (lead?.credits ?? cast).slice(0, MAX_CREDIT_COUNT),
    confidence: Math.min(
      MAX_NAME_CONFIDENCE,
      getTitleProbability(composed, poster, input) *
        Math.max(0.15, unlistedProbability),
    ),
    evidence: { isArtworkMatch: false, matchedText: quotes },
  };
  return {
    matches,
    name: isWorthListing(name, matches, index) ? name : null,
    prefill,
  };
}
