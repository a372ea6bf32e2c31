import type { Description, Kind, PrintingType } from '@foldline/contract';
import { parseEdition } from './editions';
import { normalizeTitle } from './normalizeTitle';
import { normalizeSize } from './sizes';

/** A scan's match, a typed entry, or a row of any file. */
export interface DescriptionInput extends Partial<Omit<Description, 'kind'>> {
  title: string;
  kind?: Kind | null;
  /** Decides among the works that fit equally well. */
  workId?: string | null;
  /**
   * True when an original's `year` is that of the work's first release, as in
   * a catalog row. A later year then names a remake and not a re-release.
   */
  definesWork?: boolean;
}

/** A description as the keys that the resolver compares. */
export interface ParsedDescription {
  title: string;
  titleKey: string;
  kind: Kind | null;
  credits: string[];
  /** The year of the work or of the printing. */
  year: number | null;
  /** The year that the edition states, else `year`. */
  printingYear: number | null;
  type: PrintingType | null;
  variantKey: string;
  sizeKey: string | null;
  workId: string | null;
  definesWork: boolean;
  /** A sale takes a missing year only from a catalogued printing. */
  isSale?: boolean;
}

/** What decides among the printings of one work. */
export type PrintingDescription = Pick<
  ParsedDescription,
  'type' | 'variantKey' | 'printingYear' | 'sizeKey' | 'isSale'
> & { title?: string };

/** "(1975)", "[1975]" or ", 1975", but not the year of "May 4, 1975". */
const YEAR_SUFFIX =
  /(?:(?<=\S) ?[([]((?:18|19|20)\d\d)[)\]]|(?<=[^\d\s,])(?:,| [-–]) ((?:18|19|20)\d\d))$/;

/** "Jaws (1975)" gives the title "Jaws" and the year 1975. */
export function splitYearSuffix(
  text: string,
): Pick<Description, 'title' | 'year'> {
  const match = YEAR_SUFFIX.exec(text);
  return {
    title: text.slice(0, match?.index),
    year: match && Number(match[1] ?? match[2]),
  };
}

export function parseDescription(input: DescriptionInput): ParsedDescription {
  const edition = parseEdition(input.edition ?? null);
  return {
    title: input.title,
    titleKey: normalizeTitle(input.title),
    kind: input.kind ?? null,
    credits: input.credits ?? [],
    year: input.year ?? edition.year,
    printingYear: edition.year ?? input.year ?? null,
    type: edition.type,
    variantKey: edition.variantKey,
    sizeKey: normalizeSize(input.sizeLabel ?? null) ?? edition.sizeKey,
    workId: input.workId ?? null,
    definesWork: input.definesWork ?? false,
  };
}

/** True when the description says that it is of a re-release or reproduction. */
export function isLaterPrinting({ type }: ParsedDescription): boolean {
  return type === 'rerelease' || type === 'reproduction';
}
