import type { ExclusionReason, Grade, IsoDate, Kind } from '@foldline/contract';
import type { CatalogIndex } from '../../catalog/CatalogIndex';
import {
  parseDescription,
  type ParsedDescription,
} from '../../catalog/description';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { findPrintingTitle } from '../../catalog/printingTitles';
import { resolveWork } from '../../catalog/resolveWork';
import { FORMAT_NAME } from '../../catalog/sizes';
import type { CatalogWork } from '../../catalog/types';
import { createWork } from '../../catalog/works';
import { stripHtml } from '../values/html';
import { describesAutograph, describesLot, describesPoster } from './copyFacts';
import {
  describeSale,
  hasFilmFormat,
  isReleasedBySale,
  type SaleContext,
} from './describeSale';
import { parseGrade } from './grades';
import { findListingDoubt, isUnvouched } from './listingDoubt';
import { parseTitle, type ParsedTitle } from './parseTitle';
import { joinTerms } from './tokenize';

const MARKETPLACE =
  /e-?bay|terapeak|etsy|amazon|mercari|bonanza|whatnot|poshmark|depop|facebook|craigslist/i;

/** What a file's columns and the operator state about a sale. */
interface StatedFacts {
  kind?: Kind;
  year?: number;
  edition?: string;
  size?: string;
  /** The adjective of a country other than the US. */
  origin?: string;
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

/** What a sale's text says about the copy, whatever its printing. */
export interface SaleFacts {
  isLot: boolean;
  isAutographed: boolean;
  /** True for a free-text listing that only its seller speaks for. */
  isUnvouched: boolean;
  grade: Grade | null;
}

export interface SaleMatch {
  /** A new work, when the catalog has none that fits. */
  work: CatalogWork;
  description: ParsedDescription;
  /** Why the sale is of no one printing. */
  doubt: ExclusionReason | null;
}

export interface SaleReading {
  /** Null for an unclear listing and for an item that is not a poster. */
  match: SaleMatch | null;
  facts: SaleFacts;
}

function createContext(sale: SaleDescription): SaleContext {
  const { kind, year, edition, size, origin, isVouched } = sale.statedFacts;
  return {
    stated: parseDescription({
      // The name is found later. Normalizing the whole listing would be wasted.
      title: '',
      credits: sale.credits,
      kind,
      year,
      edition,
      sizeLabel: size,
    }),
    saleYear: Number(sale.soldAt.slice(0, 4)),
    isVouched: isVouched ?? false,
    isMarketplace: MARKETPLACE.test(sale.source),
    origin: origin ?? null,
  };
}

/** The work of the title's name, or a new one. Null when several fit. */
function resolveName(
  { name, isNameClean, terms }: ParsedTitle,
  sale: SaleDescription,
  context: SaleContext,
  catalog: CatalogIndex,
): CatalogWork | null {
  if (name === null) return null;
  const description = describeSale(terms, null, context);
  description.title = name;
  description.titleKey = normalizeTitle(name);
  // A format such as "one sheet" suggests a film.
  const hasFormat =
    hasFilmFormat(terms) || FORMAT_NAME.test(sale.statedFacts.size ?? '');
  const kind = description.kind ?? (hasFormat ? 'movie' : null);

  const namesakes = catalog.findNamesakes(name);
  const catalogWorks = namesakes.filter(
    work => work.source === 'catalog' && isReleasedBySale(work, context),
  );
  const saleWorks = namesakes.filter(work => work.source === 'sale');
  for (const works of [catalogWorks, saleWorks]) {
    const resolution = resolveWork(description, works);
    if (resolution.status === 'found') return resolution.work;
    if (resolution.status === 'ambiguous') {
      const ofKind = resolution.works.filter(work => work.kind === kind);
      return ofKind.length === 1 ? (ofKind[0] ?? null) : null;
    }
  }
  return isNameClean ? createWork({ ...description, kind }, 'sale') : null;
}

function matchTitle(
  title: ParsedTitle,
  sale: SaleDescription,
  context: SaleContext,
  catalog: CatalogIndex,
): SaleMatch | null {
  const { terms, isListing } = title;
  if (!describesPoster(terms)) return null;
  const work = title.work ?? resolveName(title, sale, context, catalog);
  if (!work) return null;
  const description = describeSale(terms, work, context);
  description.title = findPrintingTitle(work, title.name ?? '')?.title ?? '';
  const doubt = isListing
    ? findListingDoubt(terms, description, work, context)
    : null;
  return { work, description, doubt };
}

/** Reads a sale's title and columns. Changes nothing in `catalog`. */
export function readSale(
  sale: SaleDescription,
  catalog: CatalogIndex,
): SaleReading {
  const { source, conditionText, statedFacts } = sale;
  // Release 1.0 stored titles with their HTML entities.
  const text = stripHtml(sale.title);
  const context = createContext(sale);
  const title = parseTitle(text, context, catalog);
  const { terms } = title;
  const match = matchTitle(title, sale, context, catalog);
  const edition = statedFacts.edition ?? null;
  return {
    match,
    facts: {
      isLot: statedFacts.isLot ?? describesLot(terms),
      isAutographed:
        match !== null && describesAutograph(text, edition, terms, match.work),
      isUnvouched: title.isListing && isUnvouched(terms, context),
      grade:
        parseGrade(conditionText ?? '', source) ??
        parseGrade(joinTerms(terms, 'grade'), source),
    },
  };
}
