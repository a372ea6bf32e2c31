import type { Estimate, ExclusionReason, Grade } from '@foldline/contract';
import type { CatalogPrinting, CatalogWork, Identity } from '../catalog/types';
import type { EpochDay } from './days';

/** One copy of a printing, to be valued. */
export interface Copy {
  printing: CatalogPrinting;
  grade: Grade;
  isAutographed: boolean;
  /** The owner's year or decade, for a printing that has no year. */
  approximateYear: number | null;
}

export interface SaleRecord {
  /** Unique among imported and own sales, and rising in the order of adding. */
  id: number;
  /** Null exactly when `doubt` says why the printing is unknown. */
  identity: Identity | null;
  doubt: ExclusionReason | null;
  isAutographed: boolean;
  isSample: boolean;
  /** Added by the user whose market this is. */
  isOwn: boolean;
  /** A free-text listing that only its seller calls an original. */
  isUnvouched: boolean;
  isLot: boolean;
  /** True for a sale in the US that was paid in USD. */
  isUsSale: boolean;
  soldDay: EpochDay;
  priceCents: number;
  grade: Grade | null;
}

/** A sale whose printing is known. */
export interface IdentifiedSale extends SaleRecord {
  identity: Identity;
}

/** A sale of a copy's work, and why it is not a comp for that copy. */
export interface RelatedSale {
  sale: SaleRecord;
  reason: ExclusionReason | null;
}

export interface WorkSales {
  work: CatalogWork;
  /** The starter catalog's guide prices for the work, which are model-labelled. */
  starterGuideCents: number[];
  /** Oldest first. */
  sales: SaleRecord[];
}

export type PriceRange = Pick<Estimate, 'lowCents' | 'fairCents' | 'highCents'>;

/** An estimate for one day, before it is given a timestamp. */
export type DayEstimate = Omit<Estimate, 'computedAt'>;
