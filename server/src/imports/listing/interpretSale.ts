import type { Grade, IsoDate, Kind } from '@foldline/contract';
import { normalizeEdition, normalizeSize } from '../../catalog/printingKeys';
import { FORMAT_NAME } from '../../catalog/sizes';
import type { CatalogIndex } from './CatalogIndex';
import { parseGrade } from './grades';
import { parseTitle } from './parseTitle';
import { readPrinting, type SalePrinting } from './readPrinting';
import { hasTerm, joinTerms, type Term } from './tokenize';
import { readKind, type SaleContext } from './workEvidence';

/** What a file's columns and the operator state about a sale. */
interface StatedFacts {
  kind?: Kind;
  year?: number;
  edition?: string;
  size?: string;
  isLot?: boolean;
  isVouched?: boolean;
}

export interface SaleDescription {
  source: string;
  title: string;
  credits: string[];
  soldAt: IsoDate;
  conditionText: string | null;
  statedFacts: StatedFacts;
}

/** The fields of a sale that decide which posters it is a comp for. */
export interface SaleInterpretation extends SalePrinting {
  /** Null for an unclear listing and for an item that is not a poster. */
  titleKey: string | null;
  workId: string | null;
  kind: Kind | null;
  isLot: boolean;
  isSigned: boolean;
  grade: Grade | null;
}

function describesPoster(terms: Term[]): boolean {
  if (hasTerm(terms, 'merchandise')) return false;
  return (
    !hasTerm(terms, 'otherMedium') ||
    hasTerm(terms, 'poster') ||
    FORMAT_NAME.test(joinTerms(terms, 'size'))
  );
}

/** Depends only on its arguments, so a sale can be interpreted again later. */
export function interpretSale(
  sale: SaleDescription,
  catalog: CatalogIndex,
): SaleInterpretation {
  const stated = sale.statedFacts;
  const context: SaleContext = {
    kind: stated.kind ?? null,
    year: stated.year ?? null,
    editionKey: stated.edition ? normalizeEdition(stated.edition) : null,
    sizeKey: normalizeSize(stated.size ?? null),
    credits: sale.credits,
    saleYear: Number(sale.soldAt.slice(0, 4)),
  };
  const title = parseTitle(sale.title, context, catalog);
  const { terms, work } = title;
  const isPoster = describesPoster(terms);
  return {
    titleKey: isPoster ? title.titleKey : null,
    workId: isPoster && work ? work.id : null,
    kind: context.kind ?? work?.kind ?? readKind(terms),
    isLot:
      stated.isLot ??
      (hasTerm(terms, 'lot') ||
        /(?:sheet|card|lc)s\b/.test(joinTerms(terms, 'size'))),
    isSigned: hasTerm(terms, 'signed'),
    grade:
      parseGrade(sale.conditionText ?? '', sale.source) ??
      parseGrade(joinTerms(terms, 'grade'), sale.source),
    ...readPrinting(title, context, stated.isVouched ?? false),
  };
}
