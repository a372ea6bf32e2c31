import type { PrintingHints } from '../../catalog/preselect';
import { isLegible } from './layout';
import type { TextLine } from './types';

/** In long edges of the sheet. Anything taller belongs to the design. */
export const MAX_SMALL_PRINT_HEIGHT = 0.035;

/** OCR drops some spaces, so these patterns do not rely on word boundaries. */
const REPRODUCTION_MARK = /(?<!we)re-?print|reproduction|facsimile/i;
const LEGAL_WARNING =
  /prohibit|forbid|unauthori|permission|not\s*(to\s*)?be|not\s*for|interdit|rights/i;
const RERELEASE_MARK = /re-release|\brerelease|\bre-?issue/i;
/** National Screen Service numbers: "R72/210", and from 1977 "R820106". */
const RERELEASE_NUMBER =
  /(?<![A-Za-z])R[ -]?(?:([4-9]\d) ?[/-] ?\d{1,3}|([7-9]\d)0\d{3})(?![\d/-])/;
/** The recognizer has no © and reads it as C, @ or nothing. */
const COPYRIGHT_YEAR =
  /(?:copyright\s*\(?[c©@o0]?\)?|(?<![a-z])\(?[c©@]\)?)\s*((?:19|20)\d\d)(?!\d)/gi;

type BorderMark = Omit<PrintingHints, 'aspectRatio'>;

function findRereleaseNumber(
  texts: string[],
  workYear: number | null,
): BorderMark | undefined {
  return texts
    .flatMap((text): BorderMark[] => {
      const match = RERELEASE_NUMBER.exec(text);
      if (!match) return [];
      const year = 1900 + Number(match[1] ?? match[2]);
      return year >= (workYear ?? year)
        ? [{ type: 'rerelease', year, borderText: match[0] }]
        : [];
    })
    .at(0);
}

/** A notice from the work's own time proves nothing, since reprints copy it. */
function findLaterCopyright(
  texts: string[],
  workYear: number | null,
): BorderMark | undefined {
  const years = texts
    .flatMap(text => [...text.matchAll(COPYRIGHT_YEAR)])
    .map(match => Number(match[1]));
  const year = Math.max(...years);
  const isLater = workYear !== null && year > workYear + 1;
  return isLater ? { type: null, year, borderText: `© ${year}` } : undefined;
}

function findWord(texts: string[], pattern: RegExp): string | undefined {
  return texts.flatMap(text => pattern.exec(text) ?? []).at(0);
}

function findBorderMark(
  texts: string[],
  workYear: number | null,
): BorderMark | undefined {
  const copyright = findLaterCopyright(texts, workYear);
  const year = copyright?.year ?? null;
  const statements = texts.filter(
    text => !LEGAL_WARNING.test(text.replace(/all\s*rights\s*reserved/i, '')),
  );
  const reproductionWord = findWord(statements, REPRODUCTION_MARK);
  if (reproductionWord)
    return { type: 'reproduction', year, borderText: reproductionWord };
  const rereleaseNumber = findRereleaseNumber(texts, workYear);
  if (rereleaseNumber) return rereleaseNumber;
  const rereleaseWord = findWord(texts, RERELEASE_MARK);
  return rereleaseWord
    ? { type: 'rerelease', year, borderText: rereleaseWord }
    : copyright;
}

/** Never concludes "original": a reproduction repeats the original's border. */
export function getPrintingHints(
  lines: TextLine[],
  aspectRatio: number | null,
  workYear: number | null,
): PrintingHints {
  const texts = lines
    .filter(
      line => isLegible(line) && line.box.height <= MAX_SMALL_PRINT_HEIGHT,
    )
    .map(({ text }) => text);
  return {
    aspectRatio,
    type: null,
    year: null,
    borderText: null,
    ...findBorderMark(texts, workYear),
  };
}
