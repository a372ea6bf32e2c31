import {
  NO_COPY_DETAILS,
  type ExclusionReason,
  type Grade,
  type IsoDate,
  type Kind,
} from '@foldline/contract';
import type { CatalogIndex } from '../../catalog/CatalogIndex';
import { isAutographed, parseCopyDetails } from '../../catalog/copyDetails';
import { parseDescription } from '../../catalog/description';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { resolveWork } from '../../catalog/resolveWork';
import { FORMAT_NAME } from '../../catalog/sizes';
import type { CatalogPrinting, CatalogWork } from '../../catalog/types';
import { createWork } from '../../catalog/works';
import {
  describeSale,
  findListingDoubt,
  inferKind,
  isReleasedBySale,
  type SaleContext,
} from './describeSale';
import { parseGrade } from './grades';
import { parseTitle, type ParsedTitle } from './parseTitle';
import { hasTerm, joinTerms, type Term } from './tokenize';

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

interface SaleLink {
  /** Null for an unclear listing and for an item that is not a poster. */
  work: CatalogWork | null;
  printing: CatalogPrinting | null;
  /** Why a sale of `work` has no printing. */
  doubt: ExclusionReason | null;
}

/** The fields of a sale that decide which posters it is a comp for. */
export interface SaleInterpretation extends SaleLink {
  isLot: boolean;
  isAutographed: boolean;
  grade: Grade | null;
}

const NO_LINK: SaleLink = { work: null, printing: null, doubt: null };

function describesPoster(terms: Term[]): boolean {
  if (hasTerm(terms, 'merchandise')) return false;
  return (
    !hasTerm(terms, 'otherMedium') ||
    hasTerm(terms, 'poster') ||
    FORMAT_NAME.test(joinTerms(terms, 'size'))
  );
}

/** The work of the title's name, or a new one. Null when several fit. */
function resolveName(
  { name, terms }: ParsedTitle,
  sale: SaleDescription,
  context: SaleContext,
  catalog: CatalogIndex,
): CatalogWork | null {
  if (name === null) return null;
  const description = {
    ...describeSale(terms, null, context),
    title: name,
    titleKey: normalizeTitle(name),
  };
  const namesakes = catalog
    .findNamesakes(name)
    .filter(work => work.source === 'sale' || isReleasedBySale(work, context));
  const resolution = resolveWork(description, namesakes);
  if (resolution.status === 'found') return resolution.work;
  if (resolution.status === 'ambiguous') return null;
  const sizeText = sale.statedFacts.size ?? joinTerms(terms, 'size');
  const kind = inferKind(description, sizeText);
  return createWork({ ...description, kind }, 'sale');
}

function linkSale(
  title: ParsedTitle,
  sale: SaleDescription,
  context: SaleContext,
  catalog: CatalogIndex,
): SaleLink {
  if (!describesPoster(title.terms)) return NO_LINK;
  const work = title.work ?? resolveName(title, sale, context, catalog);
  if (!work) return NO_LINK;
  const description = describeSale(title.terms, work, context);
  const doubt = title.isListing
    ? findListingDoubt(description, work, context)
    : null;
  if (doubt) {
    return catalog.hasWork(work) ? { work, printing: null, doubt } : NO_LINK;
  }
  return { work, printing: catalog.mergeDescription(work, description), doubt };
}

function isSaleAutographed(
  sale: SaleDescription,
  terms: Term[],
  work: CatalogWork,
): boolean {
  const copy = {
    ...NO_COPY_DETAILS,
    isSigned: hasTerm(terms, 'signed'),
    copyNumber: joinTerms(terms, 'fraction') || null,
    ...parseCopyDetails(sale.statedFacts.edition ?? null, work.kind),
  };
  return isAutographed(copy, work);
}

/** Adds the sale's work and printing to `catalog` where it lacks them. */
export function interpretSale(
  sale: SaleDescription,
  catalog: CatalogIndex,
): SaleInterpretation {
  const { kind, year, edition, size, isLot, isVouched } = sale.statedFacts;
  const context: SaleContext = {
    stated: parseDescription({
      title: sale.title,
      credits: sale.credits,
      kind,
      year,
      edition,
      sizeLabel: size,
    }),
    saleYear: Number(sale.soldAt.slice(0, 4)),
    isVouched: isVouched ?? false,
  };
  const title = parseTitle(sale.title, context, catalog);
  const { terms } = title;
  const link = linkSale(title, sale, context, catalog);
  return {
    ...link,
    isLot:
      isLot ??
      (hasTerm(terms, 'lot') ||
        /(?:sheet|card|lc)s\b/.test(joinTerms(terms, 'size'))),
    isAutographed:
      link.work !== null && isSaleAutographed(sale, terms, link.work),
    grade:
      parseGrade(sale.conditionText ?? '', sale.source) ??
      parseGrade(joinTerms(terms, 'grade'), sale.source),
  };
}
