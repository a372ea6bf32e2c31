import {
  PERFECT_SYMBOL_SCORE,
  type Aligner,
} from '../../text/lookup/alignment';
import {
  createTermMatcher,
  type TermMatch,
} from '../../text/lookup/findCandidates';
import type { Glyph } from '../../text/lookup/glyphs';
import { getWork, type TextIndex } from '../../text/lookup/textIndex';
import { toSearchKey } from '../../text/searchKey';
import { createSpans, isSpannedBy, type Span } from './spans';
import { isCommonWord } from '../words/vocabulary';

const MAX_SHORTLIST_LENGTH = 30;
/** About eight letters. Among a catalog's names, lower scores occur by chance. */
const MIN_NAME_SCORE = 17;
const MIN_SIMILARITY = 0.7;
/** Someone with this many films may be billed by surname alone. */
const MIN_STAR_FILM_COUNT = 8;
const MAX_SAMPLED_WORK_COUNT = 30;

/** Someone on the poster who is credited on a film of the catalog. */
export interface CastMember {
  name: string;
  spans: Span[];
  filmYears: number[];
}

export interface Cast {
  members: CastMember[];
  /** Stars whose first names are not printed or were not read. */
  surnames: Span[];
}

function getFilms(index: TextIndex, { workIndexes }: TermMatch) {
  return Array.from(
    workIndexes.subarray(0, MAX_SAMPLED_WORK_COUNT),
    workIndex => getWork(index, workIndex),
  ).filter(work => work.kind === 'movie');
}

function isClearlyRead({ score, key }: TermMatch): boolean {
  return score >= MIN_SIMILARITY * PERFECT_SYMBOL_SCORE * key.length;
}

function findMembers(index: TextIndex, matches: TermMatch[]): CastMember[] {
  const members: CastMember[] = [];
  for (const match of matches.toSorted((a, b) => b.score - a.score)) {
    if (match.score < MIN_NAME_SCORE || !isClearlyRead(match)) continue;
    const films = getFilms(index, match);
    const name = films[0]?.credits.find(
      credit => toSearchKey(credit) === match.key,
    );
    const spans = createSpans(match.glyphs);
    if (!name || members.some(other => isSpannedBy(spans, other.spans)))
      continue;
    members.push({
      name,
      spans,
      filmYears: films.flatMap(film => film.year ?? []),
    });
  }
  return members;
}

/** An unlisted film's stars have usually made other films, which are listed. */
export function findCast(
  index: TextIndex,
  glyphs: Glyph[],
  align: Aligner,
): Cast {
  const matchTerms = createTermMatcher(glyphs, align);
  const members = findMembers(
    index,
    matchTerms(index.names, MAX_SHORTLIST_LENGTH),
  );
  const memberSpans = members.flatMap(member => member.spans);
  const surnames = matchTerms(index.surnames, MAX_SHORTLIST_LENGTH)
    .filter(
      match =>
        isClearlyRead(match) &&
        match.glyphs.length === match.key.length &&
        match.glyphs[0]!.isWordStart &&
        match.glyphs.at(-1)!.isWordEnd &&
        !isCommonWord(match.key) &&
        getFilms(index, match).length >= MIN_STAR_FILM_COUNT,
    )
    .flatMap(match => createSpans(match.glyphs))
    .filter(span => !isSpannedBy([span], memberSpans));
  return { members, surnames };
}
