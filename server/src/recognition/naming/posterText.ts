import { uniqBy } from 'es-toolkit';
import {
  createAligner,
  PERFECT_SYMBOL_SCORE,
  type Aligner,
} from '../text/lookup/alignment';
import { createGlyphs } from '../text/lookup/glyphs';
import type { TextIndex } from '../text/lookup/textIndex';
import { toSearchKey } from '../text/searchKey';
import type { TextLine } from '../text/types';
import { findCues, type Cues } from './cues';
import { findDates, type EventDate } from './dates';
import { findCast, type Cast } from './names/findCast';
import { findNames, type NameMatch } from './names/findNames';
import type { NameList } from './names/nameLists';
import { findRows, type Row } from './layout/rows';
import { isSpannedBy, type Span } from './names/spans';
import { splitWords } from './words/vocabulary';

const WPA_MARK =
  /(?<![a-z])w[.·, ]{0,2}p[.·, ]{0,2}a(?![a-z])|\bw\.[rb][. ]+a\.|wpa.?(art|fed)|federal ?(art|theat|music|writers)|art ?project/i;
/** The emblem stacks USA, WORK and WPA, whose P is often misread. */
const WPA_EMBLEM_ROWS = [/^usa$/, /^work$/, /^w.a$/];
const WPA_IMPRINTS = [
  'Federal Art Project',
  'Federal Music Project',
  'Federal Theatre',
  'Federal Writers Project',
  'WPA Art Project',
  'Works Progress Administration',
  'Work Projects Administration',
].map(toSearchKey);
/** An imprint is tiny, so half of a perfect alignment score is a good reading. */
const MIN_IMPRINT_SIMILARITY = 0.55;
/** WPA posters announce plays, concerts and shows, but are collected as WPA posters. */
const WPA_IMPRINT_SCORE = 20;
const ACTOR_SCORE = 2;
const MAX_COUNTED_ACTORS = 3;
const CARRIER_SCORE = 3;
const MIN_CARRIER_EVIDENCE = 11;
const CITY_SCORE = 0.5;
/** Below this evidence a place name, such as Reading, is rather an ordinary word. */
const MIN_PLACE_EVIDENCE = 8.5;

/** Everything that was recognized in a poster's text. */
export interface PosterText {
  rows: Row[];
  names: NameMatch[];
  cast: Cast;
  dates: EventDate[];
  hasWpaImprint: boolean;
  cues: Cues;
}

export function selectNames(
  names: NameMatch[],
  ...lists: NameList[]
): NameMatch[] {
  return names.filter(({ list }) => lists.includes(list));
}

export function selectPlaces(
  names: NameMatch[],
  list: 'cities' | 'venues',
): NameMatch[] {
  return selectNames(names, list).filter(
    ({ evidence }) => evidence >= MIN_PLACE_EVIDENCE,
  );
}

/** Initials such as SAS, and misread names, count only nearly alone in their row. */
export function selectCarriers(names: NameMatch[]): NameMatch[] {
  return selectNames(names, 'airlines').filter(
    ({ evidence, isExact, spans }) => {
      const isAlone = spans.every(
        span => splitWords(`${span.textBefore} ${span.textAfter}`).length <= 1,
      );
      return evidence >= MIN_CARRIER_EVIDENCE
        ? isExact || isAlone
        : isExact && isAlone && evidence >= MIN_PLACE_EVIDENCE;
    },
  );
}

function findWpaImprint(lines: TextLine[], align: Aligner): boolean {
  return (
    lines.some(line => WPA_MARK.test(line.text)) ||
    WPA_EMBLEM_ROWS.every(pattern =>
      lines.some(line => pattern.test(toSearchKey(line.text))),
    ) ||
    WPA_IMPRINTS.some(
      key =>
        align(key).score >=
        MIN_IMPRINT_SIMILARITY * PERFECT_SYMBOL_SCORE * key.length,
    )
  );
}

/** Singers and boxers also appear in films, so their names are no sign of one. */
function countActors(cast: Cast, names: NameMatch[]): number {
  const listedSpans = selectNames(
    names,
    'performers',
    'boxers',
    'artists',
  ).flatMap(name => name.spans);
  const count = (billings: Span[][]) =>
    billings.filter(spans => !isSpannedBy(spans, listedSpans)).length;
  return (
    count(cast.members.map(member => member.spans)) +
    count(cast.surnames.map(span => [span])) / 2
  );
}

export function parsePosterText(
  lines: TextLine[],
  index: TextIndex,
  currentYear: number,
): PosterText {
  const rows = findRows(lines);
  const joinedLines = rows
    .filter(row => lines.every(line => line.box !== row.box))
    .map(row => ({ ...row, text: row.quote }));
  const glyphs = createGlyphs([...lines, ...joinedLines]);
  const align = createAligner(glyphs);
  const names = findNames(glyphs, align);
  const cast = findCast(index, glyphs, align);
  const hasWpaImprint = findWpaImprint([...rows, ...lines], align);
  // Lines that are too doubtful to be rows still hold cue words.
  const cues = findCues(
    uniqBy([...rows, ...lines], line => line.box),
    selectPlaces(names, 'venues').length > 0,
  );
  cues.scores.film +=
    ACTOR_SCORE * Math.min(MAX_COUNTED_ACTORS, countActors(cast, names));
  if (selectCarriers(names).length > 0) cues.scores.travel += CARRIER_SCORE;
  if (hasWpaImprint) cues.scores.public += WPA_IMPRINT_SCORE;
  if (selectPlaces(names, 'cities').length > 0) cues.eventScore += CITY_SCORE;
  const dates = findDates(
    rows.map(row => row.text),
    currentYear,
  );
  return { rows, names, cast, dates, hasWpaImprint, cues };
}
