import { median } from 'es-toolkit';
import type { YearRange } from '../../naming/eraCues';
import type { PosterEvidence } from './posterEvidence';
import type { IndexedWork } from './textIndex';

export interface EraEvidence {
  hasSameYear: boolean;
  hasOnlyOtherYears: boolean;
  /** The years between the work and the careers of the names on the poster. */
  careerGap: number;
  /** The largest such gap to the poster's studio, color process and the like. */
  cueGap: number;
}

export function compareEra(
  { title, kind, year, usYear }: IndexedWork,
  { years, careers, cueYears }: PosterEvidence,
): EraEvidence {
  if (year === null)
    return {
      hasSameYear: false,
      hasOnlyOtherYears: false,
      careerGap: 0,
      cueGap: 0,
    };
  const lastYear = usYear ?? year;
  const getGap = ([first, last]: YearRange) =>
    Math.max(0, first - lastYear, year - last);
  // A film's copyright may date from the year before its release.
  const tolerance = kind === 'movie' ? 1 : 0;
  const isOtherYear = (printedYear: number) =>
    getGap([printedYear, printedYear]) > tolerance &&
    !title.includes(String(printedYear));
  return {
    hasSameYear: years.includes(year) || years.includes(lastYear),
    hasOnlyOtherYears: years.length > 0 && years.every(isOtherYear),
    careerGap: careers.length > 0 ? median(careers.map(getGap)) : 0,
    cueGap: Math.max(0, ...cueYears.map(getGap)),
  };
}
